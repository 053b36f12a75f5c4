import { formatChartTitle } from './chart';
import { formatAge, formatDateTime } from './dates';
import { describeSitting, formatBandLimits, formatTransfer, formatWeighings } from './feeds';
import { formatCorrectedAge, formatGestation, formatMrn, formatSex } from './patients';
import { formatGrams, formatPounds, joinParts } from './quantities';
import { describeRegain } from './regain';
import {
  describeAlerts,
  describeChange,
  describePercentile,
  flagLabel,
  formatStep,
  getPercentileCaptions,
} from './weights';
import { assessWeights } from '../clinical/assessment';
import { getAgeCorrection } from '../clinical/gestation';
import { CREDITS } from '../clinical/lms';
import { getLowest } from '../clinical/regain';
import { assessSitting, groupIntoSittings } from '../clinical/sitting';
import { getCalendarDate } from '../clinical/time';
import { t } from '../i18n';

const MAX_ROWS = 20;

/** Whether a record is too long for its PDF. The birth weight takes a row too. */
export const omitsEntries = ({ weights, feeds }) =>
  Math.max(weights.length + 1, feeds.length) > MAX_ROWS;

const lines = (...texts) => texts.filter(Boolean).join('\n');

// A cell is a `main` line over a `sub` line. Notes are left out: they could hold a name.
function weightRow(assessment) {
  const { measuredAt, age, weightG, isBirth, score, flags } = assessment;
  const change = describeChange(assessment);
  const { figure, uncorrected } = describePercentile(assessment);
  const check = score?.needsCheck && t('check.entry');
  const cells = [
    { main: formatDateTime(measuredAt), sub: formatAge(age) },
    { main: formatGrams(weightG), sub: formatPounds(weightG) },
    {
      main: joinParts(isBirth && change.figure, change.label),
      tone: change.tone,
      sub: formatStep(assessment),
    },
    {
      main: joinParts(uncorrected ? `${figure} (${uncorrected})` : figure, check),
      tone: check && 'amber',
      needsHeading: true,
      sub: flags.length > 0 ? flagLabel(flags[0]) : undefined,
      subTone: 'amber',
    },
  ];
  return { cells };
}

function feedRow({ feed, sitting }) {
  const { lead, verdict, total } = describeSitting(sitting);
  const cells = [
    { main: formatDateTime(feed.measuredAt), sub: formatWeighings(feed) },
    { main: joinParts(...formatTransfer(feed.transferG), t(`transfer.${feed.band}`)) },
  ];
  const line = { text: joinParts(lead.text, verdict?.label, total?.text), tone: verdict?.tone };
  return { cells, total: feed === sitting.feeds.at(-1) && line };
}

function table(title, columns, entries, toRow, notes) {
  const omitted = entries.length - MAX_ROWS;
  return {
    title,
    columns,
    rows: entries.slice(-MAX_ROWS).map(toRow),
    notes: [omitted > 0 && t('pdf.omitted', { count: omitted }), ...notes].filter(Boolean),
  };
}

const formatWeightAtAge = (assessment) =>
  joinParts(
    t('range.weightAt', {
      weight: formatGrams(assessment.weightG),
      age: formatAge(assessment.age),
    }),
    describeChange(assessment).label,
  );

function buildFacts(patient, assessments, now) {
  const latest = assessments.at(-1);
  const { chartRef } = latest;
  const percentile = describePercentile(latest);
  const regain = describeRegain(patient, assessments, now);
  const facts = {
    latest: lines(formatWeightAtAge(latest), formatStep(latest)),
    percentile: lines(percentile.label, percentile.second),
    lowest: formatWeightAtAge(getLowest(assessments)),
    regain: lines(regain.outlook, regain.detail, regain.warning, regain.target),
    sex: formatSex(patient),
    born: lines(
      joinParts(formatDateTime(patient.birthAt), formatGestation(patient)),
      formatCorrectedAge(patient, now),
    ),
    birthWeight: `${formatGrams(patient.birthWeightG)} (${formatPounds(patient.birthWeightG)})`,
  };
  return {
    facts: Object.entries(facts).map(([name, value]) => ({ label: t(`pdf.fact.${name}`), value })),
    credits: t('pdf.credits', {
      reference: t(`reference.${chartRef}.name`),
      credits: CREDITS[chartRef].join('; '),
    }),
  };
}

/** All that the preview and the PDF say of a patient, from the same results as the screens. */
export function buildSummary({ patient, weights, feeds, settings, now }) {
  const { chartRef } = settings;
  const assessments = assessWeights(patient, weights, chartRef);
  const assessedFeeds = groupIntoSittings({ patient, feeds })
    .map((group) => assessSitting(group, patient, settings))
    .flatMap((sitting) => sitting.feeds.map((feed) => ({ feed, sitting })));
  const isCorrected = getAgeCorrection(patient) > 0;
  const { facts, credits } = buildFacts(patient, assessments, now);
  const weightColumns = [
    ...t('pdf.weights.columns', { returnObjects: true }),
    t(isCorrected ? 'pdf.weights.corrected' : 'pdf.weights.percentile'),
  ];
  const feedColumns = t('pdf.feeds.columns', { returnObjects: true });
  return {
    title: t('pdf.heading'),
    mrn: formatMrn(patient),
    alerts: describeAlerts(assessments.at(-1), patient),
    facts,
    chart: {
      title: formatChartTitle(chartRef, patient.sex),
      notes: [t('pdf.chartKey'), ...getPercentileCaptions(chartRef, isCorrected)],
      patient,
      assessments,
    },
    tables: [
      table(t('pdf.weights.title'), weightColumns, assessments, weightRow, []),
      table(t('pdf.feeds.title'), feedColumns, assessedFeeds, feedRow, [
        feeds.length === 0 && t('feeds.empty'),
        formatBandLimits(settings),
        feeds.length > 0 && t('pdf.usualSource'),
      ]),
    ],
    footer: [`${t('disclaimer')} ${credits}`, t('pdf.generated', { time: formatDateTime(now) })],
  };
}

/** The date and time, never the MRN. The tag keeps two exports of one minute apart. */
export const buildPdfFileName = (now, tag) =>
  `growth-summary-${getCalendarDate(now)}-${now.slice(11, 16).replace(':', '')}-${tag}.pdf`;
