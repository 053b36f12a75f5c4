/** Replaces by id, so saving one form twice stores one record. */
export const upsertById = (records, record) =>
  records.some(({ id }) => id === record.id)
    ? records.map((old) => (old.id === record.id ? record : old))
    : [...records, record];

export const removeById = (records, id) => records.filter((record) => record.id !== id);
