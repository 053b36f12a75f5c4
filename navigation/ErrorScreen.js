import { useTranslation } from 'react-i18next';

import MessageScreen from '../components/ui/MessageScreen';

/** Shown when a screen throws. The error itself is not, since it could quote a record. */
export default function ErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="refresh-outline"
      title={t('crash.title')}
      body={t('crash.body')}
      action={{ testID: 'recover', label: t('crash.retry'), onPress: () => resetErrorBoundary() }}
    />
  );
}
