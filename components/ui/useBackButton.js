import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button while `isActive`. Whoever became active last gets it. */
export default function useBackButton(onBack, isActive = true) {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
