import { assessHistory, buildHistory } from '../../clinical/assessment';
import { DAY, MINUTE, timestampAfter } from '../../clinical/time';

export const SEEDED = { seed: 20270106, numRuns: 300, includeErrorInReport: true };

export const BIRTH_AT = '2026-06-01T09:00-04:00';
export const BANDS = { lowBandMaxG: 20, goodBandMinG: 60 };

export const atAge = (days) => timestampAfter(BIRTH_AT, Math.round((days * DAY) / MINUTE) * MINUTE);

export const babyWith = (fields) => ({
  id: 'baby',
  mrn: 'A-100',
  sex: 'female',
  birthAt: BIRTH_AT,
  birthWeightG: 3400,
  ...fields,
});

export const weightsAt = (pairs) =>
  (typeof pairs === 'string' ? parsePairs(pairs) : pairs).map(([days, weightG], index) => ({
    id: `w${index}`,
    patientId: 'baby',
    measuredAt: atAge(days),
    weightG,
  }));

export const feedsAt = (rows) =>
  rows.map(([days, preG, postG, side], index) => ({
    id: `f${index}`,
    patientId: 'baby',
    measuredAt: atAge(days),
    preG,
    postG,
    side,
  }));

/** "3: 3100; 20h: 3170" as [age in days, grams] pairs. */
const parsePairs = (text) =>
  [...text.matchAll(/([\d.]+)(h?): (\d+)/g)].map(([, age, inHours, grams]) => [
    Number(age) / (inHours ? 24 : 1),
    Number(grams),
  ]);

/** The assessments of a 3,400 g girl with these [age in days, grams] follow-ups. */
export const assessmentsWith = (pairs, { chartRef = 'WHO', ...fields } = {}) =>
  assessHistory(buildHistory(babyWith(fields), weightsAt(pairs), chartRef));

export const girl = (birthWeightG = 3400, note = undefined) => ({ birthWeightG, note });
export const boy = (birthWeightG, note) => ({ sex: 'male', birthWeightG, note });

export const assessLatest = (baby, weights) => assessmentsWith(weights, baby).at(-1);
