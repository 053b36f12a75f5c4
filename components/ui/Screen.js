import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Footer from './Footer';
import InertView from './InertView';
import { ToastSlot } from './Toast';
import { colors, sizes } from '../../theme';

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
        {footer && <Footer>{footer}</Footer>}
      </InertView>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  body: { flex: 1 },
});
