import { isGestationNote } from '../clinical/gestation';
import { WEIGHT_UNITS } from '../clinical/input/weight';
import { CHART_REFS, SEXES } from '../clinical/lms';
import { isTimestamp } from '../clinical/time';
import { isWeighed, SIDES } from '../clinical/transfer';

export const RECORD_COLLECTIONS = ['patients', 'weights', 'feeds'];

/** In write order: patients commit a deletion, and settings end setup. */
export const COLLECTIONS = [...RECORD_COLLECTIONS, 'drafts', 'settings'];

export const EMPTY_DATA = {
  patients: [],
  // Ids whose deletion is committed, but which another stored value may still hold.
  deleting: [],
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
    weightUnit: 'grams',
  },
};

/** Encrypted lists of records that could be read but not used. */
export const QUARANTINE = 'aside.';

/** Untouched copies of values that could not be read at all. */
export const UNREADABLE = 'unreadable.';

export const ERASE_MARKER = 'erasing';

export const getQuarantineNames = (data) =>
  Object.keys(data).filter((name) => name.startsWith(QUARANTINE));

const isString = (value) => typeof value === 'string';
const isText = (value) => isString(value) && value !== '';
const isGrams = (value) => Number.isInteger(value) && value > 0;
const isBoolean = (value) => typeof value === 'boolean';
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
    isEntry(feed) &&
    (isWeighed(feed)
      ? isGrams(feed.preG) && isGrams(feed.postG) && optional(feed.side, isSide)
      : isGrams(feed.transferG) && feed.side === 'bottle'),
  drafts: (draft) =>
    isText(draft?.id) &&
    [draft.pre, draft.post, draft.note].every(isString) &&
    isTimestamp(draft.touchedAt) &&
    optional(draft.takenAt, isTimestamp) &&
    optional(draft.patientId, isText) &&
    (!draft.at || isTimestamp(draft.at)) &&
    (!draft.side || isSide(draft.side)),
  settings: (settings) =>
    CHART_REFS.includes(settings.chartRef) &&
    WEIGHT_UNITS.includes(settings.weightUnit) &&
    isGrams(settings.lowBandMaxG) &&
    isGrams(settings.goodBandMinG) &&
    settings.lowBandMaxG < settings.goodBandMinG &&
    [settings.setupDone, settings.disclaimerAccepted, settings.lockEnabled].every(isBoolean),
};
