import { CHART_REFS } from '../../clinical/lms';
import { t } from '../../i18n';
import RadioGroup from '../ui/RadioGroup';

export default function ReferenceChoice({ testID, ...rest }) {
  const options = CHART_REFS.map((chartRef) => ({
    value: chartRef,
    label: t(`reference.${chartRef}.name`),
    about: t(`reference.${chartRef}.about`),
    testID: `${testID}-${chartRef}`,
  }));
  return <RadioGroup layout="stacked" label={t('reference.label')} options={options} {...rest} />;
}
