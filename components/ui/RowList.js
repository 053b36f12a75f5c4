import { useEffect, useRef } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';

import { space } from '../../theme';

/** A browser reports a resize but not a move. With stale offsets, FlatList goes on to build every row. */
function BrowserCell({ onLayout, children }) {
  const cell = useRef(null);
  useEffect(() => {
    // Observing anew reports once, after the browser's own layout.
    const observer = new ResizeObserver(
      ([
        {
          target: { offsetTop: y, offsetHeight: height },
        },
      ]) => {
        if (height > 0) onLayout({ nativeEvent: { layout: { y, height } } });
      },
    );
    observer.observe(cell.current);
    return () => observer.disconnect();
  });
  return <View ref={cell}>{children}</View>;
}

const PLATFORM_PROPS = Platform.select({
  native: { keyboardDismissMode: 'on-drag' },
  // A browser would count any scroll as a drag, even one that a search causes.
  web: { keyboardDismissMode: 'none', CellRendererComponent: BrowserCell },
});

// By id, so that a row's state can never pass to another baby.
const getKey = (item) => item.id ?? item.patient.id;

/** A virtualised list of cards. It returns to its top whenever `scrollToTopKey` changes. */
export default function RowList({ scrollToTopKey, ...rest }) {
  const list = useRef(null);
  const isScrolled = useRef(false);
  useEffect(() => {
    if (isScrolled.current) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollToTopKey]);

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyExtractor={getKey}
      initialNumToRender={5}
      windowSize={5}
      strictMode
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
      contentContainerStyle={styles.content}
      {...PLATFORM_PROPS}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Rows keep their own margin. With a `gap` here, FlatList can go on to build every row.
  content: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.lg },
});
