import { listFindingLabels } from '../format/findings';
import { assessLatest, boy, girl } from '../tests/support/examples';

const [ENTRY, BIRTH] = ['Check entry', 'Check birth weight'];

test.each([
  [boy(5100), '', [BIRTH]],
  [girl(340), '3: 3100', [BIRTH]],
  [girl(), '3: 3673', [BIRTH]],
  [girl(), '3: 3672', []],
  [girl(), '3: 3850', [BIRTH]],
  [girl(), '6.999: 3775', [BIRTH]],
  [girl(), '7: 3911', []],
  [girl(), '3: 2800', []],
  [boy(3400), '28: 2000', [ENTRY]],
  // A truly small baby, confirmed by a first-week weight or not.
  [girl(1900), '3: 1800; 90: 4600', []],
  [girl(1900), '7: 1850; 90: 4600', [BIRTH]],
  [girl(1900), '3: 1614; 90: 4600', [BIRTH]],
  // WHO has no percentile before the due date, so UK90 judges these.
  [girl(900, '27+0'), '3: 880', []],
  [girl(3400, '27+0'), '', [BIRTH]],
  [girl(1200, '29+0'), '14: 3250', [ENTRY]],
  [boy(500, '22+3'), '', []],
  [boy(5000, '22+3'), '', [BIRTH]],
])('%j with %s has the checks %j', (baby, weights, checks) => {
  const labels = listFindingLabels(assessLatest(baby, weights));
  expect(labels.filter((label) => label.startsWith('Check'))).toEqual(checks);
});
