import { useEffect, useRef, useSyncExternalStore } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import InertView from '../components/ui/InertView';
import MessageScreen from '../components/ui/MessageScreen';
import useBackButton from '../components/ui/useBackButton';
import { t } from '../i18n';
import { appLock } from '../services/appLock';
import { authenticate } from '../services/deviceLock';
import { blockScreenshots, blurAppSwitcher } from '../services/screenCapture';
import { discardUnsharedPdfs } from '../services/temporaryPdfs';

async function askToUnlock() {
  if (await authenticate()) appLock.unlock();
}

/** Draws the lock, or the app switcher's cover, over the app. What is under it stays as it was. */
export default function PrivacyGate({ children }) {
  const { isLocked, isAway } = useSyncExternalStore(appLock.subscribe, appLock.getSnapshot);
  const isCovered = isLocked || isAway;

  // Once for each locking: the prompt itself takes the app away and back, and may be cancelled.
  const hasPrompted = useRef(false);
  useEffect(() => {
    if (!isLocked) hasPrompted.current = false;
    if (!isLocked || isAway || hasPrompted.current) return;
    hasPrompted.current = true;
    askToUnlock();
  }, [isLocked, isAway]);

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
        action: { testID: 'unlock', guarded: true, label: t('lock.unlock'), onPress: askToUnlock },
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
