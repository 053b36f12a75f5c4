import { useEffect, useRef } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';

import { space } from '../../theme';

/** A virtualised list of cards. It returns to its top whenever `topKey` changes. */
export default function RowList({ topKey, ...rest }) {
  const list = useRef(null);
  useEffect(() => list.current.scrollToOffset({ offset: 0, animated: false }), [topKey]);
  return (
    <FlatList
      ref={list}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // A browser would count any scroll as a drag, even one that a search causes.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      initialNumToRender={7}
      maxToRenderPerBatch={6}
      windowSize={2}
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
