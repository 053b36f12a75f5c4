// The list, the header, the live result and the PDF tell one story about any history.
import { render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { assessHistory, buildHistory, previewWeight } from './assessment';
import PatientHeader from '../components/patients/PatientHeader';
import PatientRow from '../components/patients/PatientRow';
import WeightResult from '../components/weights/WeightResult';
import WeightRow from '../components/weights/WeightRow';
import { buildSummary } from '../format/summary';
import { buildSummaryHtml } from '../format/summaryHtml';
import { getLatestWeight } from '../store/selectors';
import { COLOURS } from '../tests/journeys/consultant';
import { atAge, babyWith, BANDS, SEEDED, weightsAt } from '../tests/support/examples';

const FINDINGS =
  /Assess|Weight down|Slow gain|Below birth weight|Below expected range|Percentile fall|Below 2nd percentile|Fast early loss|Monitor|Check entry|Check birth weight|History may be incomplete/g;
const ORDER = FINDINGS.source.split('|');

const histories = fc
  .record({
    sex: fc.constantFrom('male', 'female'),
    birthWeightG: fc.integer({ min: 1000, max: 4800 }),
    note: fc.constantFrom(undefined, '40+1', '36+6', '33+2', '27+0'),
    chartRef: fc.constantFrom('WHO', 'UKWHO'),
    hasGaps: fc.nat(9).map((draw) => draw === 9),
    // Hours since the weight before, and grams gained a day.
    steps: fc.array(
      fc.tuple(
        fc.oneof(fc.integer({ min: 1, max: 96 }), fc.integer({ min: 97, max: 1500 })),
        fc.integer({ min: -15, max: 40 }),
      ),
      {
        minLength: 1,
        maxLength: 8,
      },
    ),
  })
  .map(({ steps, chartRef, ...fields }) => {
    let [day, grams] = [0, fields.birthWeightG * 0.95];
    const pairs = steps.map(([hours, rate]) => [
      (day += hours / 24),
      Math.max(300, Math.round((grams += (rate * hours) / 24))),
    ]);
    return { patient: babyWith(fields), weights: weightsAt(pairs), feeds: [], chartRef };
  });

const getText = (node) => (typeof node === 'string' ? node : node.children.map(getText).join(' '));

function shownIn(id) {
  const view = screen.getByTestId(id);
  const isGreen = ({ props }) => StyleSheet.flatten(props.style)?.color === COLOURS.green;
  return { text: getText(view), hasGreen: view.findAll(isGreen).length > 0 };
}

test('they show the same findings, loss and percentile, and never a tick beside a finding', () => {
  const now = atAge(600);
  const findingsSeen = new Set();
  fc.assert(
    fc.property(histories, ({ chartRef, ...record }) => {
      const { patient, weights } = record;
      const saved = { patient, weights: weights.slice(0, -1) };
      const latest = assessHistory(buildHistory(patient, weights, chartRef)).at(-1);
      render(
        <GestureHandlerRootView>
          <PatientRow patient={patient} latest={getLatestWeight(record, chartRef)} now={now} />
          <PatientHeader patient={patient} latest={latest} />
          <WeightRow assessment={latest} />
          <WeightResult assessment={previewWeight(saved, weights.at(-1), chartRef)} />
        </GestureHandlerRootView>,
      );
      const [listRow, header, weightRow, live] = [
        'patient-row',
        'patient-header',
        'weight-row',
        'weight-result',
      ].map(shownIn);
      screen.unmount();
      const html = buildSummaryHtml(
        buildSummary({ ...record, settings: { chartRef, ...BANDS }, now }),
        '',
      );
      const [pdfHeadline] = /class="headline.*?<\/section>/.exec(html);
      const [loss, , percentile, pdfFindings] = html
        .match(/<td>.*?<\/td>/g)
        .slice(-4)
        .map((cell) => cell.replace(/<.*?>/g, '').replace('&lt;', '<').replace('&gt;', '>'));

      const findings = pdfHeadline.match(FINDINGS) ?? [];
      findings.forEach((finding) => findingsSeen.add(finding));
      expect(findings).toEqual(ORDER.filter((finding) => findings.includes(finding)));
      for (const { text } of [header, live]) expect(text.match(FINDINGS) ?? []).toEqual(findings);
      for (const text of [listRow.text, weightRow.text, pdfFindings]) {
        expect(text.match(FINDINGS)?.[0]).toBe(findings[0]);
        expect(Number(/\+(\d) more/.exec(text)?.[1] ?? 0)).toBe(Math.max(0, findings.length - 1));
      }
      for (const { text } of [header, weightRow, live])
        expect(text).toContain(percentile.replace(/ \(.*/, ''));
      for (const { text, hasGreen } of [listRow, header, weightRow, live]) {
        expect(text).toContain(loss.split(' ')[0]);
        expect(hasGreen && findings.length > 0).toBe(false);
      }
    }),
    { ...SEEDED, numRuns: 300 },
  );
  expect(findingsSeen.size).toBe(ORDER.length);
});

test('the order in which weights were typed changes nothing', () => {
  const shuffled = histories.chain((history) =>
    fc.tuple(
      fc.constant(history),
      fc.shuffledSubarray(history.weights, { minLength: history.weights.length }),
    ),
  );
  fc.assert(
    fc.property(shuffled, ([{ chartRef, ...record }, weights]) => {
      const getHtml = (typed) =>
        buildSummaryHtml(
          buildSummary({
            ...record,
            weights: typed,
            settings: { chartRef, ...BANDS },
            now: atAge(600),
          }),
          '',
        );
      expect(getHtml(weights)).toBe(getHtml(record.weights));
    }),
    SEEDED,
  );
});
