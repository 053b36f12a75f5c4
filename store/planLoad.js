// What a launch found, and so what happens. It is pure, and follows "Loading" in docs/architecture.md.
import {
  COLLECTIONS,
  EMPTY_DATA,
  isValid,
  RECORD_COLLECTIONS,
  QUARANTINE,
  getSource,
  UNREADABLE,
} from './collections';
import { validateLoadedData } from './validateLoadedData';

const isReadable = (value) => value?.status === 'readable';

/** Setup writes the collections empty, and settings last. */
const isBeforeSetup = ({ values, backups }) =>
  !values.settings &&
  RECORD_COLLECTIONS.flatMap((name) => values[name] ?? backups[name] ?? []).every(
    ({ data }) => data?.length === 0,
  );

/** The database was dropped, and may since have been partly restored. */
function wasDropped(found) {
  const settings = settingsIn(found);
  const isRestoring =
    !settings?.setupDone && settings?.notices.some(({ cause }) => cause === 'restored');
  return isRestoring || Object.keys(found.values).length === 0;
}

/** Why nothing may be touched, if so. */
function faultIn(found) {
  const { hasFailed, values, backups } = found;
  const statuses = [values, backups].flatMap(Object.values).map(({ status }) => status);
  if (statuses.includes('newer')) return 'newerFormat';
  if (statuses.includes('older')) return 'olderFormat';
  if (hasFailed || statuses.includes('failed')) return 'readFailed';
  // When nothing opens, the key is missing or wrong rather than every value corrupt.
  if (statuses.length > 0 && statuses.every((status) => status === 'undecryptable'))
    return 'missingKey';
  // One collection that is absent among the others may only have been lost in reading.
  const isAbsent = (name) => !values[name] && !backups[name];

  return RECORD_COLLECTIONS.some(isAbsent) && !wasDropped(found) && !isBeforeSetup(found)
    ? 'readFailed'
    : null;
}

/** The stored settings, with a default for any that an older release lacked, or null if corrupt. */
function settingsIn({ values, copies }) {
  const stored = values.settings?.data;
  if (stored?.constructor !== Object) return null;
  // The first release kept only a count of the copies whose notice had been dismissed.
  const copyCount =
    Object.keys(copies).length +
    Object.keys(values).filter((name) => name.startsWith(QUARANTINE)).length;
  const notices = copyCount > stored.setAsideSeen ? [{ cause: 'setAside' }] : [];
  const settings = { ...EMPTY_DATA.settings, notices, ...stored };
  return isValid.settings(settings) ? settings : null;
}

/** Names that are not yet taken, such as `aside.weights.2`. */
function nameMaker({ values, copies }) {
  const taken = new Set([values, copies].flatMap(Object.keys));
  return (prefix) => {
    let number = 1;
    while (taken.has(`${prefix}.${number}`)) number += 1;
    taken.add(`${prefix}.${number}`);
    return `${prefix}.${number}`;
  };
}

/** [name, text] for each value or backup that did not open and is about to be replaced. */
function unreadableTexts({ values, backups, copies }, newName) {
  const safe = new Set(
    [...Object.values(copies), ...Object.values(backups).filter(isReadable)].map(
      ({ text }) => text,
    ),
  );
  return RECORD_COLLECTIONS.flatMap((name) => {
    const texts = [values[name], backups[name]].filter(
      (value) => value?.text !== undefined && !isReadable(value),
    );
    return [...new Set(texts.map(({ text }) => text))]
      .filter((text) => !safe.has(text))
      .map((text) => [newName(UNREADABLE + name), text]);
  });
}

/**
 * Returns the `data` to use and any `fault` that keeps writing off. Without a fault, the caller first
 * stores `newCopies` and `newLists`, then rewrites the `outdated` values, then removes the `obsolete`.
 */
export function planLoad(found) {
  const { key, values, backups, copies } = found;
  const fault = faultIn(found);
  const isNew = isBeforeSetup(found);
  const newName = nameMaker(found);

  // A record collection that is corrupt or gone is restored from its backup, or else starts empty.
  const restored = RECORD_COLLECTIONS.filter((name) => isReadable(backups[name]));
  const lost = RECORD_COLLECTIONS.filter(
    (name) => !isReadable(values[name]) && !restored.includes(name),
  );
  const newCopies = fault ? [] : unreadableTexts(found, newName);

  // A copy that now opens gives its records back. An invalid or orphaned record is set aside.
  const reopened = Object.keys(copies).filter((name) => isReadable(copies[name]));
  const unreadableCopies = [
    ...Object.keys(copies).filter((name) => !reopened.includes(name)),
    ...newCopies.map(([name]) => name),
  ];
  const sources = [...Object.entries(values), ...Object.entries(backups)];
  const checked = validateLoadedData({
    sources: Object.fromEntries(sources.filter(([, value]) => isReadable(value))),
    reopened: reopened.map((name) => ({ collection: getSource(name), ...copies[name] })),
    unreadableCopies,
    newName,
  });

  // Corrupt or absent settings or drafts are reset alone.
  const settings = settingsIn(found);
  const damage = [
    restored.length > 0 && {
      cause: 'restored',
      times: Object.fromEntries(restored.map((name) => [name, backups[name].savedAt])),
    },
    (lost.length > 0 || checked.hasRejected) && { cause: 'setAside' },
    checked.hasRecovered && { cause: 'recovered' },
    !settings && { cause: 'settings' },
    checked.hasLostDrafts && { cause: 'drafts' },
  ].filter((notice) => notice && !fault && !isNew);
  const earlier = (settings?.notices ?? []).filter(
    ({ cause }) => !damage.some((notice) => notice.cause === cause),
  );

  const unopened = COLLECTIONS.filter((name) => name !== 'settings' && !isReadable(values[name]));
  return {
    fault,
    isNew,
    hasOnlyKey: isNew && !fault && key !== null && Object.keys(values).length === 0,
    data: {
      ...checked.data,
      unreadableCopies,
      settings: { ...(settings ?? EMPTY_DATA.settings), notices: [...earlier, ...damage] },
    },
    newCopies,
    newLists: checked.newLists,
    // The notices go first, so that no repair can happen unannounced.
    outdated: [
      ...(damage.length > 0 ? ['settings'] : []),
      ...Object.keys(checked.data).filter(
        (name) => unopened.includes(name) || checked.changed.includes(name),
      ),
    ],
    obsolete: reopened,
  };
}
