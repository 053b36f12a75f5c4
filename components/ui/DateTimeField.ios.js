import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import Button from './Button';
import { buildFixedOffsetPicker, formatFieldText, getPickedTimestamp } from './dateTimePicking';
import Inline from './Inline';
import PickerField from './PickerField';
import { t } from '../../i18n';
import { now } from '../../services/clock';
import { colors } from '../../theme';

/** Each turn applies at once, so Save with the wheel open takes what it shows. */
function Wheel({ value, automatic, original, earliest, required, onChange, onClose }) {
  const [valueOnOpening] = useState(value);
  const [start] = useState(() => value ?? automatic ?? now());
  const [hasTurned, setTurned] = useState(false);
  const picker = buildFixedOffsetPicker(start, earliest);

  function turn(_event, date) {
    setTurned(true);
    onChange(getPickedTimestamp(picker.toWallClock(date), { value: start, original, earliest }));
  }
  function cancel() {
    if (hasTurned) onChange(valueOnOpening);
    onClose();
  }
  function done() {
    if (required && !value) onChange(start);
    onClose();
  }

  return (
    <>
      <DateTimePicker
        mode="datetime"
        display="spinner"
        themeVariant="light"
        textColor={colors.text}
        value={picker.toPickerDate(value ?? start)}
        {...picker.zone}
        {...picker.bounds}
        onValueChange={turn}
      />
      <Inline spread>
        <Button kind="text" label={t('action.cancel')} onPress={cancel} />
        <Button kind="text" label={t('action.done')} onPress={done} />
      </Inline>
    </>
  );
}

export default function DateTimeField({
  value,
  automatic,
  original,
  earliest,
  required,
  onChange,
  ...field
}) {
  const shown = value ?? automatic;
  const [isOpen, setOpen] = useState(false);

  function toggle() {
    Keyboard.dismiss();
    setOpen(!isOpen);
  }

  return (
    <PickerField
      icon="calendar-outline"
      text={formatFieldText(shown, required)}
      isActive={isOpen}
      onPress={toggle}
      {...field}
    >
      {isOpen && (
        <Wheel {...{ value, automatic, original, earliest, required, onChange }} onClose={toggle} />
      )}
    </PickerField>
  );
}
