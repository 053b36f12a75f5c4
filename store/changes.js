// Each change maps the stored data to the collections it replaces. The first one commits it.

import { getQuarantineNames, isValid, RECORD_COLLECTIONS } from './collections';
import { hashRecord } from './exportStatus';
import { isSavedBy } from '../clinical/feedDraft';
import { parseMrn } from '../clinical/input/text';
import { removeById, upsertById } from '../clinical/records';
import { elapsed } from '../clinical/time';
import { getTransfer } from '../clinical/transfer';
import { SaveError } from '../services/SaveError';

// The forms check these rules too. Here they hold against changes that waited in the queue.
function getPatient(data, patientId) {
  const patient = data.patients.find(({ id }) => id === patientId);
  if (!patient) throw new SaveError('patientGone');
  return patient;
}

function assertAfterBirth(patient, entry) {
  if (elapsed(patient.birthAt, entry.measuredAt) < 0) throw new SaveError('entryBeforeBirth');
}

// A launch would quarantine such a record, after she had been told that it was saved.
function assertValid(name, record) {
  if (!isValid[name](record)) throw new SaveError('recordIncomplete');
}

/** Leaves out these records, and anything of these patients. */
export function withoutIds(records, ids) {
  const deleted = new Set(ids);
  return records.filter((record) => !deleted.has(record?.id) && !deleted.has(record?.patientId));
}

/** The collections that lose something when these ids are deleted. */
export function sweepDeleted(data, ids) {
  const swept = {};
  if (ids.length === 0) return swept;
  for (const name of [...RECORD_COLLECTIONS, 'drafts', ...getQuarantineNames(data)]) {
    const kept = withoutIds(data[name], ids);
    if (kept.length < data[name].length) swept[name] = kept;
  }
  return swept;
}

/** A feed takes its draft's id, so a draft left behind by an interrupted save can be told apart. */
export const isUsableDraft = (draft, { patients, feeds }) =>
  isValid.drafts(draft) &&
  (!draft.patientId || patients.some(({ id }) => id === draft.patientId)) &&
  !feeds.some(({ id }) => id === draft.id);

const updatePatient = (data, patientId, fields) => ({
  patients: upsertById(data.patients, { ...getPatient(data, patientId), ...fields }),
});

const upsertFeed = (feeds, feed) => upsertById(feeds, { ...feed, transferG: getTransfer(feed) });

export const changes = {
  saveSettings(data, fields) {
    const settings = { ...data.settings, ...fields };
    assertValid('settings', settings);
    return { settings };
  },

  savePatient(data, fields, now) {
    const { error } = parseMrn(fields.mrn, removeById(data.patients, fields.id));
    if (error) throw new SaveError(error);
    const old = data.patients.find(({ id }) => id === fields.id);
    const patient = { createdAt: now, ...old, ...fields, updatedAt: now };
    assertValid('patients', patient);
    for (const entry of [...data.weights, ...data.feeds]) {
      if (entry.patientId === patient.id) assertAfterBirth(patient, entry);
    }
    return { patients: upsertById(data.patients, patient) };
  },

  /** The ids are recorded with the patients, whose write commits the deletion. */
  deletePatients: (data, ids) => ({
    patients: data.patients,
    deleting: [...data.deleting, ...ids],
    ...sweepDeleted(data, ids),
  }),

  deleteEntry: (data, id) => sweepDeleted(data, [id]),

  /** `record` is what the PDF was made from, which may no longer be what is stored. */
  markExported: (data, record, now) =>
    updatePatient(data, record.patient.id, { exportedAt: now, exportHash: hashRecord(record) }),

  markComplete: (data, patientId) => updatePatient(data, patientId, { hasGaps: undefined }),

  saveWeight(data, weight) {
    assertValid('weights', weight);
    assertAfterBirth(getPatient(data, weight.patientId), weight);
    return { weights: upsertById(data.weights, weight) };
  },

  /** `nextId` names a later feed or draft whose pre weight is to follow this post weight. */
  saveFeed(data, { nextId, ...feed }) {
    assertValid('feeds', feed);
    assertAfterBirth(getPatient(data, feed.patientId), feed);
    const feeds = upsertFeed(data.feeds, feed);
    const isNew = feeds.length > data.feeds.length;
    const nextFeed = nextId && feeds.find(({ id }) => id === nextId);
    const drafts = data.drafts
      .filter((draft) => !(isNew && isSavedBy(draft, feed)))
      .map((draft) => (draft.id === nextId ? { ...draft, pre: String(feed.postG) } : draft));
    return {
      feeds: nextFeed ? upsertFeed(feeds, { ...nextFeed, preG: feed.postG }) : feeds,
      ...(data.drafts.some((draft) => !drafts.includes(draft)) && { drafts }),
    };
  },

  discardDraft: (data, id) => ({ drafts: removeById(data.drafts, id) }),
};
