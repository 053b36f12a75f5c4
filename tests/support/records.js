const DAY_MS = 86_400_000;
const NEW_YORK_SUMMER = '-04:00';

const getTimestamp = (wallClock, days = 0) =>
  new Date(Date.parse(`${wallClock}Z`) + Math.round(days * DAY_MS)).toISOString().slice(0, 16) +
  NEW_YORK_SUMMER;

/**
 * Stored records from babies written as { mrn, born, weights, feeds, ...patient }, where a weight is
 * [age in days, grams] and a feed is [age in days, pre, post, side].
 */
exports.buildRecords = (babies) => {
  const records = { patients: [], weights: [], feeds: [] };
  let count = 0;
  const nextId = () => String((count += 1)).padStart(10, '0');
  for (const { born, weights = [], feeds = [], ...fields } of babies) {
    const birthAt = getTimestamp(born);
    const patient = {
      id: nextId(),
      sex: 'female',
      birthWeightG: 3400,
      birthAt,
      createdAt: birthAt,
      updatedAt: birthAt,
      ...fields,
    };
    const entry = (days) => ({
      id: nextId(),
      patientId: patient.id,
      measuredAt: getTimestamp(born, days),
    });
    records.patients.push(patient);
    records.weights.push(...weights.map(([days, weightG]) => ({ ...entry(days), weightG })));
    records.feeds.push(
      ...feeds.map(([days, preG, postG, side]) => ({
        ...entry(days),
        preG,
        postG,
        transferG: postG - preG,
        side,
      })),
    );
  }
  return records;
};

/** A repeatable caseload of `size` patients, each with five weights and three feeds. */
exports.buildCaseload = (size, today, seed = 1) => {
  let state = seed;
  const random = (below) => (state = (state * 48271) % 2147483647) % below;
  return Array.from({ length: size }, (_, index) => {
    const birthWeightG = 2500 + random(1800);
    const weightAt = (percent) => Math.round((birthWeightG * (percent + random(6))) / 100);
    const feedAt = (day, side) => [day, birthWeightG, birthWeightG + random(90), side];
    return {
      mrn: `${100 + random(900)}-${String(index).padStart(4, '0')}`,
      sex: random(2) ? 'male' : 'female',
      born: getTimestamp(today, -22 - random(300)).slice(0, 16),
      birthWeightG,
      weights: [
        [1, weightAt(94)],
        [3, weightAt(88)],
        [6, weightAt(92)],
        [12, weightAt(96)],
        [21, weightAt(98)],
      ],
      feeds: [feedAt(2, 'left'), feedAt(6, 'right'), feedAt(12, 'both')],
    };
  });
};

/** The ten weights that the RCPCH chart is timed on. */
exports.SIX_MONTHS = [
  [1, 3280],
  [3, 3150],
  [5, 3200],
  [7, 3290],
  [14, 3520],
  [30, 4100],
  [60, 5000],
  [120, 6300],
  [180, 7200],
];
