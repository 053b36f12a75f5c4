import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from './Button';
import { fixedOffsetPicker, timestampOfPick } from './dateTimePicking';
import Inline from './Inline';
import PickerField from './PickerField';
import { dateTimeText } from '../../format/dates';
import { now } from '../../services/clock';
import { colors } from '../../theme';

/** Each turn of the wheel applies at once, so Save with the wheel open takes what it shows. */
export default function DateTimeField({ value, original, earliest, required, onChange, ...field }) {
  const { t } = useTranslation();
  // While the wheel is open: the time it opened on, and the value to go back to once it has turned.
  const [wheel, setWheel] = useState(null);

  function open() {
    Keyboard.dismiss();
    const start = value ?? now();
    setWheel({ start, before: value, picker: fixedOffsetPicker(start, earliest) });
  }
  function turn(_event, date) {
    const wallClock = wheel.picker.wallClockOfDate(date);
    setWheel({ ...wheel, hasTurned: true });
    onChange(timestampOfPick(wallClock, { value: wheel.start, original, earliest }));
  }
  function cancel() {
    if (wheel.hasTurned) onChange(wheel.before);
    setWheel(null);
  }
  function done() {
    if (required && !value) onChange(wheel.start);
    setWheel(null);
  }

  return (
    <PickerField
      icon="calendar-outline"
      text={value ? dateTimeText(value) : t(required ? 'entry.choose' : 'entry.now')}
      isActive={Boolean(wheel)}
      onPress={wheel ? () => setWheel(null) : open}
      {...field}
    >
      {wheel && (
        <>
          <DateTimePicker
            mode="datetime"
            display="spinner"
            themeVariant="light"
            textColor={colors.text}
            value={wheel.picker.dateOfClock(value ?? wheel.start)}
            {...wheel.picker.zone}
            {...wheel.picker.bounds}
            onValueChange={turn}
          />
          <Inline spread>
            <Button kind="text" label={t('action.cancel')} onPress={cancel} />
            <Button kind="text" label={t('action.done')} onPress={done} />
          </Inline>
        </>
      )}
    </PickerField>
  );
}
