import { dayOf, elapsed, HOUR, sortByTime } from './time';

export const SIDES = ['left', 'right', 'both', 'bottle'];

const OPPOSITE = { left: 'right', right: 'left' };
const ONE_SITTING = 2 * HOUR;
const PLAUSIBLE_TRANSFER_G = { min: -20, max: 250 };

// Millilitres per feed on days 0 to 3: Academy of Breastfeeding Medicine, Protocol #3.
const USUAL_INTAKE = [
  { day: 0, fromMl: 2, toMl: 10 },
  { day: 1, fromMl: 5, toMl: 15 },
  { day: 2, fromMl: 15, toMl: 30 },
  { day: 3, fromMl: 30, toMl: 60 },
];

function bandOf(grams, { lowBandMaxG, goodBandMinG }) {
  if (grams <= 0 || grams < lowBandMaxG) return 'low';
  return grams >= goodBandMinG ? 'good' : 'typical';
}

export function transferOf({ preG, postG }, bands) {
  const grams = postG - preG;
  return {
    grams,
    isMeasurable: grams > 0,
    band: bandOf(grams, bands),
    needsReweigh: grams < PLAUSIBLE_TRANSFER_G.min || grams > PLAUSIBLE_TRANSFER_G.max,
  };
}

const usualIntakeAt = (age) => USUAL_INTAKE[dayOf(age)] ?? null;

const isSecondSide = (first, second) =>
  first.side in OPPOSITE &&
  second.side === OPPOSITE[first.side] &&
  second.preG === first.postG &&
  second.age - first.age <= ONE_SITTING;

/** Feeds in time order with their results. The second side of a pair carries the pair's total. */
export function feedResultsOf(patient, feeds, bands) {
  const results = [];
  for (const feed of sortByTime(feeds, patient.birthAt)) {
    const first = results.at(-1);
    const completesPair = first && !first.pair && isSecondSide(first, feed);
    results.push({
      ...feed,
      transfer: transferOf(feed, bands),
      usualIntake: usualIntakeAt(feed.age),
      pair: completesPair
        ? {
            firstG: first.transfer.grams,
            total: transferOf({ preG: first.preG, postG: feed.postG }, bands),
          }
        : null,
    });
  }
  return results;
}

/** How the other side would start, while the latest feed can still become a pair. */
export function otherSideOf(feedResults, now) {
  const latest = feedResults.at(-1);
  if (!latest || latest.pair || !OPPOSITE[latest.side]) return null;
  if (elapsed(latest.measuredAt, now) > ONE_SITTING) return null;
  return { preG: latest.postG, side: OPPOSITE[latest.side] };
}

export const hasLapsed = (draft, now) => elapsed(draft.takenAt, now) >= ONE_SITTING;

export const isWaiting = (draft, now) => draft !== undefined && !hasLapsed(draft, now);
