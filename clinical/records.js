/** Replaces by id, so saving one form twice stores one record. */
export function upsertById(records, record) {
  const index = records.findIndex(({ id }) => id === record.id);
  const next = records.slice();
  next[index < 0 ? records.length : index] = record;
  return next;
}

export const removeById = (records, id) => records.filter((record) => record.id !== id);
