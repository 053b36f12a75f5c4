import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import useBackButton from '../components/ui/useBackButton';
import { authenticate } from '../services/deviceLock';
import { isAppAway, watchPresence } from '../services/presence';
import { useStoreSelector } from '../store/hooks';
import { hasStoredData } from '../store/selectors';

/** Locked at launch and after a long absence; away whenever the app is not in front. */
export default function useLock() {
  const isGuarded = useStoreSelector((state) => state.settings.lockEnabled && hasStoredData(state));
  const [isLocked, setLocked] = useState(isGuarded);
  const [isAway, setAway] = useState(isAppAway);
  const hasPrompted = useRef(false);

  const unlock = useCallback(async () => {
    if (await authenticate()) setLocked(false);
  }, []);

  const onPresence = useEffectEvent((presence) => {
    setAway(presence.isAway);
    if (!presence.wasAwayLong || !isGuarded) return;
    hasPrompted.current = false;
    setLocked(true);
  });
  useEffect(() => watchPresence((presence) => onPresence(presence)), []);

  // Once for each locking: the prompt itself takes the app away and back, and may be cancelled.
  useEffect(() => {
    if (!isLocked || isAway || hasPrompted.current) return;
    hasPrompted.current = true;
    unlock();
  }, [isLocked, isAway, unlock]);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  // Back leaves the app, instead of closing the work under the lock.
  useBackButton(() => BackHandler.exitApp(), isLocked);

  return { isLocked, isAway, unlock };
}
