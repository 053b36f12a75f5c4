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
  drafts: [
    {
      id: 'draft',
      patientId: 'baby',
      pre: '3300',
      post: '',
      side: null,
      at: null,
      note: '',
      takenAt: atAge(3),
      touchedAt: atAge(3),
    },
  ],
};

/** Gives each test a phone that holds RECORDS, with no backups. */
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

/** Such as "lost weights". */
export const listDamage = ({ damage }) =>
  damage.map(({ type, name }) => (name ? `${type} ${name}` : type));

/** Launches, taps Continue, and returns what the launch after that finds. */
export async function repaired() {
  await (await launch()).actions.repair();
  await writeBackups();
  return reopened();
}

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
    .map((uri) => decrypted(/(\w+)[.\w]*$/.exec(uri)[1], files.contents.get(uri)))
    .join();

export const readStored = (name) => JSON.parse(getPlainText(`growth.${name}`)).data;

export const keysLike = (part) => [...disk.values.keys()].filter((key) => key.includes(part));

export const getErrorCode = (promise) =>
  promise.then(
    () => 'saved',
    (error) => error.code,
  );
