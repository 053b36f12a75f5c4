import { needsAttention } from '../clinical/assessment';
import { getRegain } from '../clinical/regain';
import { getWholeDays } from '../clinical/time';
import { t } from '../i18n';
import { formatCalendarDate } from './dates';
import { formatGrams, formatTenths } from './quantities';

function getTone({ kind, isLate }, latest, { hasGaps }) {
  if (isLate || kind === 'passed') return 'amber';
  return kind === 'regained' && !needsAttention(latest) && !hasGaps ? 'green' : 'neutral';
}

function getWarning({ kind, relapse, isLate }) {
  if (relapse) return t('regain.relapse', { grams: formatGrams(relapse.underG), day: relapse.day });
  if (kind === 'passed') return t('regain.weighAgain');
  return isLate ? t('regain.late') : undefined;
}

function getDetail({ slopeTenths, weighingBefore }) {
  if (weighingBefore) {
    const { measuredAt, age, weightG } = weighingBefore;
    const values = {
      date: formatCalendarDate(measuredAt),
      day: getWholeDays(age),
      weight: formatGrams(weightG),
    };
    return t('regain.weighingBefore', values);
  }
  if (slopeTenths === undefined) return undefined;
  return t('regain.slope', { slope: formatTenths(slopeTenths).replace(/\.0$/, '') });
}

export function describeRegain(patient, assessments, now) {
  const regain = getRegain(assessments, now);
  const { kind, at, day } = regain;
  const targetDate = formatCalendarDate(regain.targetAt);
  // Day 14 can span two dates, and a projection within it is the target.
  const isOnTarget = kind === 'onTarget';
  return {
    outlook: t(`regain.${kind}`, {
      date: isOnTarget ? targetDate : at && formatCalendarDate(at),
      day,
    }),
    detail: getDetail(regain),
    warning: getWarning(regain),
    target: isOnTarget ? undefined : t('regain.target', { date: targetDate }),
    tone: getTone(regain, assessments.at(-1), patient),
  };
}
