import { least, sum } from 'd3-array';

import { getAgeCorrection } from './gestation';
import { getWholeDays, elapsed, HOUR, sortByTime, WEEK } from './time';

export const SIDES = ['left', 'right', 'both', 'bottle'];

const OPPOSITE = { left: 'right', right: 'left' };
const SITTING = { lasts: 2 * HOUR, toleranceG: 5 };
const PLAUSIBLE_TRANSFER_G = { min: -20, max: 250 };
const ANOTHER_BABY_PERCENT = 25;
const BAND_TONES = { low: 'amber', typical: 'neutral', good: 'green' };

// Millilitres a feed on days 0 to 3: Academy of Breastfeeding Medicine, Protocol #3.
const EARLY_INTAKE = [
  { fromMl: 2, toMl: 10, isEarly: true },
  { fromMl: 5, toMl: 15, isEarly: true },
  { fromMl: 15, toMl: 30, isEarly: true },
  { fromMl: 30, toMl: 60, isEarly: true },
];
// Mean daily intakes shared over 8 to 12 feeds: Neville; Rios-Leyvraz and Yao 2023.
const LATER_INTAKE = [
  { lastDay: 29, fromMl: 45, toMl: 70 },
  { lastDay: 183, fromMl: 50, toMl: 90 },
];

function usualIntakeAt(age, correction) {
  const early = EARLY_INTAKE[getWholeDays(age)];
  if (early || age < correction) return early;
  return LATER_INTAKE.find(({ lastDay }) => getWholeDays(age - correction) <= lastDay);
}

function getBand(grams, { lowBandMaxG, goodBandMinG }) {
  if (grams < lowBandMaxG) return 'low';
  return grams >= goodBandMinG ? 'good' : 'typical';
}

function positionIn({ fromMl, toMl }, grams) {
  if (grams < fromMl) return 'under';
  return grams > toMl ? 'over' : 'within';
}

/** The bands ignore age, so a band is coloured only where it cannot contradict the baby's age. */
function judge(grams, band, side, usual) {
  if (grams <= 0) return { tone: 'amber' };
  if (side === 'bottle') return { tone: 'neutral' };
  // One side may be half a feed.
  if (OPPOSITE[side]) return { tone: 'neutral', usual };
  if (!usual?.isEarly) return { tone: BAND_TONES[band], usual };
  const verdict = positionIn(usual, grams);
  return { tone: verdict === 'under' ? 'amber' : 'green', usual, verdict };
}

/** `tone` colours the `verdict` for age if there is one, and otherwise the band. */
export function assessTransfer(grams, { side, usual, bands }) {
  const band = getBand(grams, bands);
  const needsReweigh = grams < PLAUSIBLE_TRANSFER_G.min || grams > PLAUSIBLE_TRANSFER_G.max;
  const transfer = { grams, band, needsReweigh, ...judge(grams, band, side, usual) };
  return needsReweigh && transfer.tone === 'green' ? { ...transfer, tone: 'neutral' } : transfer;
}

const continuesSitting = (sitting, feed) =>
  feed.age - sitting[0].age <= SITTING.lasts &&
  Math.abs(feed.preG - sitting.at(-1).postG) <= SITTING.toleranceG;

/** Feeds in time order, grouped into sittings. */
function groupIntoSittings({ birthAt }, feeds) {
  const sittings = [];
  for (const feed of sortByTime(feeds, birthAt)) {
    const sitting = sittings.at(-1);
    if (sitting && continuesSitting(sitting, feed)) sitting.push(feed);
    else sittings.push([feed]);
  }
  return sittings;
}

/** The feed that starts from this one's post weight, if any. */
export function nextInSitting(patient, feeds, feedId) {
  const isThis = ({ id }) => id === feedId;
  const sitting = groupIntoSittings(patient, feeds).find((group) => group.some(isThis));
  return sitting[sitting.findIndex(isThis) + 1];
}

function getTotal(sitting, usual, bands) {
  const getGrams = (feeds) => feeds.map(({ transfer }) => transfer.grams);
  const breastParts = getGrams(sitting.filter(({ side }) => side !== 'bottle'));
  const bottleParts = getGrams(sitting.filter(({ side }) => side === 'bottle'));
  return {
    breastParts,
    breast: breastParts.length > 0 ? assessTransfer(sum(breastParts), { usual, bands }) : undefined,
    bottleG: bottleParts.length > 0 ? sum(bottleParts) : undefined,
  };
}

/** Feeds in time order, each with its `transfer`. The last of a sitting of several has their `total`. */
export function assessFeeds(patient, feeds, bands) {
  const correction = getAgeCorrection(patient);
  return groupIntoSittings(patient, feeds).flatMap((sitting) => {
    const usualFor = ({ age }) => usualIntakeAt(age, correction);
    const assessed = sitting.map((feed) => ({
      ...feed,
      transfer: assessTransfer(feed.postG - feed.preG, {
        side: feed.side,
        usual: usualFor(feed),
        bands,
      }),
    }));
    if (assessed.length > 1)
      assessed.at(-1).total = getTotal(assessed, usualFor(sitting[0]), bands);
    return assessed;
  });
}

/** How the other side and a top-up would start, while the latest breast feed's sitting lasts. */
export function getContinuations({ patient, feeds }, now) {
  const sitting = groupIntoSittings(patient, feeds).at(-1);
  const latest = sitting?.at(-1);
  if (!latest || latest.side === 'bottle') return null;
  if (elapsed(sitting[0].measuredAt, now) > SITTING.lasts) return null;
  return {
    otherSide: { preG: latest.postG, side: OPPOSITE[latest.side] },
    topUp: { preG: latest.postG, side: 'bottle' },
  };
}

/** The body weight nearest to a feed in time, birth included, if there is one within 7 days. */
export function bodyWeightNear(patient, weights, at) {
  const birth = { measuredAt: patient.birthAt, weightG: patient.birthWeightG };
  const time = Date.parse(at);
  const distance = ({ measuredAt }) => Math.abs(Date.parse(measuredAt) - time);
  const nearest = least([birth, ...weights].reverse(), distance);
  return distance(nearest) <= WEEK ? nearest : undefined;
}

export const mayBeAnotherBaby = (preG, { weightG }) =>
  Math.abs(preG - weightG) * 100 > weightG * ANOTHER_BABY_PERCENT;
