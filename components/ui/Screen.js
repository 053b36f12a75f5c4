import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import InertView from './InertView';
import { ToastSlot } from './Toast';
import { colors, sizes, space } from '../../theme';

/**
 * The frame of every screen: header, body, toast, pinned footer, and the sheet open over them, if any.
 * A screen that stands outside the navigator goes `withoutToast`.
 */
export default function Screen({ header, footer, sheet, withoutToast, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" style={styles.page}>
      <InertView
        isInert={Boolean(sheet)}
        style={[styles.column, { paddingTop: top, paddingBottom: bottom }]}
      >
        {header}
        <View style={styles.body}>{children}</View>
        {!withoutToast && <ToastSlot />}
        {footer && <View style={styles.footer}>{footer}</View>}
      </InertView>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  body: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
