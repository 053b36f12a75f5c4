import { gestationNote, getGestation } from '../../clinical/gestation';
import { parseGestationDays, parseGestationWeeks, parseWeight } from '../../clinical/input/numbers';
import { parseMrn } from '../../clinical/input/text';

export function getPatientValues(patient) {
  const gestation = patient && getGestation(patient);
  return {
    mrn: patient?.mrn ?? '',
    sex: patient?.sex ?? null,
    at: patient?.birthAt ?? null,
    grams: String(patient?.birthWeightG ?? ''),
    weeks: String(gestation?.weeks ?? ''),
    days: String(gestation?.days ?? ''),
  };
}

/** Whatever is empty or invalid is left undefined. */
export function parsePatientValues({ mrn, sex, at, grams, weeks, days }) {
  const gestationWeeks = parseGestationWeeks(weeks, days).value;
  return {
    mrn: parseMrn(mrn).value,
    sex,
    birthAt: at,
    birthWeightG: parseWeight(grams).value,
    note: gestationWeeks
      ? gestationNote(gestationWeeks, parseGestationDays(days).value ?? 0)
      : undefined,
  };
}
