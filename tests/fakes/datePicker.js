import { createElement } from 'react';

/** The Android dialog on screen, if any. */
export const dialogs = { open: null };

function checkBounds({ minimumDate, maximumDate }) {
  if (minimumDate > maximumDate) throw new Error('minimumDate is after maximumDate');
}

function DateTimePicker(props) {
  checkBounds(props);
  return createElement('DateTimePicker', { testID: 'date-wheel', ...props });
}

export const library = {
  __esModule: true,
  default: DateTimePicker,
  DateTimePickerAndroid: {
    open(props) {
      if (!['date', 'time'].includes(props.mode)) throw new Error('Android has no such mode');
      checkBounds(props);
      dialogs.open = props;
    },
    async dismiss(mode) {
      if (dialogs.open?.mode === mode) dialogs.open = null;
    },
  },
};

/** Confirms the Android dialog, which changes only its own half of the value it was given. */
export function confirmDialog(wanted) {
  const { mode, value, onValueChange } = dialogs.open;
  const picked = new Date(value);
  if (mode === 'date')
    picked.setFullYear(wanted.getFullYear(), wanted.getMonth(), wanted.getDate());
  else picked.setHours(wanted.getHours(), wanted.getMinutes(), 0, 0);
  dialogs.open = null;
  onValueChange({ nativeEvent: { timestamp: picked.getTime() } }, picked);
}
