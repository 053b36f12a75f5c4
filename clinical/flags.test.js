import { needsAttention } from './assessment';
import { expectedGain } from './expectedGain';
import { getFlags as applyRules } from './flags';
import { formatAlert, checkLabels, describeAlerts, flagLabel } from '../format/weights';
import { assessmentsWith } from '../tests/support/examples';

const [DOWN, BELOW_BIRTH, BELOW_RANGE, FALL, SECOND, SLOW, FAST] = [
  'Down since last weight',
  'Below birth weight',
  'Below expected range',
  'Centile fall',
  'Below 2nd centile',
  'Slow gain',
  'Fast early loss',
];
const girl = (birthWeightG = 3400, note = undefined) => ({ birthWeightG, note });
const boy = (birthWeightG, note) => ({ sex: 'male', birthWeightG, note });
const getLatest = (baby, weights) => assessmentsWith(weights, baby).at(-1);
const getFlags = (baby, weights) => getLatest(baby, weights).flags.map(flagLabel);

test.each([
  [girl(), '20h: 3170', [FAST]],
  [girl(), '20h: 3240', []],
  [girl(), '5: 3230', []],
  [girl(), '3: 3200; 5: 3150', [DOWN]],
  [girl(), '4: 3160; 12: 3175', [BELOW_RANGE, SLOW]],
  [girl(), '14: 3500; 21: 3611', [SLOW]],
  [girl(), '14: 3500; 21: 3612', []],
  [girl(), '21: 3410', [SLOW]],
  [girl(), '21: 3600', []],
  [girl(), '56: 5000; 84: 4400', [DOWN, FALL]],
  [boy(3600), '14: 3680; 42: 3850', [FALL, SLOW]],
  [boy(3600), '14: 3680; 42: 4700', []],
  [boy(3900), '42: 4200; 91: 4700', [FALL, SECOND, SLOW]],
  [boy(4300), '14: 4350; 120: 7000', []],
  [boy(2450, '35+2'), '7: 2350; 21: 2440', [BELOW_BIRTH, SLOW]],
  [boy(2450, '35+2'), '7: 2350; 21: 2780', []],
  [girl(1200, '29+0'), '77: 3050; 122: 4450', []],
  [girl(1200, '29+0'), '122: 4450', []],
  [girl(), '21: 3350; 10: 3100', [BELOW_BIRTH]],
  [girl(), '56: 5000; 84: 4400; 84.1: 4410', [DOWN, FALL]],
  [girl(), '4: 3100; 6: 3200; 6.1: 3180', []],
])('%j with %s is flagged %j', (baby, weights, flags) => {
  expect(getFlags(baby, weights)).toEqual(flags);
});

// Each row is a history just inside a rule, then one just outside it.
test.each([
  [DOWN, girl(), '3: 3200; 5: 3189', '3: 3200; 5: 3190'],
  [DOWN, girl(), '3: 3200; 5: 3150', '3: 3200; 4.999: 3150'],
  [DOWN, girl(), '3: 3200; 5: 3150', '2.999: 3200; 5: 3150'],
  [DOWN, girl(), '5: 3200; 5.5: 3150', '5: 3200; 5.499: 3150'],
  [BELOW_BIRTH, girl(), '14: 3399', '14: 3400'],
  [BELOW_BIRTH, girl(), '14: 3399', '13.999: 3399'],
  [BELOW_RANGE, girl(), '3: 3059', '3: 3060'],
  [BELOW_RANGE, girl(), '3: 3000', '2.999: 3000'],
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
  [FALL, boy(4030), '14: 3735', '14: 3755'],
  [FALL, boy(4050), '14: 3410', '14: 3430'],
  [FALL, boy(2200, '34+0'), '42: 3346; 56: 3090', '41.999: 3346; 56: 3090'],
  [SECOND, boy(2800), '14: 2765', '14: 2772'],
  [SECOND, boy(2800), '14: 2500', '13.999: 2500'],
  [SECOND, { ...boy(1500, '34+0'), chartRef: 'UKWHO' }, '42: 2000', '41.999: 2000'],
  [SECOND, boy(3400), '365: 6000', '366: 6000'],
  [SLOW, girl(), '3: 3100; 10: 3150', '3: 3100; 9.999: 3150'],
  [SLOW, girl(), '3: 3100; 10: 3150', '2.999: 3100; 10: 3150'],
  [SLOW, girl(), '21: 3410', '20.999: 3410'],
  [SLOW, girl(), '21: 3511', '21: 3512'],
  [SLOW, boy(3400), '14: 3500; 28: 3729', '14: 3500; 28: 3730'],
  [SLOW, girl(), '152: 7000; 183: 7050', '152: 7000; 183.001: 7050'],
  [SLOW, girl(2000, '34+0'), '194: 7000; 225: 7050', '194: 7000; 225.001: 7050'],
  [SLOW, girl(1200, '29+0'), '35: 2200; 42: 2250', '34.999: 2200; 42: 2250'],
  [SLOW, girl(1200, '29+0'), '35: 1300', '34.999: 1300'],
])('%s: %j has it with %s but not with %s', (flag, baby, inside, outside) => {
  expect(getFlags(baby, inside)).toContain(flag);
  expect(getFlags(baby, outside)).not.toContain(flag);
});

