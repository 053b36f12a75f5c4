import * as fc from 'fast-check';

import { buildChartLayout, findNearestMark, getPoints } from './chartLayout';
import { buildHistory } from '../../clinical/assessment';
import { CHART_REFS } from '../../clinical/lms';
import { windows } from '../../tests/support/chartWindows';
import { assessmentsWith, babyWith, SEEDED } from '../../tests/support/examples';

const SIZE = { width: 342, height: 308 };

const getLayout = (pairs, window, chartRef = 'WHO', size = SIZE) =>
  buildChartLayout({
    points: getPoints(assessmentsWith(pairs, { chartRef })),
    history: buildHistory(babyWith(), [], chartRef),
    window,
    size,
  });

test('labels never collide and marks stay inside the plot, on any window and screen', () => {
  const weights = fc.array(fc.tuple(fc.nat(365), fc.integer({ min: 300, max: 20_000 })), {
    maxLength: 5,
  });
  fc.assert(
    fc.property(
      windows,
      fc.constantFrom(...CHART_REFS),
      weights,
      fc.integer({ min: 272, max: 512 }),
      (window, chartRef, pairs, width) => {
        const { area, ageLabels, weightLabels, curveLabels, marks } = getLayout(
          pairs,
          window,
          chartRef,
          { width, height: width * 0.75 },
        );
        const neighbours = (labels) =>
          labels.slice(1).map((label, index) => [labels[index], label]);
        const halfWidth = ({ text }) => (text.length * 7) / 2;
        expect(ageLabels.length).toBeGreaterThan(0);
        for (const [a, b] of neighbours(ageLabels))
          expect(b.x - a.x).toBeGreaterThan(halfWidth(a) + halfWidth(b));
        for (const [a, b] of [...neighbours(curveLabels), ...neighbours(weightLabels)])
          expect(a.y - b.y).toBeGreaterThan(12);
        for (const { y } of [...marks, ...curveLabels])
          expect(y >= area.top - 0.01 && y <= area.bottom + 0.01).toBe(true);
      },
    ),
    SEEDED,
  );
});

test.each(CHART_REFS)(
  'on %s a 200 g dip in week one is deeper than a point is tall',
  (chartRef) => {
    const [birth, dip] = getLayout(
      [
        [3, 3200],
        [180, 7200],
      ],
      { from: 0, to: 7 },
      chartRef,
    ).marks;
    expect(dip.y - birth.y).toBeGreaterThan(14);
  },
);

test('a preterm baby’s chart marks the due date, and draws any window before it', () => {
  const points = getPoints(assessmentsWith([], { note: '34+0', birthWeightG: 2100 }));
  const layout = (window) =>
    buildChartLayout({
      points,
      history: buildHistory(babyWith({ note: '34+0' }), [], 'WHO'),
      window,
      size: SIZE,
    });
  const { dueDate, area, solidCurves } = layout({ from: 0, to: 84 });
  expect(dueDate.x).toBe((area.left + area.right) / 2);
  expect(parseFloat(solidCurves.slice(1))).toBe(dueDate.x);

  for (const from of [0, 10]) {
    const { grid, ...rest } = layout({ from, to: from + 5 });
    expect(rest).toMatchObject({ dueDate: undefined, solidCurves: '' });
    expect(grid).not.toContain('NaN');
  }
});

test('birth weight, 7% and 10% loss are drawn while the window ends within four weeks', () => {
  const { lossLines, marks } = getLayout('2: 3162; 3: 3060', { from: 0, to: 28 });
  expect(lossLines.map(({ line }) => parseFloat(line.split(',')[1]))).toEqual(
    marks.map(({ y }) => expect.closeTo(y)),
  );
  expect(getLayout('', { from: 0, to: 28.1 }).lossLines).toEqual([]);
});

test('on a small chart, each label that is shown stands at the end of its own curve', () => {
  const { curveLabels, dashedCurves, area } = getLayout('', { from: 14, to: 366 }, 'UKWHO', {
    width: 430,
    height: 200,
  });
  const ends = [...dashedCurves.matchAll(new RegExp(`L${area.right},([\\d.]+)`, 'g'))];
  expect(curveLabels.map(({ text }) => text)).toEqual(['0.4th', '9th', '50th', '91st', '99.6th']);
  expect(curveLabels.map(({ y }) => y)).toEqual(ends.map(([, y]) => expect.closeTo(Number(y), 0)));
});

test('a tap finds the nearest point within reach', () => {
  const marks = [
    { x: 10, y: 10 },
    { x: 30, y: 10 },
  ];
  expect(findNearestMark(marks, { x: 24, y: 12 }, 30)).toBe(marks[1]);
  expect(findNearestMark(marks, { x: 90, y: 12 }, 30)).toBeUndefined();
});
