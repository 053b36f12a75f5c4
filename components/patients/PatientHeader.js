import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dateTimeText } from '../../format/dates';
import { gestationText, mrnText, sexAndAgeText } from '../../format/patients';
import { factLine } from '../../format/quantities';
import { describeReading, flagTexts } from '../../format/readings';
import Card from '../ui/Card';
import Text from '../ui/Text';
import Cautions from '../weights/Cautions';
import ReadingFigures from '../weights/ReadingFigures';

export default memo(function PatientHeader({ patient, readings, now }) {
  const { t } = useTranslation();
  const latest = readings.at(-1);
  const words = describeReading(latest);
  const remark = latest.isBirth ? words.change.label : t('patient.weighedAt', { age: words.age });
  return (
    <Card testID="patient-header">
      <View>
        <Text variant="title" heading={1}>
          {mrnText(patient)}
        </Text>
        <Text variant="strong">
          {factLine(sexAndAgeText(patient, now), gestationText(patient))}
        </Text>
        <Text variant="caption" muted>
          {t('patient.born', { time: dateTimeText(patient.birthAt) })}
        </Text>
      </View>
      <ReadingFigures reading={latest} words={words} withWeight />
      <Cautions words={words} flags={flagTexts(readings, patient)} remark={remark} />
    </Card>
  );
});
