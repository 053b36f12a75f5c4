// Checks against published figures kept beside the project. CI must have them; a clone need not.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getPercentile } from './percentile';
import uk90 from '../data/uk90-lms.json';
import gain from '../data/who-gain.json';
import who from '../data/who-lms.json';
import { assessmentsWith } from '../tests/support/examples';

const FOLDER = join(process.cwd(), '../shared/reference');

function readRows(file) {
  const [names, ...lines] = readFileSync(join(FOLDER, file), 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return lines.map((cells) =>
    Object.fromEntries(
      cells.map((cell, i) => [names[i], names[i] === 'sex' ? cell : Number(cell)]),
    ),
  );
}

const withReference =
  existsSync(FOLDER) || process.env.REQUIRE_REFERENCE ? describe : describe.skip;

withReference('published figures', () => {
  test('the bundled tables hold the published L, M and S', () => {
    const figures = (rows) => rows.map(({ sex, ageDays, L, M, S }) => [sex, ageDays, L, M, S]);
    expect(figures(who.rows)).toEqual(figures(readRows('who-lms.csv')));
    const fromDueDate = ({ ageDays }) => ageDays >= 0;
    expect(figures(uk90.rows.filter(fromDueDate))).toEqual(figures(readRows('uk90-birth-lms.csv')));
    expect(figures(uk90.rows.filter((row) => !fromDueDate(row)))).toEqual(
      figures(readRows('uk90-preterm-lms.csv')),
    );
    expect(gain.rows).toEqual(readRows('who-monthly-gain.csv'));
  });

  test('all 10,980 WHO weights print their column’s percentile', () => {
    const cases = readRows('who-published-percentiles.csv').flatMap(
      ({ sex, ageDays, ...columns }) =>
        Object.entries(columns).map(([column, grams]) => ({
          sex,
          ageDays,
          grams,
          wanted: Number(column.slice(1)).toFixed(1),
        })),
    );
    const isWrong = ({ sex, ageDays, grams, wanted }) =>
      getPercentile('WHO', sex, ageDays, grams).percentile.toFixed(1) !== wanted;
    expect(cases).toHaveLength(10_980);
    expect(cases.filter(isWrong)).toEqual([]);
  });

  test('all 564 RCPCH preterm cases are within 0.015 z', () => {
    const cases = readRows('rcpch-preterm-cases.csv');
    function isClose({ sex, gestationWeeks, gestationDays, ageDays, weightG, z }) {
      const baby = { chartRef: 'UKWHO', sex, note: `${gestationWeeks}+${gestationDays}` };
      return Math.abs(assessmentsWith([[ageDays, weightG]], baby)[1].score.z - z) <= 0.015;
    }
    expect(cases).toHaveLength(564);
    expect(cases.filter((row) => !isClose(row))).toEqual([]);
  });

  test('all 536 RCPCH cases are within 0.01 z', () => {
    const cases = readRows('rcpch-uk-who-cases.csv');
    const isClose = ({ sex, ageDays, weightG, z }) =>
      Math.abs(getPercentile('UKWHO', sex, ageDays, weightG).z - z) <= 0.01;
    expect(cases).toHaveLength(536);
    expect(cases.filter((row) => !isClose(row))).toEqual([]);
  });
});
