// Each change maps the stored data to the collections it replaces. The first one commits it.
import { isValid, setAsideNamesIn } from './collections';
import { StoreError } from './StoreError';
import { isSavedBy } from '../clinical/feedDraft';
import { parseMrn } from '../clinical/input/text';
import { removeById, upsertById } from '../clinical/records';
import { elapsed } from '../clinical/time';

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

  /** `nextId` names a later feed or draft whose pre weight is to follow this post weight. */
  saveFeed(data, { nextId, ...feed }) {
    assertAfterBirth(ownerOf(data, feed), feed);
    const feeds = upsertById(data.feeds, withTransfer(feed));
    const isNew = feeds.length > data.feeds.length;
    const drafts = data.drafts.filter((draft) => !(isNew && isSavedBy(draft, feed)));
    const follow = (next) => ({ ...next, preG: feed.postG });
    return {
      feeds: feeds.map((other) => (other.id === nextId ? withTransfer(follow(other)) : other)),
      ...changedDrafts(
        data,
        drafts.map((draft) => (draft.id === nextId ? follow(draft) : draft)),
      ),
    };
  },

  deleteFeed: (data, id) => ({ feeds: removeById(data.feeds, id) }),

  saveDrafts: (data, drafts) =>
    changedDrafts(
      data,
      drafts.filter((draft) => data.drafts.includes(draft) || isUsableDraft(draft, data)),
    ),
};
