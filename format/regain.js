import { t } from '../i18n';
import { dateText } from './dates';
import { oneDecimal } from './quantities';

const TONES = { regained: 'green', projected: 'neutral', beyondChart: 'amber', unknown: 'neutral' };

export function describeRegain({ kind, at, day, targetAt, slopeTenths, isLate }) {
  const slope = slopeTenths === undefined ? undefined : oneDecimal(slopeTenths).replace(/\.0$/, '');
  return {
    target: t('regain.target', { date: dateText(targetAt) }),
    outlook: t(`regain.${kind}`, { date: at && dateText(at), day }),
    slope: slope && t('regain.slope', { slope }),
    late: isLate ? t('regain.late') : undefined,
    tone: isLate ? 'amber' : TONES[kind],
  };
}
