import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useLock from './useLock';
import Interstitial from '../components/ui/Interstitial';
import Shielded from '../components/ui/Shielded';
import { guardScreen } from '../services/screenGuard';

/** Draws the lock, or the app switcher's cover, over the app. What is under it stays as it was. */
export default function PrivacyGate({ children }) {
  const { t } = useTranslation();
  const { isLocked, isAway, unlock } = useLock();
  const isCovered = isLocked || isAway;

  // Asked again on each return: Android refuses while the app has no window.
  useEffect(() => {
    if (!isAway) guardScreen().catch(() => {});
  }, [isAway]);

  const words = isLocked
    ? {
        title: t('lock.title'),
        body: t('lock.body'),
        action: { testID: 'unlock', label: t('lock.unlock'), onPress: unlock },
      }
    : { title: t('appName') };

  return (
    <>
      <Shielded isShielded={isCovered}>{children}</Shielded>
      {isCovered && (
        <View testID={isLocked ? 'lock' : 'cover'} aria-modal style={StyleSheet.absoluteFill}>
          <Interstitial icon="lock-closed-outline" {...words} />
        </View>
      )}
    </>
  );
}
