import { useTranslation } from 'react-i18next';

import { CHART_REFS } from '../../clinical/lms';
import RadioGroup from '../ui/RadioGroup';

export default function ReferenceChoice({ testID, ...rest }) {
  const { t } = useTranslation();
  const options = CHART_REFS.map((chartRef) => ({
    value: chartRef,
    label: t(`reference.${chartRef}.name`),
    about: t(`reference.${chartRef}.about`),
    testID: `${testID}-${chartRef}`,
  }));
  return <RadioGroup layout="stacked" label={t('reference.label')} options={options} {...rest} />;
}
