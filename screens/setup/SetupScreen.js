import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import SaveButton from '../../components/forms/SaveButton';
import NoLockNotice from '../../components/shared/NoLockNotice';
import ReferenceChoice from '../../components/shared/ReferenceChoice';
import Field from '../../components/ui/Field';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import ScrollBody from '../../components/ui/ScrollBody';
import Text from '../../components/ui/Text';
import { t } from '../../i18n';
import { useActions, useSettings, useStoreSelector } from '../../store/hooks';
import { space } from '../../theme';

export default function SetupScreen() {
  const { finishSetup } = useActions();
  const [chartRef, setChartRef] = useState(useSettings().chartRef);
  const hasOnlyKey = useStoreSelector((state) => state.hasOnlyKey);
  return (
    <Screen
      footer={
        <SaveButton
          testID="setup-accept"
          label={t('setup.accept')}
          onSave={() => finishSetup(chartRef)}
        />
      }
    >
      <ScrollBody contentStyle={styles.content}>
        {hasOnlyKey && <Notice testID="no-earlier-records" lines={[t('setup.noEarlierRecords')]} />}
        <View style={styles.welcome}>
          <Text variant="headline" heading={1} centered>
            {t('setup.headline')}
          </Text>
          <Text muted centered>
            {t('setup.purpose')}
          </Text>
        </View>
        <ReferenceChoice testID="setup-ref" value={chartRef} onChange={setChartRef} />
        <Field label={t('setup.unitLabel')}>
          <Text muted>{t('setup.unit')}</Text>
        </Field>
        <Notice icon="shield-checkmark-outline" lines={[t('disclaimer'), t('setup.onlyHere')]} />
        <NoLockNotice />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xxl },
  welcome: { gap: space.sm },
});
