import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useLock from './useLock';
import InertView from '../components/ui/InertView';
import MessageScreen from '../components/ui/MessageScreen';
import { preventScreenCapture } from '../services/screenCapture';

/** Draws the lock, or the app switcher's cover, over the app. What is under it stays as it was. */
export default function PrivacyGate({ children }) {
  const { t } = useTranslation();
  const { isLocked, isAway, unlock } = useLock();
  const isCovered = isLocked || isAway;

  // Asked again on each return: Android refuses while the app has no window.
  useEffect(() => {
    if (!isAway) preventScreenCapture().catch(() => {});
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
      <InertView isInert={isCovered}>{children}</InertView>
      {isCovered && (
        <View testID={isLocked ? 'lock' : 'cover'} aria-modal style={StyleSheet.absoluteFill}>
          <MessageScreen icon="lock-closed-outline" {...words} />
        </View>
      )}
    </>
  );
}
