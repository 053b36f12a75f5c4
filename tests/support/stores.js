import { decrypt, encryptEnvelope } from './encryption';
import { atAge, babyWith, feedsAt, weightsAt } from './examples';
import { createStore } from '../../store/createStore';
import { disk } from '../fakes/asyncStorage';
import { files } from '../fakes/files';
import { installRecords, resetPhone, storedKey } from '../fakes/phone';
import { keychain } from '../fakes/secureStore';

export const RECORDS = {
  patients: [babyWith(), babyWith({ id: 'other', mrn: 'B-200' })],
  weights: [
    ...weightsAt([[2, 3150]]),
    { id: 'w-other', patientId: 'other', measuredAt: atAge(1), weightG: 3333 },
  ],
  feeds: feedsAt([[2, 3210, 3238, 'left']]),
  drafts: [{ id: 'draft', patientId: 'baby', takenAt: atAge(3), preG: 3300 }],
};

/** Gives each test a phone that holds RECORDS as the first release stored them, with no backups. */
export function onPhoneWithRecords() {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(atAge(4)) });
    resetPhone();
    installRecords(RECORDS);
  });
}

export const writeBackups = () => jest.runAllTimersAsync();

/** A new launch. Whatever the last one had yet to do is lost with it. */
export function launch() {
  jest.clearAllTimers();
  return createStore();
}

export const reopened = async () => (await launch()).getState();

export const causesIn = ({ settings }) => settings.notices.map(({ cause }) => cause);

export const snapshot = () => [
  new Map(disk.values),
  new Map(keychain.items),
  new Map(files.contents),
];

export const replace = (name, envelope) =>
  disk.values.set(`growth.${name}`, encryptEnvelope(storedKey(), name, envelope));

const decrypted = (name, text) =>
  decrypt(storedKey(), Buffer.from(text, 'base64'), name).toString();

export const getPlainText = (key) => decrypted(key.replace('growth.', ''), disk.values.get(key));

export const getBackupsPlainText = () =>
  files
    .backups()
    .map((uri) => decrypted(uri.split('/').at(-1), files.contents.get(uri)))
    .join();

export const keysLike = (part) => [...disk.values.keys()].filter((key) => key.includes(part));

export const getErrorCode = (promise) =>
  promise.then(
    () => 'saved',
    (error) => error.error,
  );
