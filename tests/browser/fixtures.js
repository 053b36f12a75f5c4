import { test as base, expect } from '@playwright/test';

import { browserDriver } from './driver';
import { consultantOn, TODAY } from '../journeys/consultant';
import { serveExport } from '../support/serve';

/** Every browser test gets a fresh app, and fails on any leak or console error. */
export const test = base.extend({
  site: [
    async ({ browserName: _browserName }, provide) => {
      const site = await serveExport();
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],

  app: [
    async ({ page, context, site }, provide) => {
      const [secrets, requests, messages, errors] = [new Set(), [], [], []];
      await context.route(
        (url) => !url.href.startsWith(site.url),
        (route) => route.abort(),
      );
      context.on('request', (request) => requests.push(request));
      page.on('websocket', (socket) => errors.push(`opened ${socket.url()}`));
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        messages.push(message.text());
        if (message.type() === 'error') errors.push(message.text());
      });

      const app = consultantOn(await browserDriver(page, secrets));
      await app.setClock(TODAY);
      await page.goto(site.url);
      await provide(app);

      const isOwnFile = (request) =>
        request.url().startsWith('data:') ||
        (request.url().startsWith(site.url) &&
          request.method() === 'GET' &&
          !request.url().includes('?'));
      expect(
        requests.filter((request) => !isOwnFile(request)).map((request) => request.url()),
      ).toEqual([]);
      expect(errors).toEqual([]);
      const kept = await page.evaluate(() =>
        JSON.stringify([
          { ...localStorage },
          { ...sessionStorage },
          document.cookie,
          history.state,
        ]),
      );
      const exposed = [kept, page.url(), await page.title(), ...messages].join('\n');
      for (const mrn of secrets) expect(exposed).not.toContain(mrn);
    },
    { auto: true },
  ],
});

export { expect };
