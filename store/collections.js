import { isGestationNote } from '../clinical/gestation';
import { CHART_REFS, SEXES } from '../clinical/lms';
import { isTimestamp } from '../clinical/time';
import { SIDES } from '../clinical/transfer';

export const RECORD_COLLECTIONS = ['patients', 'weights', 'feeds'];

/** In write order: patients commit a deletion, and settings end setup. */
export const COLLECTIONS = [...RECORD_COLLECTIONS, 'drafts', 'settings'];

export const EMPTY_DATA = {
  patients: [],
  // Ids whose deletion is committed, but which another stored value or an unreadable copy may hold.
  deleting: [],
  // The names of those copies. This list is not itself stored.
  unreadableCopies: [],
  weights: [],
  feeds: [],
  drafts: [],
  settings: {
    chartRef: 'WHO',
    lowBandMaxG: 20,
    goodBandMinG: 60,
    setupDone: false,
    disclaimerAccepted: false,
    lockEnabled: true,
    // Damage found at a launch and not yet dismissed, each as { cause, times? }.
    notices: [],
  },
};

/** Encrypted lists of records that could be read but not used. */
export const QUARANTINE = 'aside.';
/** Untouched copies of values that could not be read at all. */
export const UNREADABLE = 'unreadable.';
export const ERASE_MARKER = 'erasing';

/** The collection that a set-aside list or an unreadable copy came from. */
export const getSource = (name) => name.split('.')[1];

export const getQuarantineNames = (data) =>
  Object.keys(data).filter((name) => name.startsWith(QUARANTINE));

const isText = (value) => typeof value === 'string' && value !== '';
const isGrams = (value) => Number.isInteger(value) && value > 0;
const isFlag = (value) => typeof value === 'boolean';
const isSide = (value) => SIDES.includes(value);
const optional = (value, check) => value === undefined || check(value);

const isEntry = (entry) =>
  isText(entry?.id) &&
  isText(entry.patientId) &&
  isTimestamp(entry.measuredAt) &&
  optional(entry.note, isText);

/** Shape only, never the clock: a phone set to the wrong date must not lose records. */
export const isValid = {
  patients: (patient) =>
    isText(patient?.id) &&
    isText(patient.mrn) &&
    SEXES.includes(patient.sex) &&
    isTimestamp(patient.birthAt) &&
    isGrams(patient.birthWeightG) &&
    optional(patient.note, isGestationNote) &&
    optional(patient.exportedAt, isTimestamp),
  weights: (weight) => isEntry(weight) && isGrams(weight.weightG),
  feeds: (feed) =>
    isEntry(feed) && isGrams(feed.preG) && isGrams(feed.postG) && optional(feed.side, isSide),
  drafts: (draft) =>
    isText(draft?.id) &&
    isTimestamp(draft.takenAt) &&
    isGrams(draft.preG) &&
    optional(draft.patientId, isText) &&
    optional(draft.measuredAt, isTimestamp) &&
    optional(draft.postG, isGrams) &&
    optional(draft.side, isSide) &&
    optional(draft.note, isText),
  settings: (settings) =>
    CHART_REFS.includes(settings?.chartRef) &&
    isGrams(settings.lowBandMaxG) &&
    isGrams(settings.goodBandMinG) &&
    settings.lowBandMaxG < settings.goodBandMinG &&
    [settings.setupDone, settings.disclaimerAccepted, settings.lockEnabled].every(isFlag) &&
    Array.isArray(settings.notices) &&
    settings.notices.every(
      (notice) => isText(notice?.cause) && Object.values(notice.times ?? {}).every(Number.isFinite),
    ),
};
