import { formatChartTitle } from './chart';
import { formatAge, formatCalendarDate, formatDateTime } from './dates';
import { formatBandLimits } from './feeds';
import { describeFindings, describeHeadline } from './findings';
import { formatCorrectedAge, formatGestation, formatMrn, formatSex } from './patients';
import { formatGrams, formatPounds, formatTenths, joinParts } from './quantities';
import { describeRegain } from './regain';
import { buildFeedTable, buildWeightTable } from './summaryTables';
import {
  describeChange,
  describePercentile,
  formatRate,
  formatWeightAtAge,
  getPercentileCaptions,
} from './weights';
import { assessHistory, buildHistory, needsAttention } from '../clinical/assessment';
import { CREDITS } from '../clinical/lms';
import { getLowest } from '../clinical/regain';
import { getCalendarDate, WEEK } from '../clinical/time';
import { ounceTenths } from '../clinical/units';
import { t } from '../i18n';

/** Each is a `label` over an optional large `figure` and its `lines`. */
function buildFacts(assessments, now) {
  const latest = assessments.at(-1);
  const lowest = getLowest(assessments);
  const { name, figure, second } = describePercentile(latest);
  const regain = describeRegain(assessments, now);
  const rate = formatRate(latest);
  const ouncesPerWeek = ({ grams, gap }) =>
    formatTenths(ounceTenths(Math.round((grams * WEEK) / gap))).replace('-', '−');
  return [
    {
      label: t('pdf.fact.latest', { age: formatAge(latest.age) }),
      figure: formatGrams(latest.weightG),
      lines: [formatPounds(latest.weightG)],
    },
    name
      ? { label: name, figure, lines: [second] }
      : { label: t('pdf.fact.percentile'), lines: [figure, second] },
    rate && {
      label: t('pdf.fact.change', {
        date: formatCalendarDate(latest.recentChange.from.measuredAt),
      }),
      // A newborn's early loss does not go on for a week.
      lines: [
        latest.isNewborn
          ? rate
          : t('pdf.perWeek', { rate, ounces: ouncesPerWeek(latest.recentChange) }),
      ],
    },
    !lowest.isBirth && {
      label: t('pdf.fact.lowest'),
      lines: [joinParts(formatWeightAtAge(lowest), describeChange(lowest).text)],
    },
    {
      label: t('regain.title'),
      lines: [regain.outlook, regain.detail, regain.warning, regain.target],
    },
  ]
    .filter(Boolean)
    .map(({ lines, ...fact }) => ({ ...fact, text: lines.filter(Boolean).join('\n') }));
}

/** A line for each finding. With none, the headline of the patient's screen. */
function buildHeadline(latest, findings) {
  const { tone, title, lines } = describeHeadline(latest);
  return {
    tone,
    lines: needsAttention(latest) ? findings : [{ tone, label: title, line: lines[0] }],
  };
}

/** All that the preview and the PDF say of a patient, from the same results as the screens. */
export function buildSummary({ patient, weights, feeds, settings, now }) {
  const { chartRef } = settings;
  const history = buildHistory(patient, weights, chartRef);
  const assessments = assessHistory(history);
  const latest = assessments.at(-1);
  const findings = describeFindings(latest);
  const isCorrected = history.correction > 0;
  const sources = [
    ...CREDITS[chartRef],
    ...findings.map(({ source }) => source),
    feeds.length > 0 && t('source.intake'),
  ];

  return {
    title: t('pdf.heading'),
    mrn: formatMrn(patient),
    about: joinParts(
      formatSex(patient),
      t('patient.born', {
        birth: [formatDateTime(patient.birthAt), formatGestation(patient)].join(' ').trim(),
      }),
      `${t('change.birth')} ${formatGrams(patient.birthWeightG)} (${formatPounds(patient.birthWeightG)})`,
      formatCorrectedAge(patient, now),
    ),
    headline: buildHeadline(latest, findings),
    chart: { title: formatChartTitle(chartRef, patient.sex), history },
    facts: buildFacts(assessments, now),
    tables: [
      buildWeightTable(assessments, isCorrected),
      buildFeedTable({ patient, feeds }, settings),
    ],
    footer: [
      [
        t('pdf.key'),
        latest.isCharted && !latest.score && t(`chart.noCurves.${chartRef}`),
        ...getPercentileCaptions(chartRef, isCorrected),
        formatBandLimits(settings),
      ]
        .filter(Boolean)
        .join(' '),
      t('pdf.sources', { sources: [...new Set(sources.filter(Boolean))].join('; ') }),
      `${t('disclaimer')} ${t('pdf.generated', { time: formatDateTime(now) })}`,
    ],
  };
}

/** The date and time, never the MRN. The tag keeps two exports of one minute apart. */
export const buildPdfFileName = (now, tag) =>
  `growth-summary-${getCalendarDate(now)}-${now.slice(11, 16).replace(':', '')}-${tag}.pdf`;
