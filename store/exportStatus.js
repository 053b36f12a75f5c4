import hash from '@emotion/hash';

import { getTransfer } from '../clinical/transfer';

/**
 * A short hash of all that is recorded of a patient. Comparing it with the one kept at export shows
 * any later change, with no second write that could fail apart from the change itself.
 */
export function hashRecord({ patient, weights, feeds }) {
  const { mrn, sex, birthAt, birthWeightG, note, hasGaps } = patient;
  return hash(
    JSON.stringify([
      [mrn, sex, birthAt, birthWeightG, note, hasGaps],
      weights.map((weight) => [weight.measuredAt, weight.weightG, weight.note]),
      feeds.map((feed) => [feed.measuredAt, feed.preG, getTransfer(feed), feed.side, feed.note]),
    ]),
  );
}

/** 'none', 'current' or 'outdated'. */
export function getExportStatus(record) {
  const { exportedAt, exportHash } = record.patient;
  if (!exportedAt) return 'none';
  return exportHash === hashRecord(record) ? 'current' : 'outdated';
}
