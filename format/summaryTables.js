// The PDF's two tables. A row is a list of cells, and a cell a list of { text, tone } parts.
// Notes are left out: they could hold a name.

import { formatAge, formatClockTime, formatDateTime } from './dates';
import { describeSitting, formatTransfer, formatWeighings } from './feeds';
import { describeStatus, formatWithRest } from './findings';
import { formatGrams, formatPounds, joinParts } from './quantities';
import { describeChange, describePercentile, formatRate } from './weights';
import { needsAttention } from '../clinical/assessment';
import { MAX_PDF_ROWS } from '../clinical/records';
import { assessSitting, groupIntoSittings } from '../clinical/sitting';
import { isWeighed } from '../clinical/transfer';
import { t } from '../i18n';

const cell = (text, tone) => (text ? [{ text, tone }] : []);

/** As on a row, except that a loss's figure has a column of its own. */
function buildFindingsCell(weight) {
  const { badge, change, checks } = describeStatus(weight);
  const { word, tone } = describeChange(weight);
  if (!needsAttention(weight)) return cell(word);
  const isLossFirst = weight.findings[0].name === 'loss';
  return [
    ...cell(
      isLossFirst ? formatWithRest(t(`pdf.loss.${tone}`, { word }), weight) : badge.label,
      badge.tone,
    ),
    ...cell(change?.word, tone),
    ...cell(checks.length > 1 ? t('pdf.bothChecks') : checks[0], 'amber'),
  ];
}

function buildWeightRow(weight) {
  const { measuredAt, age, weightG, isBirth } = weight;
  const change = describeChange(weight);
  const { figure, uncorrected } = describePercentile(weight);
  return [
    cell(formatDateTime(measuredAt)),
    cell(isBirth ? t('chart.birth') : formatAge(age)),
    cell(formatGrams(weightG)),
    cell(formatPounds(weightG)),
    cell(isBirth ? change.figure : change.text),
    cell(formatRate(weight)),
    cell(uncorrected ? `${figure} (${uncorrected})` : figure),
    buildFindingsCell(weight),
  ];
}

/** A sitting's totals and verdict run down its rows, and share the first if there are too few. */
function buildSittingRows(sitting, feeds) {
  const { lead, verdict, total } = describeSitting(sitting);
  const parts = [...cell(lead.text), ...cell(verdict?.label, verdict?.tone), ...cell(total?.text)];
  const shared = Math.max(0, parts.length - feeds.length);
  return feeds.map((feed, index) => [
    cell((index === 0 ? formatDateTime : formatClockTime)(feed.measuredAt)),
    cell(t(`side.${feed.side ?? 'none'}`)),
    cell(formatWeighings(feed)),
    cell(joinParts(...formatTransfer(feed.transferG).slice(isWeighed(feed) ? 0 : 1))),
    [
      ...cell(t(`transfer.${feed.band}`)),
      ...cell(feed.needsReweigh && t('transfer.reweighShort'), 'amber'),
    ],
    parts.slice(index === 0 ? 0 : index + shared, index + shared + 1),
  ]);
}

const buildTable = (name, count, rows, note) => ({
  title: t(`pdf.${name}.title`),
  columns: t(`pdf.${name}.columns`, { returnObjects: true }),
  rows,
  note: joinParts(count > MAX_PDF_ROWS && t('pdf.omitted', { count: count - MAX_PDF_ROWS }), note),
});

export const buildWeightTable = (assessments, isCorrected) =>
  buildTable(
    'weights',
    assessments.length,
    assessments.slice(-MAX_PDF_ROWS).map(buildWeightRow),
    isCorrected && t('pdf.corrected'),
  );

export function buildFeedTable(record, bands) {
  const rows = [];
  for (const feeds of groupIntoSittings(record).reverse()) {
    if (rows.length === MAX_PDF_ROWS) break;
    const sitting = assessSitting(feeds, record.patient, bands);
    rows.unshift(...buildSittingRows(sitting, sitting.feeds.slice(rows.length - MAX_PDF_ROWS)));
  }
  return buildTable('feeds', record.feeds.length, rows, rows.length === 0 && t('feeds.empty'));
}
