import { useTranslation } from 'react-i18next';

import Interstitial from '../components/ui/Interstitial';

/** Shown when a screen throws. The error itself is not, since it could quote a record. */
export default function Recovery({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Interstitial
      icon="refresh-outline"
      title={t('crash.title')}
      body={t('crash.body')}
      action={{ testID: 'recover', label: t('crash.retry'), onPress: () => resetErrorBoundary() }}
    />
  );
}
