import { expect } from '@playwright/test';

import { COLOURS } from '../journeys/consultant';
import { encryptStore, storeInBrowser } from '../support/encryption';
import { buildRecords } from '../support/records';
import { moveFingers } from '../support/touch';

// Gesture handler starts measuring a pinch once the fingers have spread by this much.
const PINCH_SLOP = 46;

const hex = (rgb) =>
  `#${rgb
    .match(/\d+/g)
    .slice(0, 3)
    .map((part) => Number(part).toString(16).padStart(2, '0'))
    .join('')
    .toUpperCase()}`;

/** Drives the web build by touch. `secrets` collects each MRN typed. */
export async function browserDriver(page, secrets) {
  const cdp = await page.context().newCDPSession(page);
  const inUse = page.locator(':visible:not([inert] *)');
  const all = (id) => page.getByTestId(id).and(inUse);
  const one = (id, text) => (text ? all(id).filter({ hasText: text }) : all(id));
  const drag = (...fingers) => moveFingers(cdp, fingers, () => page.waitForTimeout(16));
  const getBox = async (locator) => {
    await locator.scrollIntoViewIfNeeded();
    return locator.boundingBox();
  };
  const setClock = async (wallClock) =>
    page.clock.setSystemTime(await page.evaluate((text) => Date.parse(text), wallClock));

  const backupNames = () =>
    page.evaluate(async () => {
      const getResult = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await getResult(indexedDB.open('keyval-store'));
      return getResult(database.transaction('keyval').objectStore('keyval').getAllKeys());
    });

  async function restart() {
    await page.reload();
    await page.getByRole('heading').first().waitFor();
  }

  async function press(id, keys) {
    await one(id).press('End');
    for (const key of keys)
      await (key === 'Backspace' ? page.keyboard.press(key) : page.keyboard.type(key));
  }

  return {
    page,
    expect,
    press,
    drag,
    getBox,
    locate: one,
    setClock,
    eventually: (check) => expect(check).toPass({ timeout: 10_000, intervals: [30, 100, 250] }),

    texts: (id) =>
      (id ? all(id) : page.locator('body')).evaluateAll((nodes) =>
        nodes.map((node) => `${node.innerText ?? ''}`.replace(/[\ue000-\uf8ff]/g, '')),
      ),
    getValue: (id) => one(id).inputValue(),
    isChecked: (id) => one(id).isChecked(),
    isDisabled: (id) => one(id).isDisabled(),
    getColour: async (id, text) =>
      hex(
        await all(id)
          .getByText(text, { exact: true })
          .evaluate((node) => getComputedStyle(node).color),
      ),
    hasGreen: async (id) => {
      const inks = await all(id)
        .first()
        .locator('*')
        .evaluateAll((nodes) => nodes.map((node) => getComputedStyle(node).color));
      return inks.map(hex).includes(COLOURS.green);
    },
    storedKeys: async () => [
      ...(await page.evaluate(() => Object.keys(localStorage))),
      ...(await backupNames()),
    ],
    async dropDatabase() {
      // Backups are written just after a save.
      await page.waitForTimeout(500);
      await page.evaluate(() => {
        for (const name of Object.keys(localStorage))
          if (name.startsWith('growth.')) localStorage.removeItem(name);
      });
    },

    tap: (id, text) => one(id, text).tap(),
    // Both clicks in one task, before the first can disable the button.
    doubleTap: (id) => one(id).evaluate((node) => [node.click(), node.click()]),
    isFocused: (id) => one(id).evaluate((node) => node === document.activeElement),
    async type(id, text) {
      if (id === 'mrn' && text.includes('-')) secrets.add(text.trim());
      const { length } = await one(id).inputValue();
      await press(id, [...Array(length).fill('Backspace'), ...text]);
    },
    leave: (id) => one(id).blur(),
    setTime: (id, wallClock) => one(id).fill(wallClock),
    async swipe(id, text, action) {
      const { x, y, width, height } = await getBox(one(id, text));
      await drag({ from: [x + width - 20, y + height / 2], to: [x + 60, y + height / 2] });
      await page.getByRole('button', { name: action, exact: true }).tap();
    },
    async tapPoint(index) {
      const { x, y, width, height } = await getBox(all('chart-point').nth(index));
      await page.touchscreen.tap(x + width / 2 + 8, y + height / 2 - 8);
    },
    async pinch({ at, scale }) {
      const { x, y, width, height } = await getBox(one('chart'));
      const [centreX, centreY] = [x + width * at, y + height / 2];
      const [start, end] =
        scale > 1 ? [40, (40 + PINCH_SLOP) * scale] : [200, (200 - PINCH_SLOP) * scale];
      await drag(
        ...[-0.5, 0.5].map((side) => ({
          from: [centreX, centreY + side * start],
          to: [centreX, centreY + side * end],
        })),
      );
      await page.waitForTimeout(100);
    },

    /** Taps Share, or another export button, and returns the HTML that was sent to print. */
    async share(id = 'pdf-share') {
      const frame = page.getByTestId('pdf-frame');
      await expect(frame.contentFrame().locator('footer')).toBeAttached();
      await frame.evaluate((node) => {
        window.printed = null;
        node.contentWindow.print = () => (window.printed = node.srcdoc);
      });
      await one(id).tap();
      return (await page.waitForFunction(() => window.printed)).jsonValue();
    },
    setDiskFull: (isFull) =>
      page.evaluate((full) => {
        window.realSetItem ??= Storage.prototype.setItem;
        const refuse = () => {
          throw new DOMException('full', 'QuotaExceededError');
        };
        Storage.prototype.setItem = full ? refuse : window.realSetItem;
      }, isFull),
    restart,
    async seed(babies, settings) {
      babies.forEach(({ mrn }) => secrets.add(mrn));
      await storeInBrowser(page, encryptStore({ ...buildRecords(babies), settings }));
      await restart();
    },
  };
}
