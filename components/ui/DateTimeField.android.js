import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { buildFixedOffsetPicker, formatFieldText, getPickedTimestamp } from './dateTimePicking';
import PickerField from './PickerField';
import { uses24HourClock } from '../../i18n/region';
import { now } from '../../services/clock';

const MODES = ['date', 'time'];

/** A date dialog, then a time dialog. They cannot bound the time of day, so the form checks it. */
export default function DateTimeField({
  value: chosen,
  automatic,
  original,
  earliest,
  required,
  onChange,
  ...field
}) {
  const value = chosen ?? automatic;
  // A dialog is a window of its own, which the lock could not cover.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      // Android can refuse while the app is stopping; the return tries again.
      for (const mode of MODES) DateTimePickerAndroid.dismiss(mode).catch(() => {});
    });
    return () => subscription.remove();
  }, []);

  function open() {
    const shown = value ?? now();
    const { toPickerDate, toWallClock, zone, bounds } = buildFixedOffsetPicker(shown, earliest);
    const pickTime = (_event, day) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: day,
        is24Hour: uses24HourClock,
        ...zone,
        onValueChange: (_timeEvent, date) =>
          onChange(getPickedTimestamp(toWallClock(date), { value: shown, original, earliest })),
      });
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerDate(shown),
      ...zone,
      ...bounds,
      onValueChange: pickTime,
    });
  }

  return (
    <PickerField
      icon="calendar-outline"
      text={formatFieldText(value, required)}
      onPress={open}
      {...field}
    />
  );
}