test.each([
  [boy(3600), '14: 3680; 42: 3850', 'Slow gain: +6 g/day over 28 days; WHO median +36'],
  [girl(), '21: 3410', 'Slow gain: +10 g since birth; WHO median +31 g/day from day 14'],
  [
    girl(),
    '3: 3200; 5: 3150',
    'Down since last weight: 50 g under the day 3 weight; this app’s limit is 10 g',
  ],
  [girl(), '14: 3350', 'Below birth weight: 50 g under on day 14; the target is day 14'],
  [girl(), '3: 3000', 'Below expected range: 60 g under this app’s lower limit, 3,060 g'],
  [girl(), '20h: 3170', 'Fast early loss: 6.8% at 20 h; Flaherman 2013'],
  [boy(3346), '14: 3090', 'Centile fall: 50.0 to 9.0, 2.0 centile spaces; NICE NG75 limit 2'],
  [boy(3900), '42: 4200; 91: 4700', 'Below 2nd centile: 0.6; NICE NG75'],
])('%j with %s reads "%s"', (baby, weights, line) => {
  expect(describeAlerts(getLatest(baby, weights), {}).map(formatAlert)).toContain(line);
});

test('an earlier weight keeps the flags that it had', () => {
  const names = assessmentsWith('3: 3200; 5: 3150; 9: 3420').map(({ flags }) =>
    flags.map(flagLabel),
  );
  expect(names).toEqual([[], [], [DOWN], []]);
});

test('expected gain adds up the days covered, at the first rate before the due date', () => {
  expect(expectedGain('male', 0, 61)).toEqual({ p5G: 460 + 713, p50G: 1023 + 1196 });
  expect(expectedGain('female', -14, 0).p5G).toBe(223);
  expect(expectedGain('female', 76, 91).p5G).toBe(184.5);
});

test.each([
  [girl(340), '3: 3100', true],
  [girl(900, '27+0'), '3: 880', false],
  [{ ...girl(300, '27+0'), chartRef: 'UKWHO' }, '', true],
  [girl(), '6.999: 3911', true],
  [girl(), '6.999: 3910', false],
  [girl(), '7: 3911', false],
  [girl(), '3: 2800', false],
])('%j with %s: "Check birth weight" is %s', (baby, weights, isRaised) => {
  expect(checkLabels(getLatest(baby, weights)).includes('Check birth weight')).toBe(isRaised);
});

test.each([
  [girl(), '', 'neutral', false],
  [girl(), '2: 3300', 'green', false],
  [{ hasGaps: true }, '2: 3300', 'neutral', false],
  [girl(), '21: 3600', 'neutral', false],
  [girl(), '21: 3410', 'amber', true],
  [girl(), '2: 3150', 'amber', true],
  [girl(), '3: 3000', 'red', true],
  [girl(), '10: 5600', 'amber', true],
  [girl(5200), '', 'amber', true],
])('%j with %s is %s as a whole', (baby, weights, tone, attention) => {
  const latest = getLatest(baby, weights);
  expect([latest.tone, needsAttention(latest)]).toEqual([tone, attention]);
});

// No whole number of grams lies exactly on a centile line, so these scores are given.
test.each([
  [0, -4 / 3, true],
  [-4 / 3, -2.2, false],
  [4 / 3, 0, true],
])('a fall from z = %d to %d is flagged: %s', (from, to, isFlagged) => {
  const entries = assessmentsWith('60: 5000');
  const history = { entries, sex: 'female', correction: 0, baseline: { z: from } };
  const flags = applyRules({ ...entries[1], score: { z: to, percentile: 50 } }, history);
  expect(flags.map(flagLabel).includes(FALL)).toBe(isFlagged);
});
