/** Replaces by id, so saving one form twice stores one record. */
export function upsertById(records, record) {
  const index = records.findIndex(({ id }) => id === record.id);
  const next = records.slice();
  next[index < 0 ? records.length : index] = record;
  return next;
}

export const removeById = (records, id) => records.filter((record) => record.id !== id);

/** The most weights, and the most feeds, that a PDF holds. */
export const MAX_PDF_ROWS = 20;

/** Whether a record is too long for its PDF. The birth weight takes a row too. */
export const omitsEntries = ({ weights, feeds }) =>
  Math.max(weights.length + 1, feeds.length) > MAX_PDF_ROWS;
