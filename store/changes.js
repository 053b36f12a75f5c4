// Each change maps the stored data to the collections it replaces. The first one commits it.
import { setAsideNamesIn } from './collections';
import { StoreError } from './StoreError';
import { parseMrn } from '../clinical/input/text';
import { removeById, upsertById } from '../clinical/records';
import { elapsed } from '../clinical/time';
import { hasLapsed } from '../clinical/transfer';

// The forms check these rules too. Here they hold against changes that waited in the queue.
function ownerOf(data, { patientId }) {
  const patient = data.patients.find(({ id }) => id === patientId);
  if (!patient) throw new StoreError('patientGone');
  return patient;
}

function assertAfterBirth(patient, entry) {
  if (elapsed(patient.birthAt, entry.measuredAt) < 0) throw new StoreError('entryBeforeBirth');
}

/** The collections that hold anything of these patients, without it. */
export function sweepPatients(data, ids) {
  const swept = {};
  if (ids.length === 0) return swept;
  for (const name of ['weights', 'feeds', 'drafts', ...setAsideNamesIn(data)]) {
    const kept = data[name].filter((record) => !ids.includes(record?.patientId ?? record?.id));
    if (kept.length < data[name].length) swept[name] = kept;
  }
  return swept;
}

export const changes = {
  saveSettings: (data, fields) => ({ settings: { ...data.settings, ...fields } }),

  savePatient(data, fields, now) {
    const { problem } = parseMrn(fields.mrn, removeById(data.patients, fields.id));
    if (problem) throw new StoreError(problem);
    const old = data.patients.find(({ id }) => id === fields.id);
    const patient = { createdAt: now, ...old, ...fields, updatedAt: now };
    for (const entry of [...data.weights, ...data.feeds]) {
      if (entry.patientId === patient.id) assertAfterBirth(patient, entry);
    }
    return { patients: upsertById(data.patients, patient) };
  },

  deletePatient: (data, id) => ({
    patients: removeById(data.patients, id),
    deleting: [...data.deleting, id],
    ...sweepPatients(data, [id]),
  }),

  saveWeight(data, weight) {
    assertAfterBirth(ownerOf(data, weight), weight);
    return { weights: upsertById(data.weights, weight) };
  },

  deleteWeight: (data, id) => ({ weights: removeById(data.weights, id) }),

  // A feed takes its draft's id, so a load can tell that a draft left behind was already saved.
  saveFeed(data, feed) {
    assertAfterBirth(ownerOf(data, feed), feed);
    const drafts = removeById(data.drafts, feed.id);
    return {
      feeds: upsertById(data.feeds, { ...feed, transferG: feed.postG - feed.preG }),
      ...(drafts.length < data.drafts.length && { drafts }),
    };
  },

  deleteFeed: (data, id) => ({ feeds: removeById(data.feeds, id) }),

  saveDraft(data, draft, now) {
    if (data.feeds.some(({ id }) => id === draft.id)) return {};
    if (draft.patientId) ownerOf(data, draft);
    const others = removeById(data.drafts, draft.id).filter(
      (other) => other.patientId !== draft.patientId && !hasLapsed(other, now),
    );
    return { drafts: [...others, draft] };
  },

  discardDraft: (data, id) => ({ drafts: removeById(data.drafts, id) }),
};
