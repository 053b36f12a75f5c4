import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import App from '../../App';
import { appState } from '../fakes/appState';
import { disk } from '../fakes/asyncStorage';
import { passMinutes } from '../fakes/clocks';
import { confirmDialog, datePickedIn } from '../fakes/datePicker';
import { files } from '../fakes/files';
import { interruptions } from '../fakes/interruptions';
import { installRecords, resetPhone } from '../fakes/phone';
import { keychain } from '../fakes/secureStore';
import { shareSheet } from '../fakes/shareSheet';
import { COLOURS, consultantOn, TODAY } from '../journeys/consultant';
import { buildRecords } from '../support/records';

const settle = (ms = 60) => act(() => jest.advanceTimersByTimeAsync(ms));

async function perform(action) {
  await act(async () => void action());
  await settle();
}

function readText(node, isInText) {
  if (typeof node === 'string') return node;
  // An SVG is hidden from screen readers, but its text is on show.
  const isHidden =
    node.props['aria-hidden'] || node.props.importantForAccessibility === 'no-hide-descendants';
  if (isHidden && !node.props.bbWidth && !node.props.width) return '';
  if (node.type === 'RNSVGTSpan') return `${node.props.content}\n`;
  const isText = node.type === 'Text';
  const endsLine = node.type === 'View' || (isText && !isInText);
  return (
    node.children.map((child) => readText(child, isText || isInText)).join('') +
    (endsLine ? '\n' : '')
  );
}

const getText = (node) => readText(node, false);

const all = (id) => screen.queryAllByTestId(id);

// A phone draws many points as one path, each starting with a move to its centre.
const chartPoints = () =>
  screen
    .queryAllByTestId('chart-point', { includeHiddenElements: true })
    .flatMap(({ props }) => [...props.d.matchAll(/M([\d.]+),([\d.]+)/g)])
    .map(([, x, y]) => [Number(x), Number(y)])
    .sort((a, b) => a[0] - b[0]);

function one(id, text = '') {
  const found = all(id).filter((node) => getText(node).includes(text));
  if (found.length !== 1)
    throw new Error(`${found.length} views match ${id} ${text} in:\n${getText(screen.root)}`);
  return found[0];
}

const gesture = (name, events) =>
  perform(() => fireGestureHandler(getByGestureTestId(name), events));

async function launch() {
  render(<App />);
  await settle();
  await settle();
}

async function restart() {
  screen.unmount();
  jest.useFakeTimers({ now: Date.now() });
  await launch();
}

function driver() {
  let focused = null;
  const leave = async () => {
    const input = focused && screen.queryByTestId(focused);
    if (input) await perform(() => fireEvent(input, 'blur'));
    focused = null;
  };
  /** Each key is a character or 'Backspace', and acts on what the field shows by then. */
  async function press(id, keys) {
    if (focused !== id) await leave();
    focused = id;
    const input = one(id);
    await act(async () => fireEvent(input, 'focus'));
    for (const key of keys) {
      const { value } = input.props;
      await act(async () =>
        fireEvent.changeText(input, key === 'Backspace' ? value.slice(0, -1) : value + key),
      );
    }
    await settle();
  }

  return {
    expect,
    press,
    launch,
    settle,
    perform,
    gesture,
    locate: one,
    leave,
    eventually: (check) => check(),
    setClock: async (wallClock) => jest.setSystemTime(new Date(wallClock)),

    texts: async (id) =>
      id === 'chart-point'
        ? chartPoints().map(String)
        : (id ? all(id) : [screen.root]).map(getText),
    liveTexts: () => screen.root.findAll(({ props }) => props['aria-live']).map(getText),
    getValue: async (id) => one(id).props.value,
    isChecked: async (id) => one(id).props.accessibilityState.checked,
    isDisabled: async (id) => one(id).props.accessibilityState.disabled,
    getColour: async (id, text) =>
      StyleSheet.flatten(within(one(id, text)).getByText(text).props.style).color,
    /** Whether anything in the first view with this id is green: a tick, a figure or a badge. */
    hasGreen: async (id) =>
      all(id)[0].findAll(({ props }) => StyleSheet.flatten(props.style)?.color === COLOURS.green)
        .length > 0,
    storedKeys: async () => [
      ...disk.values.keys(),
      ...keychain.items.keys(),
      ...files.contents.keys(),
    ],
    dropDatabase: async () => disk.drop(),

    tap: (id, text) => perform(() => fireEvent.press(one(id, text))),
    doubleTap: (id) =>
      perform(() => [1, 2].map(() => one(id)).forEach((node) => fireEvent.press(node))),
    type: (id, text) =>
      press(id, [...Array(one(id).props.value.length).fill('Backspace'), ...text]),
    isFocused: async (id) => one(id).props.autoFocus === true,
    async setTime(id, wallClock) {
      await perform(() => fireEvent.press(one(id)));
      if (Platform.OS === 'android') {
        await perform(() => confirmDialog(wallClock));
        return perform(() => confirmDialog(wallClock));
      }
      // The iOS wheel keeps whatever seconds it had.
      const wanted = datePickedIn(one('date-wheel').props, wallClock);
      await perform(() =>
        fireEvent(one('date-wheel'), 'valueChange', {}, new Date(+wanted + 42_000)),
      );
      return perform(() => fireEvent.press(screen.getByRole('button', { name: 'Done' })));
    },
    // As a screen reader would; the browser tests swipe with a finger.
    swipe: (id, text, action) =>
      perform(() =>
        fireEvent(one(id, text), 'accessibilityAction', {
          nativeEvent: { actionName: action.toLowerCase() },
        }),
      ),
    tapPoint(index) {
      const [x, y] = chartPoints()[index];
      return gesture('chartTap', [
        { state: State.BEGAN },
        { state: State.ACTIVE, x: x + 8, y: y - 8 },
        { state: State.END },
      ]);
    },
    pinch({ at, scale }) {
      const focalX = StyleSheet.flatten(one('chart').props.style).width * at;
      return gesture('chartPinch', [
        { state: State.BEGAN },
        { state: State.ACTIVE, scale: 1, focalX },
        { scale, focalX },
        { state: State.END, scale, focalX },
      ]);
    },

    async share() {
      await perform(() => fireEvent.press(one('pdf-share')));
      return shareSheet.offered.at(-1).content;
    },
    setDiskFull: async (isFull) => void (interruptions.isFull = isFull),
    restart,
    async seed(babies, settings) {
      resetPhone();
      installRecords({ ...buildRecords(babies), settings });
      await restart();
    },
    /** Leaves the app for some minutes, during which its timers do not run. */
    async stayAway(minutes, clocks) {
      if (Platform.OS === 'ios') await perform(() => appState.set('inactive'));
      await perform(() => appState.set('background'));
      passMinutes(minutes, clocks);
      await perform(() => appState.set('active'));
    },
  };
}

/** Gives each test in the file an empty phone, and fails it on anything written to the console. */
export function onEmptyPhone() {
  let logged;
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(TODAY) });
    resetPhone();
    logged = ['log', 'info', 'warn', 'error'].map((level) =>
      jest.spyOn(console, level).mockImplementation(() => {}),
    );
  });
  afterEach(() => {
    const calls = logged.flatMap((spy) => spy.mock.calls);
    logged.forEach((spy) => spy.mockRestore());
    expect(calls).toEqual([]);
  });
  const forgetConsole = () => logged.forEach((spy) => spy.mockClear());
  return consultantOn({ ...driver(), forgetConsole });
}
