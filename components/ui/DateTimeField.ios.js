import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import Button from './Button';
import Inline from './Inline';
import PickerField from './PickerField';
import { pickerBounds, pickerDateOf, stampOfPick } from './wallClock';
import { dateTimeText } from '../../format/dates';
import { colors } from '../../theme';

/** `value` is a timestamp, or null for "Now". `original` is the stored timestamp when editing. */
export default function DateTimeField({ value, original, earliest, onChange, ...field }) {
  const { t } = useTranslation();
  // Each turn of the wheel applies at once, so Save with the wheel open takes what it shows.
  const [opened, setOpened] = useState(null);
  const close = () => setOpened(null);
  const open = () => {
    Keyboard.dismiss();
    setOpened({ value });
  };
  const cancel = () => {
    onChange(opened.value);
    close();
  };
  return (
    <PickerField
      icon="calendar-outline"
      text={value ? dateTimeText(value) : t('entry.now')}
      isActive={Boolean(opened)}
      onPress={opened ? close : open}
      {...field}
    >
      {opened && (
        <>
          <DateTimePicker
            mode="datetime"
            display="spinner"
            themeVariant="light"
            textColor={colors.text}
            value={pickerDateOf(value)}
            {...pickerBounds(earliest)}
            onValueChange={(_event, date) => onChange(stampOfPick(date, original))}
          />
          <Inline spread>
            <Button kind="text" label={t('action.cancel')} onPress={cancel} />
            <Button kind="text" label={t('action.done')} onPress={close} />
          </Inline>
        </>
      )}
    </PickerField>
  );
}
