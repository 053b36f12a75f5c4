import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';

import Text from './Text';
import { colors, space } from '../../theme';

const SCROLLED_FROM = 16;

// By position, so that a search refills the rows on screen instead of building new ones.
const getKey = (_item, index) => String(index);

/** A browser reports a resize but not a move. With stale offsets, FlatList goes on to build every row. */
function BrowserCell({ onLayout, children }) {
  const cell = useRef(null);
  useEffect(() => {
    const { offsetTop: y, offsetHeight: height } = cell.current;
    if (height > 0) onLayout({ nativeEvent: { layout: { y, height } } });
  });
  return <View ref={cell}>{children}</View>;
}

const PLATFORM_PROPS = Platform.select({
  native: { keyboardDismissMode: 'on-drag' },
  // A browser would count any scroll as a drag, even one that a search causes.
  web: { keyboardDismissMode: 'none', CellRendererComponent: BrowserCell },
});

/**
 * A virtualised list of cards. It returns to its top whenever `scrollToTopKey` changes, and shows its
 * `pinnedTitle` once its header starts to scroll away.
 */
export default function RowList({ scrollToTopKey, pinnedTitle, ...rest }) {
  const list = useRef(null);
  const [isScrolled, setScrolled] = useState(false);
  const scrollToTop = useEffectEvent(
    () => isScrolled && list.current.scrollToOffset({ offset: 0, animated: false }),
  );
  useEffect(() => void scrollToTop(), [scrollToTopKey]);
  return (
    <>
      <FlatList
        ref={list}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyExtractor={getKey}
        initialNumToRender={6}
        // At the top only the rows in view are built, which keeps a search or a save quick.
        maxToRenderPerBatch={isScrolled ? 6 : 2}
        windowSize={isScrolled ? 3 : 1}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > SCROLLED_FROM)}
        contentContainerStyle={styles.content}
        {...PLATFORM_PROPS}
        {...rest}
      />
      {pinnedTitle && isScrolled && (
        <Text testID="pinned-title" variant="label" style={styles.pinned}>
          {pinnedTitle}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pinned: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.accentSoft,
    backgroundColor: colors.page,
  },
  // Rows keep their own margin. With a `gap` here, FlatList can go on to build every row.
  content: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.lg },
});
