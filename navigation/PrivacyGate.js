import { useEffect, useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import InertView from '../components/ui/InertView';
import MessageScreen from '../components/ui/MessageScreen';
import useBackButton from '../components/ui/useBackButton';
import { authenticate } from '../services/deviceLock';
import { blockScreenshots, blurAppSwitcher } from '../services/screenCapture';
import { discardUnsharedPdfs } from '../services/temporaryPdfs';

async function askToUnlock(lock) {
  if (await authenticate()) lock.unlock();
}

/** Draws the lock, or the app switcher's cover, over the app. What is under it stays as it was. */
export default function PrivacyGate({ lock, children }) {
  const { t } = useTranslation();
  const { isLocked, isAway } = useSyncExternalStore(lock.subscribe, lock.getSnapshot);
  const isCovered = isLocked || isAway;

  // Once for each locking: the prompt itself takes the app away and back, and may be cancelled.
  const hasPrompted = useRef(false);
  useEffect(() => {
    if (!isLocked) hasPrompted.current = false;
    if (!isLocked || isAway || hasPrompted.current) return;
    hasPrompted.current = true;
    askToUnlock(lock);
  }, [isLocked, isAway, lock]);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    // A share sheet left open stands above the lock, so it must have nothing left to send.
    discardUnsharedPdfs();
  }, [isLocked]);

  // Back leaves the app, instead of closing the work under the lock.
  useBackButton(() => BackHandler.exitApp(), isLocked);

  useEffect(() => void blurAppSwitcher(), []);
  // Asked again on each return: Android refuses while the app has no window.
  useEffect(() => {
    if (!isAway) blockScreenshots();
  }, [isAway]);

  const message = isLocked
    ? {
        title: t('lock.title'),
        body: t('lock.body'),
        action: { testID: 'unlock', label: t('lock.unlock'), onPress: () => askToUnlock(lock) },
      }
    : { title: t('appName') };

  return (
    <>
      <InertView isInert={isCovered}>{children}</InertView>
      {isCovered && (
        <View testID={isLocked ? 'lock' : 'cover'} aria-modal style={StyleSheet.absoluteFill}>
          <MessageScreen icon="lock-closed-outline" {...message} />
        </View>
      )}
    </>
  );
}
