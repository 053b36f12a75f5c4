import { buildGestationNote, getGestation } from '../../clinical/gestation';
import { parseGestationDays, parseGestationWeeks } from '../../clinical/input/numbers';
import { parseMrn } from '../../clinical/input/text';
import { buildBodyWeight, parseBodyWeight } from '../../clinical/input/weight';

export function getPatientValues(patient, unit) {
  const gestation = patient && getGestation(patient);
  return {
    mrn: patient?.mrn ?? '',
    sex: patient?.sex ?? null,
    at: patient?.birthAt ?? null,
    weight: buildBodyWeight(patient?.birthWeightG, unit),
    weeks: String(gestation?.weeks ?? ''),
    days: String(gestation?.days ?? ''),
  };
}

/** Whatever is empty or invalid is left undefined. */
export function parsePatientValues({ mrn, sex, at, weight, weeks, days }) {
  const gestationWeeks = parseGestationWeeks(weeks, days).value;
  return {
    mrn: parseMrn(mrn).value,
    sex,
    birthAt: at,
    birthWeightG: parseBodyWeight(weight).value,
    note: gestationWeeks
      ? buildGestationNote(gestationWeeks, parseGestationDays(days).value ?? 0)
      : undefined,
  };
}
