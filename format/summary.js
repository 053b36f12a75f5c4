import { assessWeights } from '../clinical/assessment';
import { regainOf } from '../clinical/regain';
import { feedResultsOf } from '../clinical/transfer';
import { t } from '../i18n';
import { chartTitle } from './chart';
import { dateTimeText } from './dates';
import { bandLimitsText, describeFeed } from './feeds';
import { gestationText, mrnText, sexText } from './patients';
import { joinParts, gramsText, poundsText } from './quantities';
import { describeRegain } from './regain';
import { describeWeight, flagTexts, referenceCaption } from './weights';
import { isPreterm } from '../clinical/gestation';
import { CREDITS } from '../clinical/lms';

const MOST_ROWS = 20;

// A row is two lines of the same columns. Notes are left out: they could hold a name.
function weightRow(reading) {
  const { when, age, grams, pounds, change, step, percentile } = describeWeight(reading);
  const loss = reading.isBirth ? joinParts(change.figure, change.label) : change.label;
  return [
    { main: when, sub: age },
    { main: grams, sub: pounds },
    { main: loss, sub: step, tone: change.tone },
    {
      main: percentile.figure + (percentile.caveat ? '*' : ''),
      isBare: true,
      sub: percentile.check,
      tone: percentile.check && 'amber',
    },
  ];
}

function feedRow(feed) {
  const { when, side, weighings, transfer, usual, pair } = describeFeed(feed);
  const total =
    pair && t('pdf.pairTotal', { total: gramsText(feed.pair.total.grams), band: pair.band.label });
  const reweigh = transfer.reweigh && t('transfer.reweighShort');
  const intake = usual && t('pdf.usual', feed.usualIntake);
  return [
    { main: when, sub: joinParts(side, weighings) },
    {
      main: joinParts(transfer.label, transfer.band.label),
      sub: joinParts(intake, total, reweigh),
      tone: transfer.band.tone,
    },
  ];
}

function table(name, entries, toRow, notes) {
  const omitted = entries.length - MOST_ROWS;
  return {
    title: t(`pdf.${name}.title`),
    columns: t(`pdf.${name}.columns`, { returnObjects: true }),
    rows: entries.slice(-MOST_ROWS).map(toRow),
    notes: [omitted > 0 && t('pdf.omitted', { count: omitted }), ...notes].filter(Boolean),
  };
}

/** All that the preview and the PDF say of a patient, from the same results as the screens. */
export function summaryOf({ patient, weights, feeds, settings, now }) {
  const { chartRef } = settings;
  const assessments = assessWeights(patient, weights, chartRef);
  const feedResults = feedResultsOf(patient, feeds, settings);
  const latest = describeWeight(assessments.at(-1));
  const regain = describeRegain(regainOf(assessments));
  const birthWeight = `${gramsText(patient.birthWeightG)} (${poundsText(patient.birthWeightG)})`;
  const facts = {
    sex: joinParts(sexText(patient), gestationText(patient)),
    born: dateTimeText(patient.birthAt),
    birthWeight,
    latest: joinParts(latest.grams, latest.change.label),
    regain: [regain.target, regain.outlook, regain.slope, regain.late].filter(Boolean).join('\n'),
    reference: `${t(`reference.${chartRef}.name`)}: ${CREDITS[chartRef].join('; ')}`,
  };
  return {
    title: t('pdf.heading'),
    mrn: mrnText(patient),
    facts: Object.entries(facts).map(([name, value]) => ({ label: t(`pdf.fact.${name}`), value })),
    flags: flagTexts(assessments, patient),
    chart: { assessments, sex: patient.sex, chartRef, title: chartTitle(chartRef, patient.sex) },
    tables: [
      table('weights', assessments, weightRow, [
        isPreterm(patient) && t('pdf.uncorrected'),
        referenceCaption(chartRef),
      ]),
      table('feeds', feedResults, feedRow, [
        feeds.length === 0 && t('feeds.empty'),
        bandLimitsText(settings),
        feedResults.slice(-MOST_ROWS).some((feed) => feed.usualIntake) && t('pdf.usualSource'),
      ]),
    ],
    footer: [t('disclaimer'), t('pdf.generated', { time: dateTimeText(now) })],
  };
}

/** The date and time, never the MRN. The tag keeps two exports of one minute apart. */
export const pdfFileName = (now, tag) =>
  `growth-summary-${now.slice(0, 10)}-${now.slice(11, 16).replace(':', '')}-${tag}.pdf`;
