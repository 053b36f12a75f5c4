import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { checkBandOrder, parseBandLimit } from '../../clinical/input/numbers';
import useFormField from '../../components/forms/useFormField';
import Field from '../../components/ui/Field';
import FieldRow from '../../components/ui/FieldRow';
import TextField from '../../components/ui/TextField';
import { useShowToast } from '../../components/ui/Toast';
import { formatBandLimits } from '../../format/feeds';
import { t } from '../../i18n';
import { useSettings } from '../../store/hooks';

const parseLimits = ({ low, good }) => ({
  lowBandMaxG: parseBandLimit(low).value,
  goodBandMinG: parseBandLimit(good).value,
});

/** Saved as a field is left, like every other setting. The line under them is what is in force. */
export default function BandLimits({ onSave }) {
  const settings = useSettings();
  const showToast = useShowToast();
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: { low: String(settings.lowBandMaxG), good: String(settings.goodBandMinG) },
    shouldFocusError: false,
  });
  const good = useFormField(control, 'good', parseBandLimit);
  const low = useFormField(control, 'low', (text) => {
    const parsed = parseBandLimit(text);
    return parsed.error ? parsed : checkBandOrder(parsed.value, parseBandLimit(good.value).value);
  });

  const getUnsaved = (limits) =>
    Object.keys(limits).filter((name) => limits[name] !== settings[name]);

  function save(values) {
    const limits = parseLimits(values);
    if (getUnsaved(limits).length > 0) onSave(limits);
  }

  // The other limit may have been saved already, so the message names only what was not.
  const saveOnLeaving = handleSubmit(save, (errors) => {
    const unsaved = getUnsaved(parseLimits(getValues()));
    const which = unsaved.length === 1 ? unsaved[0] : 'both';
    showToast(`${t(`settings.notChanged.${which}`)} ${(errors.low ?? errors.good).message}`, 'red');
  });

  // Going back does not leave the field first.
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('beforeRemove', () => saveOnLeaving()),
    [navigation, saveOnLeaving],
  );

  const shared = { numeric: true, unit: t('unit.g'), onBlur: handleSubmit(save) };
  return (
    <Field label={t('settings.bands')} hint={formatBandLimits(settings)}>
      <FieldRow>
        <TextField testID="band-low" label={t('settings.bandLow')} {...low} {...shared} />
        <TextField testID="band-good" label={t('settings.bandGood')} {...good} {...shared} />
      </FieldRow>
    </Field>
  );
}
