import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';

import { space } from '../../theme';

// Few rows are built until the list is scrolled, which keeps a search or a save quick.
const SCREENS = { atTop: 2, scrolled: 5 };

/** A virtualised list of cards. It returns to its top whenever `topKey` changes. */
export default function RowList({ topKey, ...rest }) {
  const list = useRef(null);
  const [isScrolled, setScrolled] = useState(false);
  const returnToTop = useEffectEvent(
    () => isScrolled && list.current.scrollToOffset({ offset: 0, animated: false }),
  );
  useEffect(() => void returnToTop(), [topKey]);
  return (
    <FlatList
      ref={list}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // A browser would count any scroll as a drag, even one that a search causes.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      windowSize={isScrolled ? SCREENS.scrolled : SCREENS.atTop}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      contentContainerStyle={styles.content}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.row,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
});
