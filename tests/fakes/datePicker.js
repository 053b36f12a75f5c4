import { createElement } from 'react';
import { Platform } from 'react-native';

/** The Android dialog on screen, if any. The phone has flown to Tokyo; JavaScript has not heard. */
export const dialogs = { open: null, phoneOffsetMinutes: 540 };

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

/** The picker's own clock is in the offset it was given, or else in the phone's current zone. */
function getOffsetMs({ timeZoneName, timeZoneOffsetInMinutes }) {
  if (timeZoneName === 'UTC') return 0;
  // iOS cannot tell an offset of 0 from none.
  const given =
    Platform.OS === 'ios' ? timeZoneOffsetInMinutes || undefined : timeZoneOffsetInMinutes;
  return (given ?? dialogs.phoneOffsetMinutes) * 60_000;
}

export const clockShownBy = (props) =>
  new Date(+props.value + getOffsetMs(props)).toISOString().slice(0, 16);

/** What a picker reports when it is set to read `wallClock`. */
export const datePickedIn = (props, wallClock) =>
  new Date(Date.parse(`${wallClock}Z`) - getOffsetMs(props));

/** Confirms the Android dialog, which changes only its own half of the value it was given. */
export function confirmDialog(wallClock) {
  const props = dialogs.open;
  const [date, time] =
    props.mode === 'date' ? [wallClock, clockShownBy(props)] : [clockShownBy(props), wallClock];
  const picked = datePickedIn(props, date.slice(0, 11) + time.slice(11));
  dialogs.open = null;
  props.onValueChange({ nativeEvent: { timestamp: picked.getTime() } }, picked);
}
