// Each change maps the stored data to the collections it replaces. The first one commits it.
import { isValid, RECORD_COLLECTIONS, getQuarantineNames } from './collections';
import { hashRecord } from './exportStatus';
import { StoreError } from './StoreError';
import { isSavedBy } from '../clinical/feedDraft';
import { parseMrn } from '../clinical/input/text';
import { removeById, upsertById } from '../clinical/records';
import { elapsed } from '../clinical/time';

// The forms check these rules too. Here they hold against changes that waited in the queue.
function getOwner(data, { patientId }) {
  const patient = data.patients.find(({ id }) => id === patientId);
  if (!patient) throw new StoreError('patientGone');
  return patient;
}

function assertAfterBirth(patient, entry) {
  if (elapsed(patient.birthAt, entry.measuredAt) < 0) throw new StoreError('entryBeforeBirth');
}

// A launch would set such a record aside, after she had been told that it was saved.
function assertValid(name, record) {
  if (!isValid[name](record)) throw new StoreError('recordIncomplete');
}

/** The collections that hold any of these records, or anything of these patients, without it. */
export function sweepDeleted(data, ids) {
  const swept = {};
  if (ids.length === 0) return swept;
  const deleted = new Set(ids);
  for (const name of [...RECORD_COLLECTIONS, 'drafts', ...getQuarantineNames(data)]) {
    const kept = data[name].filter(
      (record) => !deleted.has(record?.id) && !deleted.has(record?.patientId),
    );
    if (kept.length < data[name].length) swept[name] = kept;
  }
  return swept;
}

/** The ids are recorded with the patients, whose write commits the deletion. */
const deleteAll = (data, ids) => ({
  patients: data.patients,
  deleting: [...data.deleting, ...ids],
  ...sweepDeleted(data, ids),
});

/** An edit is timed, so that a copy that opens later can tell which version is the newer. */
function putEntry(entries, entry, now) {
  const index = entries.findIndex(({ id }) => id === entry.id);
  const next = entries.slice();
  if (index < 0) next.push(entry);
  else next[index] = { ...entry, updatedAt: now };
  return next;
}

const withTransfer = (feed) => ({ ...feed, transferG: feed.postG - feed.preG });

/** A feed takes its draft's id, so a draft left behind by an interrupted save can be told apart. */
export const isUsableDraft = (draft, { patients, feeds }) =>
  isValid.drafts(draft) &&
  (!draft.patientId || patients.some(({ id }) => id === draft.patientId)) &&
  !feeds.some(({ id }) => id === draft.id);

/** The drafts, if they differ from those stored. */
function changedDrafts(data, drafts) {
  const isSame =
    drafts.length === data.drafts.length &&
    drafts.every((draft, index) => draft === data.drafts[index]);
  return isSame ? {} : { drafts };
}

export const changes = {
  saveSettings: (data, fields) => ({ settings: { ...data.settings, ...fields } }),

  savePatient(data, fields, now) {
    const { error } = parseMrn(fields.mrn, removeById(data.patients, fields.id));
    if (error) throw new StoreError(error);
    const old = data.patients.find(({ id }) => id === fields.id);
    const patient = { createdAt: now, ...old, ...fields, updatedAt: now };
    assertValid('patients', patient);
    for (const entry of [...data.weights, ...data.feeds]) {
      if (entry.patientId === patient.id) assertAfterBirth(patient, entry);
    }
    return { patients: upsertById(data.patients, patient) };
  },

  deletePatients: deleteAll,

  /** One write is enough, unless an unreadable copy could bring the entry back. */
  deleteEntry: (data, id) =>
    data.unreadableCopies.length > 0 ? deleteAll(data, [id]) : sweepDeleted(data, [id]),

  /** `record` is what the PDF was made from, which may no longer be what is stored. */
  markExported: (data, record, now) => ({
    patients: upsertById(data.patients, {
      ...getOwner(data, { patientId: record.patient.id }),
      exportedAt: now,
      exportHash: hashRecord(record),
    }),
  }),

  saveWeight(data, weight, now) {
    assertValid('weights', weight);
    assertAfterBirth(getOwner(data, weight), weight);
    return { weights: putEntry(data.weights, weight, now) };
  },

  /** `nextId` names a later feed or draft whose pre weight is to follow this post weight. */
  saveFeed(data, { nextId, ...feed }, now) {
    assertValid('feeds', feed);
    assertAfterBirth(getOwner(data, feed), feed);
    const feeds = putEntry(data.feeds, withTransfer(feed), now);
    const isNew = feeds.length > data.feeds.length;
    const drafts = data.drafts.filter((draft) => !(isNew && isSavedBy(draft, feed)));
    const follow = (next) => ({ ...next, preG: feed.postG });
    const nextFeed = nextId && feeds.find(({ id }) => id === nextId);
    return {
      feeds: nextFeed ? putEntry(feeds, withTransfer(follow(nextFeed)), now) : feeds,
      ...changedDrafts(
        data,
        drafts.map((draft) => (draft.id === nextId ? follow(draft) : draft)),
      ),
    };
  },

  saveDrafts: (data, drafts) =>
    changedDrafts(
      data,
      drafts.filter((draft) => data.drafts.includes(draft) || isUsableDraft(draft, data)),
    ),
};
