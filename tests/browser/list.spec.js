import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from './fixtures';
import { ago, TODAY } from '../journeys/consultant';
import { buildCaseload } from '../support/records';

const CASELOAD = buildCaseload(100, TODAY).map((baby) => ({ ...baby, born: ago(30) }));

test.beforeEach(({ app }) => app.seed(CASELOAD));

test('a search after scrolling keeps every key, and starts from the top', async ({ app, page }) => {
  for (let swipes = 0; swipes < 3; swipes += 1)
    await app.drag({ from: [200, 700], to: [200, 200] });
  await app.tap('patient-search');
  await page.keyboard.type('00', { delay: 150 });
  await expect(app.locate('patient-row', CASELOAD[99].mrn)).toBeInViewport();
  await page.keyboard.type('42', { delay: 150 });
  await app.seeValue('patient-search', '0042');
  await app.see('patient-row', CASELOAD[42].mrn);
});

test('scrolling reaches the last patient', async ({ app, page }) => {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.locate('patient-row', CASELOAD[0].mrn)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50], timeout: 30_000 });
});

test('a double tap on Delete does not also confirm it', async ({ app, page }) => {
  const { mrn } = CASELOAD[99];
  await app.swipe('patient-row', mrn, 'Delete');
  await sleep(100);
  await page.touchscreen.tap(195, 750);
  await sleep(500);
  await app.see(null, `Delete MRN ${mrn}?`);
  await page.touchscreen.tap(195, 750);
  await app.see('toast', 'Patient deleted');
});

test('an open row closes when a search gives it another patient', async ({ app, page }) => {
  const { y } = await app.getBox(app.locate('patient-row', CASELOAD[99].mrn));
  await app.drag({ from: [340, y + 30], to: [100, y + 30] });
  const action = page.getByRole('button', { name: 'Delete', exact: true });
  await expect(action).toBeInViewport();
  await app.type('patient-search', '0042');
  await expect(action).toHaveCount(0);
});

test('a row swiped with a mouse stays open', async ({ app, page }) => {
  const { y } = await app.getBox(app.locate('patient-row').first());
  await page.mouse.move(340, y + 30);
  await page.mouse.down();
  await page.mouse.move(250, y + 30, { steps: 10 });
  await page.mouse.up();
  await sleep(600);
  await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeInViewport();
});
