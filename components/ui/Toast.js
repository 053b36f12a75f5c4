import { createContext, use, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from './Icon';
import Text from './Text';
import useAnnouncement from './useAnnouncement';
import { successHaptic } from '../../services/haptics';
import { colors, radii, shadows, space, tones } from '../../theme';

const SHOWN_FOR_MS = 3500;

const Notify = createContext(null);

/** Returns showToast(text, tone). Green, the default, is for a change that has been stored. */
export const useShowToast = () => use(Notify);

export default function Toasts({ children }) {
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const live = useAnnouncement(toast?.text);

  const showToast = useCallback((text, tone = 'green') => {
    if (tone === 'green') successHaptic();
    setToast({ text, look: tones[tone] });
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(setToast, SHOWN_FOR_MS, null);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Notify value={showToast}>
      {children}
      <View role="status" {...live} style={[styles.host, { top: top + space.xs }]}>
        {toast && (
          <View testID="toast" style={[styles.toast, { borderLeftColor: toast.look.text }]}>
            <View style={[styles.disc, { backgroundColor: toast.look.tint }]}>
              <Icon name={toast.look.icon} size={22} color={toast.look.text} />
            </View>
            <Text variant="strong">{toast.text}</Text>
          </View>
        )}
      </View>
    </Notify>
  );
}

const styles = StyleSheet.create({
  // Taps pass through, so the toolbar under a toast keeps working.
  host: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderLeftWidth: 4,
    borderRadius: radii.row,
    backgroundColor: colors.card,
    boxShadow: shadows.toast,
  },
  disc: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
