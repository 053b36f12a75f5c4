import { listFindingLabels } from '../format/findings';
import { assessLatest, boy, girl } from '../tests/support/examples';

const [DOWN, SLOW] = ['Weight down', 'Slow gain'];

// Each row is a history just inside a rule, then one just outside it.
test.each([
  // Rule 1.
  [DOWN, girl(), '4: 3200; 5: 3135', '4: 3200; 5: 3136'],
  [DOWN, girl(), '4: 3200; 5: 3100', '4: 3200; 4.999: 3100'],
  [DOWN, girl(), '3: 3200; 5: 3100', '2.999: 3200; 5: 3100'],
  [DOWN, girl(), '5: 3200; 5.5: 3100', '5: 3200; 5.499: 3100'],
  [DOWN, girl(), '5: 3400; 6: 3250; 7: 3300', '4.999: 3400; 6: 3250; 7: 3300'],
  // Rule 2.
  [SLOW, girl(), '3: 3200; 5: 3200', '3: 3200; 5: 3201'],
  [SLOW, girl(), '4: 3200; 6: 3200', '4: 3200; 5.999: 3200'],
  [SLOW, girl(), '4: 3399; 6: 3399', '4: 3400; 6: 3400'],
  [DOWN, girl(), '2: 3300; 10: 3260', '2: 3300; 9.999: 3260'],
  [DOWN, girl(), '2: 3300; 10: 3260', '1.999: 3300; 10: 3260'],
  [SLOW, girl(2000, '33+0'), '7: 1900; 9: 1900', '6.999: 1900; 9: 1900'],
  // Rule 3.
  [SLOW, girl(), '3: 3100; 10: 3150', '3: 3100; 9.999: 3150'],
  [SLOW, girl(), '3: 3100; 10: 3150', '2.999: 3100; 10: 3150'],
  [SLOW, girl(), '3: 3300; 14: 3405', '3: 3300; 13.999: 3405'],
  [SLOW, girl(), '14: 3500; 20: 4000; 27.999: 4010', '14: 3500; 20: 4000; 28: 4010'],
  [DOWN, girl(), '14: 3500; 21: 3499', '14: 3500; 21: 3500'],
  [SLOW, girl(), '21: 3410', '20.999: 3410'],
  [SLOW, girl(), '21: 3511', '21: 3512'],
  [SLOW, girl(), '21: 3400', '21: 3399'],
  [SLOW, boy(3400), '14: 3500; 28: 3729', '14: 3500; 28: 3730'],
  [SLOW, girl(), '152: 7000; 183: 7050', '152: 7000; 183.001: 7050'],
  [SLOW, girl(2000, '34+0'), '194: 7000; 225: 7050', '194: 7000; 225.001: 7050'],
  [SLOW, girl(1200, '29+0'), '35: 2200; 42: 2250', '34.999: 2200; 42: 2250'],
  [SLOW, girl(1200, '29+0'), '35: 1300', '34.999: 1300'],
  // Rule 4.
  [SLOW, boy(3400), '183: 8165; 239: 8264', '183: 8165; 238.999: 8264'],
])('%s: %j has it with %s but not with %s', (flag, baby, inside, outside) => {
  expect(listFindingLabels(assessLatest(baby, inside))).toContain(flag);
  expect(listFindingLabels(assessLatest(baby, outside))).not.toContain(flag);
});
