import { least } from 'd3-array';

import { WEEK } from './time';

export const SIDES = ['left', 'right', 'both', 'bottle'];

const PLAUSIBLE_TRANSFER_G = { min: -20, max: 250 };
const ANOTHER_BABY_PERCENT = 25;

/** A top-up that was read from the bottle has no weights. */
export const isWeighed = (feed) => feed.preG !== undefined;

export const getTransfer = (feed) => (isWeighed(feed) ? feed.postG - feed.preG : feed.transferG);

export function getBand(grams, { lowBandMaxG, goodBandMinG }) {
  if (grams < lowBandMaxG) return 'low';
  return grams >= goodBandMinG ? 'good' : 'typical';
}

export function assessFeed(feed, bands) {
  const transferG = getTransfer(feed);
  const isImplausible =
    transferG < PLAUSIBLE_TRANSFER_G.min || transferG > PLAUSIBLE_TRANSFER_G.max;
  return {
    ...feed,
    transferG,
    band: getBand(transferG, bands),
    needsReweigh: isWeighed(feed) && isImplausible,
  };
}

/** The body weight nearest to a feed in time, birth included, if there is one within 7 days. */
export function findBodyWeightNear({ patient, weights }, at) {
  const birth = { measuredAt: patient.birthAt, weightG: patient.birthWeightG };
  const time = Date.parse(at);
  const distance = ({ measuredAt }) => Math.abs(Date.parse(measuredAt) - time);
  const nearest = least([birth, ...weights].reverse(), distance);
  return distance(nearest) <= WEEK ? nearest : undefined;
}

export const mayBeAnotherBaby = (preG, { weightG }) =>
  Math.abs(preG - weightG) * 100 > weightG * ANOTHER_BABY_PERCENT;
