import { needsAttention } from '../clinical/assessment';
import { regainOf } from '../clinical/regain';
import { dayOf } from '../clinical/time';
import { t } from '../i18n';
import { dateText } from './dates';
import { gramsText, oneDecimal } from './quantities';

function toneOf({ kind, isLate }, latest, { hasGaps }) {
  if (isLate || kind === 'passed') return 'amber';
  return kind === 'regained' && !needsAttention(latest) && !hasGaps ? 'green' : 'neutral';
}

function warningOf({ kind, relapse, isLate }) {
  if (relapse) return t('regain.relapse', { grams: gramsText(relapse.underG), day: relapse.day });
  if (kind === 'passed') return t('regain.weighAgain');
  return isLate ? t('regain.late') : undefined;
}

function detailOf({ slopeTenths, weighingBefore }) {
  if (weighingBefore) {
    const { measuredAt, age, weightG } = weighingBefore;
    const values = { date: dateText(measuredAt), day: dayOf(age), weight: gramsText(weightG) };
    return t('regain.weighingBefore', values);
  }
  if (slopeTenths === undefined) return undefined;
  return t('regain.slope', { slope: oneDecimal(slopeTenths).replace(/\.0$/, '') });
}

export function describeRegain(patient, assessments, now) {
  const regain = regainOf(assessments, now);
  const { kind, at, day } = regain;
  const targetDate = dateText(regain.targetAt);
  // Day 14 can span two dates, and a projection within it is the target.
  const isOnTarget = kind === 'onTarget';
  return {
    outlook: t(`regain.${kind}`, { date: isOnTarget ? targetDate : at && dateText(at), day }),
    detail: detailOf(regain),
    warning: warningOf(regain),
    target: isOnTarget ? undefined : t('regain.target', { date: targetDate }),
    tone: toneOf(regain, assessments.at(-1), patient),
  };
}
