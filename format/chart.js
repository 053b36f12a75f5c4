import { CHARTED_DAYS } from '../clinical/lms';
import { DAY, HOUR } from '../clinical/time';
import { t } from '../i18n';
import { formatDaysAndHours } from './dates';

const HOURS_PER_DAY = DAY / HOUR;
const SHOW_HOURS_UP_TO_SPAN = 21;

export const formatChartTitle = (chartRef, sex) =>
  t(`chart.title.${sex}`, { reference: t(`reference.${chartRef}.name`) });

// Hermes has no Intl.PluralRules to choose an ordinal's ending.
export const formatOrdinal = (centile) =>
  t(`chart.centile.${[1, 2, 3].includes(centile % 10) ? centile % 10 : 'other'}`, { centile });

export const formatTick = ({ unit, value }) =>
  unit === 'daysAndHours' ? formatDaysAndHours(value * HOUR) : t(`chart.tick.${unit}`, { value });

export function formatWindow({ from, to }) {
  const formatEdge = (day) => {
    if (day === 0) return t('chart.birth');
    if (day === CHARTED_DAYS) return t('chart.twelveMonths');
    const hours = Math.round(day * HOURS_PER_DAY);
    const isInDays = to - from > SHOW_HOURS_UP_TO_SPAN || hours % HOURS_PER_DAY === 0;
    return isInDays
      ? t('chart.tick.days', { value: Math.round(day) })
      : formatDaysAndHours(hours * HOUR);
  };
  return t('chart.window', { from: formatEdge(from), to: formatEdge(to) });
}
