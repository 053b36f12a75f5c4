import { interpolateLms, SECTIONS } from './lms';
import { CENTILE_SPACE, getGramsAtZ } from './percentile';

const Z_85TH = 1.0364333894937898;
const Z_97TH = 1.8807936081512509;
const STEPS_PER_SECTION = 40;

/** WHO curves lie at the exact z of each percentile; UK-WHO curves at steps of two thirds of an SD. */
const CENTILES = {
  WHO: [
    { centile: 3, z: -Z_97TH },
    { centile: 15, z: -Z_85TH },
    { centile: 50, z: 0 },
    { centile: 85, z: Z_85TH },
    { centile: 97, z: Z_97TH },
  ],
  UKWHO: [0.4, 2, 9, 25, 50, 75, 91, 98, 99.6].map((centile, index) => ({
    centile,
    z: (index - 4) * CENTILE_SPACE,
  })),
};

// Samples fall on the table's own rows, so a curve keeps its shape as the window moves.
function sampleDays(from, to, stepDays) {
  const step = Math.ceil((to - from) / STEPS_PER_SECTION / stepDays) * stepDays;
  const days = [from];
  for (let day = (Math.floor(from / step) + 1) * step; day < to; day += step) days.push(day);
  return [...days, to];
}

/**
 * Each curve, lowest first, as unbroken runs of [day, grams] between two actual ages. The curves
 * move right by `correctionDays`, so there are none in a window that ends before they start.
 */
export function buildCurves(chartRef, sex, fromActualDay, toActualDay, correctionDays = 0) {
  const [fromDay, toDay] = [fromActualDay - correctionDays, toActualDay - correctionDays];
  const sampled = SECTIONS[chartRef]
    .filter((section) => section.fromDay < toDay && section.toDay > fromDay)
    .map((section) =>
      sampleDays(
        Math.max(fromDay, section.fromDay),
        Math.min(toDay, section.toDay),
        section.stepDays,
      ).map((day) => ({ day: day + correctionDays, lms: interpolateLms(section, sex, day) })),
    );
  if (sampled.length === 0) return [];
  return CENTILES[chartRef].map(({ centile, z }) => ({
    centile,
    runs: sampled.map((samples) => samples.map(({ day, lms }) => [day, getGramsAtZ(z, lms)])),
  }));
}
