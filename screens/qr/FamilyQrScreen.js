import { useEffect } from 'react';
import { AppState, StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import ScrollBody from '../../components/ui/ScrollBody';
import Text from '../../components/ui/Text';
import { t } from '../../i18n';
import { appInfo } from '../../services/appInfo';
import { raiseBrightness, restoreBrightness } from '../../services/brightness';
import { colors, sizes, space } from '../../theme';

function useFullBrightness() {
  useEffect(() => {
    raiseBrightness();
    // iOS changes the whole screen, so leaving the app must restore it too.
    const subscription = AppState.addEventListener('change', (state) =>
      state === 'active' ? raiseBrightness() : restoreBrightness(),
    );
    return () => {
      subscription.remove();
      restoreBrightness();
    };
  }, []);
}

export default function FamilyQrScreen() {
  useFullBrightness();
  const size = Math.min(useWindowDimensions().width, sizes.column) - 2 * (space.gutter + space.xxl);
  return (
    <Screen header={<Header title={t('qr.title')} />}>
      <ScrollBody>
        <Card style={styles.card}>
          <View>
            <Text variant="title" heading={2} centered>
              {t('qr.heading')}
            </Text>
            <Text muted centered>
              {t('qr.body')}
            </Text>
          </View>
          <View
            testID="qr-code"
            accessible
            role="img"
            aria-label={t('qr.label')}
            style={styles.quietZone}
          >
            <QRCode
              value={appInfo.parentAppUrl}
              size={size}
              color={colors.ink}
              backgroundColor={colors.card}
            />
          </View>
          <Text variant="strong" centered>
            {appInfo.parentAppUrl}
          </Text>
        </Card>
        {appInfo.isParentAppPlaceholder && <Notice tone="amber" lines={[t('qr.placeholder')]} />}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xl },
  quietZone: { alignSelf: 'center', padding: space.xxl },
});
