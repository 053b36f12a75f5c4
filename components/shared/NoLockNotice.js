import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { t } from '../../i18n';
import { hasPasscode } from '../../services/deviceLock';
import { keystore } from '../../services/keystore';
import Notice from '../ui/Notice';

/** Says why the app cannot lock, if it cannot. `phoneOnly` leaves a browser's standing limit unsaid. */
export default function NoLockNotice({ phoneOnly, style }) {
  const [canLock, setCanLock] = useState(true);

  useEffect(() => {
    const check = () => hasPasscode().then(setCanLock, () => {});
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, []);

  if (!keystore.isSecure)
    return phoneOnly ? null : <Notice tone="amber" lines={[t('setup.browser')]} />;
  return canLock ? null : (
    <Notice tone="amber" icon="lock-open-outline" style={style} lines={[t('lock.noPasscode')]} />
  );
}
