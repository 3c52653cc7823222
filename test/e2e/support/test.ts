import { test as base, chromium, expect, type BrowserContext } from '@playwright/test';
import { systemChromium } from '@/scripts/chromium';
import { DEV_URL, PROMO_URL, RELEASE_URL } from './addresses';
import { Player } from './player';

const isOwn = (url: string) =>
  url.startsWith('data:') ||
  url === `${PROMO_URL}/promo/redeem` ||
  [DEV_URL, RELEASE_URL].includes(new URL(url).origin);

/** Every test fails on a request to anyone else, and on a console error that it has not declared. */
export const test = base.extend({
  watchdog: [
    async ({ context }, provide) => {
      const strayRequests = [];
      const errors = [];
      const declared = [];
      function watch(watched: BrowserContext) {
        watched.on(
          'request',
          (request) => isOwn(request.url()) || strayRequests.push(request.url()),
        );
        watched.on('console', (message) => {
          if (message.type() === 'error')
            errors.push(`${message.text()} ${message.location().url}`);
        });
        watched.on('weberror', (error) => errors.push(error.error().message));
      }
      watch(context);
      await provide({ watch, strayRequests, expectError: (pattern) => declared.push(pattern) });
      expect(strayRequests).toEqual([]);
      expect(errors.filter((error) => !declared.some((pattern) => pattern.test(error)))).toEqual(
        [],
      );
    },
    { auto: true },
  ],

  player: async ({ page, context }, provide) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await provide(new Player(page));
  },

  /** Opens another device: a browser of its own, with its own storage. */
  otherDevice: async ({ watchdog }, provide) => {
    const browsers = [];
    await provide(async ({ args = [], ...options } = {}) => {
      browsers.push(await chromium.launch(systemChromium(args)));
      const context = await browsers.at(-1).newContext(options);
      watchdog.watch(context);
      return new Player(await context.newPage());
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});

export { expect };
