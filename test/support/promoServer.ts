import { buildServer } from '@/server/app';
import { readSettings } from '@/server/settings';

export const TEST_SECRET = 'test-secret-0123456789-abcdefghijklmnop';

export const createPromoServer = (env = {}) =>
  buildServer(readSettings({ PROMO_SECRET: TEST_SECRET, ...env }));
