import type { Billing, BillingError } from '@/api/billing';

export interface BillingHarness {
  /** An adapter for a store account that has bought nothing. */
  billing: Billing;
  validCode: string;
  /** Makes later calls fail with `error`. */
  simulateError(error: BillingError): void;
}

/** Defines the tests that every `Billing` adapter must pass. */
export function describeBillingContract(createHarness: () => BillingHarness) {
  let harness: BillingHarness;
  beforeEach(() => {
    harness = createHarness();
  });

  const createExpectedResult = (source) => ({
    premium: true,
    source,
    transactionId: expect.stringMatching(/./),
  });

  test('getPrice returns a formatted price', async () => {
    expect(await harness.billing.getPrice()).toMatch(/\d/);
  });

  test('getPrice returns null when offline', async () => {
    harness.simulateError('offline');
    expect(await harness.billing.getPrice()).toBeNull();
  });

  test('buy grants Premium', async () => {
    expect(await harness.billing.buy()).toEqual(createExpectedResult('purchase'));
  });

  test.each(['cancelled', 'refused', 'offline'])('buy resolves with error "%s"', async (error) => {
    harness.simulateError(error);
    expect(await harness.billing.buy()).toEqual({ error });
  });

  test('restore finds nothing before a purchase', async () => {
    expect(await harness.billing.restore()).toMatchObject({ premium: false });
  });

  test('restore finds an earlier purchase', async () => {
    await harness.billing.buy();
    expect(await harness.billing.restore()).toEqual(createExpectedResult('restore'));
  });

  test('redeem grants Premium for a valid code', async () => {
    expect(await harness.billing.redeem(harness.validCode)).toEqual(createExpectedResult('promo'));
  });

  test('redeem refuses an invalid code', async () => {
    expect(await harness.billing.redeem('INVALID')).toEqual({ error: 'refused' });
  });

  test.each(['restore', 'redeem'])('%s resolves with error "offline"', async (method) => {
    harness.simulateError('offline');
    expect(await harness.billing[method](harness.validCode)).toEqual({ error: 'offline' });
  });
}
