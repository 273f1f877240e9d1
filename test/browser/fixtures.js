import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../support/testServer.js';

export { expect };

/** Has `goto` and `reload` wait for the app to replace the server's drawing, unless given `waitUntil`. */
function waitingForApp(page) {
  for (const method of ['goto', 'reload']) {
    const load = page[method].bind(page);
    page[method] = async (...args) => {
      const response = await load(...args);
      if (!args.at(-1)?.waitUntil) await expect(page.locator('#first-screen')).toHaveCount(0);
      return response;
    };
  }
  return page;
}

export const test = base.extend({
  /** Options for `startTestServer`; set them with `test.use`. */
  serverOptions: [{}, { option: true }],

  /** Each test has a server and a database of its own. */
  async server({ serverOptions }, provide) {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async page({ page }, provide) {
    await provide(waitingForApp(page));
    expect(await page.pageErrors()).toEqual([]);
  },

  /** `pageFor(client)` opens a browser of its own, signed in as that client's user. */
  async pageFor({ browser, server }, provide) {
    const pages = [];
    await provide(async ({ token, user }, contextOptions) => {
      const session = { version: 1, state: { userId: user?.id ?? null } };
      const localStorage = [
        { name: 'lukluk.token', value: token },
        { name: 'lukluk.session', value: JSON.stringify(session) },
      ];
      const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
      const context = await browser.newContext({ storageState, ...contextOptions });
      const page = await context.newPage();
      pages.push(page);
      return waitingForApp(page);
    });
    for (const page of pages) {
      expect.soft(await page.pageErrors()).toEqual([]);
      await page.context().close();
    }
  },
});

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, nodes: nodes.map(({ html }) => html) }));
  expect(serious).toEqual([]);
}
