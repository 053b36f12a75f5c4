import { formatCalendarDate } from './dates';
import { formatTrend } from './findings';
import { formatGrams, formatTenths } from './quantities';
import { needsAttention } from '../clinical/assessment';
import { getRegain } from '../clinical/regain';
import { getWholeDays } from '../clinical/time';
import { t } from '../i18n';

function getTone({ kind, isLate }, latest) {
  if (isLate || kind === 'passed') return 'amber';
  return kind === 'regained' && !needsAttention(latest) ? 'green' : 'neutral';
}

function formatWarning({ kind, relapse, isLate }) {
  if (relapse) return formatTrend(relapse);
  if (kind === 'passed') return t('regain.weighAgain');
  return isLate ? t('regain.late') : undefined;
}

function formatDetail({ slopeTenths, weighingBefore }) {
  if (weighingBefore) {
    const { measuredAt, age, weightG } = weighingBefore;
    return t('regain.weighingBefore', {
      date: formatCalendarDate(measuredAt),
      day: getWholeDays(age),
      weight: formatGrams(weightG),
    });
  }
  if (slopeTenths === undefined) return undefined;
  return t('regain.slope', { slope: formatTenths(slopeTenths).replace(/\.0$/, '') });
}

export function describeRegain(assessments, now) {
  const regain = getRegain(assessments, now);
  const { kind, at, day } = regain;
  return {
    outlook: t(`regain.${kind}`, { date: at && formatCalendarDate(at), day }),
    detail: formatDetail(regain),
    warning: formatWarning(regain),
    target: t('regain.target', { date: formatCalendarDate(regain.targetAt) }),
    tone: getTone(regain, assessments.at(-1)),
  };
}
