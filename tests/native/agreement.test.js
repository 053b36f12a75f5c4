// The list, the header, the live result and the PDF tell one story about any history.
import { render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { StyleSheet, View } from 'react-native';

import { assessWeights, previewWeight } from '../../clinical/assessment';
import PatientHeader from '../../components/patients/PatientHeader';
import PatientRow from '../../components/patients/PatientRow';
import WeightResult from '../../components/weights/WeightResult';
import { buildSummary } from '../../format/summary';
import { buildSummaryHtml } from '../../format/summaryHtml';
import { getLatestWeight } from '../../store/selectors';
import { COLOURS } from '../journeys/consultant';
import { atAge, babyWith, BANDS, SEEDED, weightsAt } from '../support/examples';

const FLAGS =
  /Down since last weight|Below birth weight|Below expected range|Centile fall|Below 2nd centile|Slow gain|Fast early loss/g;

const histories = fc
  .record({
    sex: fc.constantFrom('male', 'female'),
    birthWeightG: fc.integer({ min: 1000, max: 4800 }),
    note: fc.constantFrom(undefined, '40+1', '36+6', '33+2', '27+0'),
    chartRef: fc.constantFrom('WHO', 'UKWHO'),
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

test('they show the same flags, loss and percentile, and a flagged baby shows no tick', () => {
  const now = atAge(600);
  const flagsSeen = new Set();
  fc.assert(
    fc.property(histories, ({ chartRef, ...record }) => {
      const { patient, weights } = record;
      const saved = { patient, weights: weights.slice(0, -1) };
      render(
        <View>
          <PatientRow patient={patient} latest={getLatestWeight(record, chartRef)} now={now} />
          <PatientHeader
            patient={patient}
            latest={assessWeights(patient, weights, chartRef).at(-1)}
          />
          <WeightResult
            patient={patient}
            assessment={previewWeight(saved, weights.at(-1), chartRef)}
          />
        </View>,
      );
      const [row, header, live] = ['patient-row', 'patient-header', 'weight-result'].map(shownIn);
      screen.unmount();
      const html = buildSummaryHtml(
        buildSummary({ ...record, settings: { chartRef, ...BANDS }, now }),
        '',
      );
      const pdfAlerts = /class="alerts.*?<\/div>/.exec(html)?.[0] ?? '';
      const [, loss, percentile] =
        /Latest weight.*? · ([\d.]+%).*?Percentile<\/dt><dd>(?:.*?percentile )??(Before due date|Over 12 months|(?:&[lg]t;)?\d+\.\d)/s.exec(
          html,
        );

      const flags = pdfAlerts.match(FLAGS) ?? [];
      flags.forEach((flag) => flagsSeen.add(flag));
      for (const { text } of [header, live]) {
        expect(text.match(FLAGS) ?? []).toEqual(flags);
        expect(text).toContain(percentile.replace('&lt;', '<').replace('&gt;', '>'));
      }
      expect(row.text.match(FLAGS) ?? []).toEqual(flags.slice(0, 1));
      expect(Number(/\+(\d) more/.exec(row.text)?.[1] ?? 0)).toBe(Math.max(0, flags.length - 1));
      for (const { text, hasGreen } of [row, header, live]) {
        expect(text).toContain(loss);
        expect(hasGreen && pdfAlerts !== '').toBe(false);
      }
    }),
    { ...SEEDED, numRuns: 200 },
  );
  expect(flagsSeen.size).toBe(7);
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
