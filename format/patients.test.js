import { formatSexAndFullAge } from './patients';
import { atAge, babyWith } from '../tests/support/examples';

test.each([
  [49 / 24, 'Female · 2 d 1 h (49 h)'],
  [42, 'Female · 6 wk (42 d 0 h)'],
  // Born on 1 June, she is three months old on 1 September.
  [91.99, 'Female · 13 wk (91 d 23 h)'],
  [92, 'Female · 3 mo (92 d 0 h)'],
])('on day %d the toolbar reads "%s"', (day, text) => {
  expect(formatSexAndFullAge(babyWith(), atAge(day))).toBe(text);
});
