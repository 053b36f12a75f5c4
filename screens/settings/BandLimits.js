import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';

import { checkBandOrder, parseBandLimit } from '../../clinical/input/numbers';
import useFormField from '../../components/forms/useFormField';
import Field from '../../components/ui/Field';
import FieldRow from '../../components/ui/FieldRow';
import TextField from '../../components/ui/TextField';
import { useShowToast } from '../../components/ui/Toast';
import { formatError } from '../../format/errors';
import { formatBandLimits } from '../../format/feeds';
import { t } from '../../i18n';
import { useSettings } from '../../store/hooks';

function parseLowLimit(text, goodText) {
  const parsed = parseBandLimit(text);
  return parsed.error ? parsed : checkBandOrder(parsed.value, parseBandLimit(goodText).value);
}

/** Saved as a field is left, like every other setting. The line under them is what is in force. */
export default function BandLimits({ onSave }) {
  const settings = useSettings();
  const showToast = useShowToast();
  const { control, getValues } = useForm({
    defaultValues: { low: String(settings.lowBandMaxG), good: String(settings.goodBandMinG) },
  });
  const good = useFormField(control, 'good', parseBandLimit);
  const low = useFormField(control, 'low', (text) => parseLowLimit(text, good.value));

  /** Returns why the limits were not saved, if so. One may have been saved earlier, so it names the other. */
  function save() {
    const typed = getValues();
    const limits = {
      lowBandMaxG: parseBandLimit(typed.low).value,
      goodBandMinG: parseBandLimit(typed.good).value,
    };
    const unsaved = Object.keys(limits).filter((name) => limits[name] !== settings[name]);
    const error =
      formatError(parseLowLimit(typed.low, typed.good)) ?? formatError(parseBandLimit(typed.good));
    if (error)
      return `${t(`settings.notChanged.${unsaved.length === 1 ? unsaved[0] : 'both'}`)} ${error}`;
    if (unsaved.length > 0) onSave(limits);
    return undefined;
  }

  const saveOnLeaving = useEffectEvent(() => {
    const message = save();
    if (message) showToast(message, 'red');
  });

  // Going back does not leave the field first.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('beforeRemove', () => saveOnLeaving()), [navigation]);

  function leaveField() {
    low.onBlur();
    good.onBlur();
    save();
  }

  const shared = { numeric: true, unit: t('unit.g'), onBlur: leaveField };
  return (
    <Field label={t('settings.bands')} hint={formatBandLimits(settings)}>
      <FieldRow>
        <TextField testID="band-low" label={t('settings.bandLow')} {...low} {...shared} />
        <TextField testID="band-good" label={t('settings.bandGood')} {...good} {...shared} />
      </FieldRow>
    </Field>
  );
}
