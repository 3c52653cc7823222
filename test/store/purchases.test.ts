import { FakeStorage } from '../support/fakeStorage';
import { createSuccessfulBilling, launchApp, relaunchApp } from '../support/launchApp';

const launchWithBilling = (billing) => launchApp(new FakeStorage(), { billing });
const hasPremium = (app) => app.useEntitlement.getState().premium;

test('a purchase persists across a relaunch with no billing service', async () => {
  const app = await launchWithBilling(createSuccessfulBilling());
  await app.buyPremium();
  expect(hasPremium(await relaunchApp(app))).toBe(true);
});

test.each([
  ['buyPremium', { error: 'cancelled' }, 'cancelled'],
  ['buyPremium', { error: 'refused' }, 'refused'],
  ['buyPremium', { error: 'offline' }, 'offline'],
  ['restorePremium', { premium: false }, 'nothingToRestore'],
  ['redeemCode', { error: 'refused' }, 'invalidCode'],
  ['redeemCode', { error: 'offline' }, 'offline'],
])('%s maps %j to "%s" and stores nothing', async (action, result, expectedOutcome) => {
  const getResult = async () => result;
  const app = await launchWithBilling({ buy: getResult, restore: getResult, redeem: getResult });
  expect(await app[action]('CODE')).toBe(expectedOutcome);
  expect(hasPremium(app)).toBe(false);
  expect(app.storage.entries).toEqual({});
});

test('two concurrent calls buy once', async () => {
  const billing = createSuccessfulBilling();
  const app = await launchWithBilling(billing);
  await Promise.all([app.buyPremium(), app.buyPremium()]);
  expect(billing.buy).toHaveBeenCalledTimes(1);
});

test('an offline device does not call the store', async () => {
  const billing = createSuccessfulBilling();
  const app = await launchWithBilling(billing);
  app.isOffline.mockResolvedValue(true);
  expect(await app.buyPremium()).toBe('offline');
  expect(billing.buy).not.toHaveBeenCalled();
});

test('Premium is not announced when it cannot be saved', async () => {
  const app = await launchWithBilling(createSuccessfulBilling());
  app.storage.capacity = 0;
  expect(await app.buyPremium()).toBe('unsaved');
  expect(hasPremium(app)).toBe(false);
});

test('a restore that finds nothing does not remove Premium', async () => {
  const restore = async () => ({ premium: false });
  const app = await launchWithBilling({ ...createSuccessfulBilling(), restore });
  await app.buyPremium();
  await app.restorePremium();
  expect(hasPremium(app)).toBe(true);
});
