// A sitting is a feed with those that start within 90 minutes of it. It is derived, never stored.

import { sum } from 'd3-array';

import { getAgeCorrection } from './gestation';
import { upsertById } from './records';
import { elapsed, getWholeDays, MINUTE, sortByTime } from './time';
import { assessFeed, getBand } from './transfer';

const SITTING_LASTS = 90 * MINUTE;
const SMALL_FEED_UNDER_ML = 30;
const OPPOSITE = { left: 'right', right: 'left' };
const BAND_TONES = { low: 'amber', typical: 'neutral', good: 'green' };

// Millilitres a feed on days 0 to 3: Academy of Breastfeeding Medicine, Protocol #3.
const EARLY_INTAKE = [
  { fromMl: 2, toMl: 10 },
  { fromMl: 5, toMl: 15 },
  { fromMl: 15, toMl: 30 },
  { fromMl: 30, toMl: 60 },
];

// Mean daily intakes shared over 8 to 12 feeds: Neville; Rios-Leyvraz and Yao 2023.
const LATER_INTAKE = [
  { lastDay: 29, fromMl: 45, toMl: 70 },
  { lastDay: 183, fromMl: 50, toMl: 90 },
];

const isBreast = ({ side }) => side !== 'bottle';
const sumTransfers = (feeds) => sum(feeds, ({ transferG }) => transferG);

function getUsualIntake(age, correction) {
  const early = EARLY_INTAKE[getWholeDays(age)];
  if (early || age < correction) return early;
  return LATER_INTAKE.find(({ lastDay }) => getWholeDays(age - correction) <= lastDay);
}

/** The bands ignore age, so the breast total is judged against the usual intake where there is one. */
function getVerdict(feeds, usual, bands) {
  const grams = sumTransfers(feeds);
  const band = getBand(grams, bands);
  if (feeds.some(({ needsReweigh }) => needsReweigh)) return { name: 'reweigh', tone: 'amber' };
  if (grams <= 0) return { name: 'none', tone: 'amber' };
  if (!usual) return { name: band, tone: BAND_TONES[band] };
  if (grams > usual.toMl) return { name: 'over', tone: 'neutral', usual };
  if (grams >= usual.fromMl) return { name: 'within', tone: 'green', usual };
  if (feeds.length === 1 && OPPOSITE[feeds[0].side])
    return { name: 'oneSide', tone: 'neutral', usual };
  // Under 96 hours, anything below the usual is also under 30 mL.
  const isSmall = grams < SMALL_FEED_UNDER_ML || band === 'low';
  return { name: 'under', tone: isSmall ? 'amber' : 'neutral', usual };
}

/** A patient's feeds in time order, as a list for each sitting. */
export function groupIntoSittings({ patient, feeds }) {
  const sittings = [];
  for (const feed of sortByTime(feeds, patient.birthAt)) {
    const sitting = sittings.at(-1);
    if (sitting && feed.age - sitting[0].age <= SITTING_LASTS) sitting.push(feed);
    else sittings.push([feed]);
  }
  return sittings;
}

/** `breastG` and `verdict` need a breast feed, and `totalG` a bottle. The patient may be unknown. */
export function assessSitting(sitting, patient, bands) {
  const feeds = sitting.map((feed) => assessFeed(feed, bands));
  const [breast, bottles] = [feeds.filter(isBreast), feeds.filter((feed) => !isBreast(feed))];
  const usual = patient && getUsualIntake(feeds[0].age, getAgeCorrection(patient));
  // A baby cannot take less than nothing, so a fall takes nothing from the other part.
  const [breastG, bottleG] = [breast, bottles].map((part) => Math.max(0, sumTransfers(part)));
  return {
    feeds,
    ...(breast.length > 0 && { breastG, verdict: getVerdict(breast, usual, bands) }),
    ...(bottles.length > 0 && { totalG: breastG + bottleG }),
  };
}

const findSitting = (record, feedId) =>
  groupIntoSittings(record).find((sitting) => sitting.some(({ id }) => id === feedId));

/** The sitting that a new or edited feed would be in. With no record it stands alone. */
export function previewSitting(record, feed, bands) {
  const sitting = record
    ? findSitting({ ...record, feeds: upsertById(record.feeds, feed) }, feed.id)
    : [feed];
  return assessSitting(sitting, record?.patient, bands);
}

/** The later feed of its sitting that starts from a saved feed's post weight, if any. */
export function findNextFeed(record, feed) {
  const sitting = findSitting(record, feed.id);
  const later = sitting.slice(sitting.findIndex(({ id }) => id === feed.id) + 1);
  return later.find(({ preG }) => preG === feed.postG);
}

/** The { preG, side } that "Other side" starts from, or null once the latest sitting is over. */
export function getOtherSide(record, now) {
  const sitting = groupIntoSittings(record).at(-1);
  if (!sitting || Math.abs(elapsed(sitting[0].measuredAt, now)) > SITTING_LASTS) return null;
  return { preG: sitting.at(-1).postG, side: OPPOSITE[sitting.filter(isBreast).at(-1)?.side] };
}
