import { FlatList, StyleSheet } from 'react-native';

import { space } from '../../theme';

/** A virtualised list of cards. */
export default function RowList(props) {
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={2}
      contentContainerStyle={styles.content}
      {...props}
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
