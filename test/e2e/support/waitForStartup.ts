import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';

const SOUND_COUNT = readdirSync(path.join(__dirname, '../../../assets/sounds')).length;

/** Call before navigating. Resolves when the sounds have downloaded: the last step of start-up. */
export function waitForStartup(page: Page) {
  let downloadCount = 0;
  return page.waitForEvent('requestfinished', {
    predicate: (request) => request.url().includes('/sounds/') && ++downloadCount === SOUND_COUNT,
    timeout: 60_000,
  });
}
