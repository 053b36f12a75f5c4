import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dateTimeText } from '../../format/dates';
import { gestationText, mrnText, sexAndAgeText } from '../../format/patients';
import { joinParts } from '../../format/quantities';
import { describeWeight, flagTexts } from '../../format/weights';
import Card from '../ui/Card';
import Text from '../ui/Text';
import Cautions from '../weights/Cautions';
import ReadingFigures from '../weights/ReadingFigures';

export default memo(function PatientHeader({ patient, assessments, now }) {
  const { t } = useTranslation();
  const latest = assessments.at(-1);
  const words = describeWeight(latest);
  const remark = latest.isBirth ? words.change.label : t('patient.weighedAt', { age: words.age });
  return (
    <Card testID="patient-header">
      <View>
        <Text variant="title" heading={1}>
          {mrnText(patient)}
        </Text>
        <Text variant="strong">
          {joinParts(sexAndAgeText(patient, now), gestationText(patient))}
        </Text>
        <Text variant="caption" muted>
          {t('patient.born', { time: dateTimeText(patient.birthAt) })}
        </Text>
      </View>
      <ReadingFigures reading={latest} words={words} withWeight />
      <Cautions words={words} flags={flagTexts(assessments, patient)} remark={remark} />
    </Card>
  );
});
