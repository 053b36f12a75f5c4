import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import PickerField from './PickerField';
import { pickerBounds, pickerDateOf, stampOfPick } from './wallClock';
import { dateTimeText } from '../../format/dates';
import { uses24HourClock } from '../../i18n/region';

const MODES = ['date', 'time'];

/** A date dialog, then a time dialog. They cannot bound the time of day, so the form checks it. */
export default function DateTimeField({ value, original, earliest, onChange, ...field }) {
  const { t } = useTranslation();

  // A dialog is a window of its own, which the lock could not cover.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      // Android can refuse while the app is stopping; the return tries again.
      for (const mode of MODES) DateTimePickerAndroid.dismiss(mode).catch(() => {});
    });
    return () => subscription.remove();
  }, []);

  const pickTime = (_event, day) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      is24Hour: uses24HourClock,
      onValueChange: (_timeEvent, time) => {
        const picked = new Date(day);
        picked.setHours(time.getHours(), time.getMinutes());
        onChange(stampOfPick(picked, original));
      },
    });

  const pickDate = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: pickerDateOf(value),
      ...pickerBounds(earliest),
      onValueChange: pickTime,
    });

  return (
    <PickerField
      icon="calendar-outline"
      text={value ? dateTimeText(value) : t('entry.now')}
      onPress={pickDate}
      {...field}
    />
  );
}
