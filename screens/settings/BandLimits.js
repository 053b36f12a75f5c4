import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { checkBandOrder, parseBandLimit } from '../../clinical/input/numbers';
import useFormField from '../../components/forms/useFormField';
import Field from '../../components/ui/Field';
import FieldRow from '../../components/ui/FieldRow';
import TextField from '../../components/ui/TextField';
import { useShowToast } from '../../components/ui/Toast';
import { formatBandLimits } from '../../format/feeds';
import { useSettings } from '../../store/hooks';

function parseLowLimit(text, { good }) {
  const parsed = parseBandLimit(text);
  return parsed.error ? parsed : checkBandOrder(parsed.value, parseBandLimit(good).value);
}

/** Saved as a field is left, like every other setting. The line under them is what is in force. */
export default function BandLimits({ onSave }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const { control, handleSubmit } = useForm({
    defaultValues: { low: String(settings.lowBandMaxG), good: String(settings.goodBandMinG) },
    shouldFocusError: false,
  });

  const lowField = useFormField(control, 'low', parseLowLimit);
  const goodField = useFormField(control, 'good', parseBandLimit, ['low']);

  function store({ low, good }) {
    const limits = {
      lowBandMaxG: parseBandLimit(low).value,
      goodBandMinG: parseBandLimit(good).value,
    };
    if (Object.keys(limits).some((name) => limits[name] !== settings[name])) onSave(limits);
  }

  const showToast = useShowToast();
  const saveOnLeaving = handleSubmit(store, ({ low, good }) =>
    showToast(t('settings.bandsRefused', { cause: (low ?? good).message }), 'red'),
  );

  // Going back does not leave the field first.
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('beforeRemove', () => saveOnLeaving()),
    [navigation, saveOnLeaving],
  );

  const shared = { numeric: true, unit: t('unit.g'), onBlur: handleSubmit(store) };
  return (
    <Field label={t('settings.bands')} hint={formatBandLimits(settings)}>
      <FieldRow>
        <TextField testID="band-low" label={t('settings.bandLow')} {...lowField} {...shared} />
        <TextField testID="band-good" label={t('settings.bandGood')} {...goodField} {...shared} />
      </FieldRow>
    </Field>
  );
}
