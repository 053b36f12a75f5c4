import { getExpectedGain } from './expectedGain';
import { getPercentileFall } from './flags';
import { DAY } from './time';
import { listFindingLabels } from '../format/findings';
import { assessLatest, assessmentsWith, boy, girl } from '../tests/support/examples';

const FLAGS = [
  'Weight down',
  'Slow gain',
  'Below birth weight',
  'Below expected range',
  'Percentile fall',
  'Below 2nd percentile',
  'Fast early loss',
];
const [DOWN, SLOW, BELOW_BIRTH, BELOW_RANGE, FALL, SECOND, FAST] = FLAGS;

const listFlags = (baby, weights) =>
  listFindingLabels(assessLatest(baby, weights)).filter((label) => FLAGS.includes(label));

test.each([
  [girl(), '20h: 3170', [FAST]],
  [girl(), '20h: 3240', []],
  [girl(), '4: 3020', []],
  [girl(), '5: 3230', []],
  [girl(), '3: 3200; 5: 3150', [DOWN]],
  [girl(), '3: 3200; 4: 3120; 5: 3140', []],
  [girl(), '3: 3220; 5: 3220; 9: 3220', [SLOW]],
  [girl(), '3: 3220; 5: 3220', [SLOW]],
  [girl(), '2: 3300; 10: 3260', [DOWN]],
  [girl(), '3: 3200; 7: 3380; 9: 3190; 10: 3240', [DOWN, BELOW_RANGE]],
  [girl(), '3: 3300; 10: 3405', []],
  [girl(), '4: 3160; 12: 3175', [SLOW, BELOW_RANGE]],
  [girl(), '14: 3500; 21: 3611', [SLOW]],
  [girl(), '14: 3500; 21: 3612', []],
  [girl(), '21: 3300', [BELOW_BIRTH]],
  [girl(), '21: 3410', [SLOW]],
  [girl(), '21: 3600', []],
  [girl(), '28: 4200; 35: 4500; 42: 4560', []],
  [girl(), '56: 5000; 84: 4400', [DOWN, FALL]],
  [girl(), '151: 6889; 152: 6752', []],
  [girl(), '151: 6889; 152: 6751', [DOWN]],
  [boy(3600), '14: 3680; 42: 3850', [SLOW, FALL]],
  [boy(3600), '14: 3680; 42: 4700', []],
  [boy(3900), '42: 4200; 91: 4700', [SLOW, FALL, SECOND]],
  [boy(4300), '14: 4350; 120: 7000', []],
  [boy(4000), '14: 4050; 56: 5300', []],
  [boy(3950), '152: 6650', [FALL]],
  [boy(3400), '183: 8165; 244: 8165', [SLOW]],
  [boy(3400), '183: 8165; 244: 8265', []],
  [boy(3400), '274: 8900; 295: 8500; 305: 8530', [DOWN]],
  [boy(2450, '35+2'), '7: 2350; 21: 2440', [SLOW, BELOW_BIRTH]],
  [boy(2450, '35+2'), '7: 2350; 21: 2780', []],
  [girl(1200, '29+0'), '77: 3050; 122: 4450', []],
  [girl(1200, '29+0'), '122: 4450', []],
  [girl(), '21: 3350; 10: 3100', [BELOW_BIRTH]],
  [girl(), '56: 5000; 84: 4400; 84.1: 4410', [DOWN, FALL]],
  [girl(), '4: 3100; 6: 3200; 6.1: 3180', []],
])('%j with %s is flagged %j', (baby, weights, flags) => {
  expect(listFlags(baby, weights)).toEqual(flags);
});

// Each row is a history just inside a rule, then one just outside it.
test.each([
  [BELOW_BIRTH, girl(), '14: 3399', '14: 3400'],
  [BELOW_BIRTH, girl(), '14: 3399', '13.999: 3399'],
  [BELOW_RANGE, girl(), '6: 3097', '6: 3098'],
  [BELOW_RANGE, girl(), '6: 3062', '6: 3061'],
  [BELOW_RANGE, girl(), '13.999: 3300', '14: 3300'],
  [FAST, girl(), '20h: 3231', '20h: 3232'],
  [FAST, girl(), '0.999: 3200', '24h: 3200'],
  [FAST, girl(), '20h: 3200', '20h: 3600'],
  // Boys' curves on day 14 are 2,524, 2,798, 3,093, 3,411, 3,753 and 4,119 g. At birth, z is −4⁄3 at
  // 2,736 g and +4⁄3 at 4,040 g.
  [FALL, boy(3346), '14: 3090', '14: 3096'],
  [FALL, boy(3346), '14: 3000', '13.999: 3000'],
  [FALL, boy(2730), '14: 2780', '14: 2800'],
  [FALL, boy(2745), '14: 2520', '14: 2540'],
  [FALL, boy(4030), '14: 3395', '14: 3415'],
  [FALL, boy(4050), '14: 3095', '14: 3110'],
  [FALL, boy(2200, '34+0'), '42: 3346; 56: 3090', '41.999: 3346; 56: 3090'],
  [SECOND, boy(2800), '14: 2765', '14: 2772'],
  [SECOND, boy(2800), '14: 2500', '13.999: 2500'],
  [SECOND, { ...boy(1500, '34+0'), chartRef: 'UKWHO' }, '42: 2000', '41.999: 2000'],
  [SECOND, boy(3400), '365: 6000', '366: 6000'],
])('%s: %j has it with %s but not with %s', (flag, baby, inside, outside) => {
  expect(listFlags(baby, inside)).toContain(flag);
  expect(listFlags(baby, outside)).not.toContain(flag);
});

test('an earlier weight keeps the flags that it had', () => {
  expect(assessmentsWith('3: 3250; 5: 3200; 9: 3420').map(listFindingLabels)).toEqual([
    [],
    [],
    [DOWN],
    [],
  ]);
});

test('expected gain adds up the days covered, at the first rate before the due date', () => {
  expect(getExpectedGain('male', 0, 61)).toEqual({ p5G: 460 + 713, p50G: 1023 + 1196 });
  expect(getExpectedGain('female', -14, 0).p5G).toBe(223);
  expect(getExpectedGain('female', 76, 91).p5G).toBe(184.5);
});

// No whole number of grams lies exactly on a percentile line, so these scores are given.
test.each([
  [0, -4 / 3, false],
  [-4 / 3, -2.2, undefined],
  [4 / 3, 0, false],
  [4 / 3, -2 / 3, true],
])(
  'a fall from z = %d to %d is flagged (true), a note (false) or neither: %s',
  (from, to, isFlagged) => {
    const fall = getPercentileFall(
      { age: 60 * DAY, score: { z: to } },
      { correction: 0, baseline: { score: { z: from } } },
    );
    expect(fall?.isFlagged).toBe(isFlagged);
  },
);
