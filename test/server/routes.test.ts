import * as fc from 'fast-check';
import { mintCode } from '@/server/codes';
import { createPromoServer, TEST_SECRET } from '../support/promoServer';

function postRedeem(server, payload, { headers, ...options } = {}) {
  return server.inject({
    method: 'POST',
    url: '/promo/redeem',
    headers: { 'content-type': 'application/json', ...headers },
    payload,
    ...options,
  });
}

test.each([
  [true, mintCode(TEST_SECRET)],
  [false, 'AAAA-BBBB'],
])('responds with valid: %s', async (expectedValid, code) => {
  const response = await postRedeem(await createPromoServer(), { code });
  expect(response.json()).toEqual({ valid: expectedValid });
});

test.each(['', '{', '{}', '[]', 'null', '{"code":1}'])('responds 400 to %j', async (payload) => {
  expect((await postRedeem(await createPromoServer(), payload)).statusCode).toBe(400);
});

test('responds 413 to a body over 1 kB', async () => {
  const response = await postRedeem(await createPromoServer(), { code: 'A'.repeat(1024) });
  expect(response.statusCode).toBe(413);
});

test('no request body causes a 5xx response', async () => {
  const server = await createPromoServer({ PROMO_TRIES_PER_MINUTE: '100000' });
  const payloadArbitrary = fc.oneof(
    fc.json(),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    fc.string({ unit: 'binary', maxLength: 30 }).map((code) => JSON.stringify({ code })),
  );
  await fc.assert(
    fc.asyncProperty(payloadArbitrary, async (payload) => {
      expect([200, 400, 413]).toContain((await postRedeem(server, payload)).statusCode);
    }),
    { numRuns: 500 },
  );
});

describe('the rate limit', () => {
  const getStatus = async (server, options) =>
    (await postRedeem(server, { code: 'A' }, options)).statusCode;

  test('responds 429 from request 31 in a minute', async () => {
    const server = await createPromoServer();
    for (let index = 0; index < 30; index++) expect(await getStatus(server)).toBe(200);
    expect(await getStatus(server)).toBe(429);
  });

  test.each([
    ['ignores X-Forwarded-For by default', {}, 429],
    ['counts each client behind a trusted proxy', { TRUST_PROXY: '127.0.0.1' }, 200],
  ])('%s', async (_description, env, expectedStatus) => {
    const server = await createPromoServer({ PROMO_TRIES_PER_MINUTE: '1', ...env });
    await getStatus(server, { headers: { 'x-forwarded-for': '192.0.2.1' } });
    const status = await getStatus(server, { headers: { 'x-forwarded-for': '192.0.2.2' } });
    expect(status).toBe(expectedStatus);
  });

  test('does not apply to the health route', async () => {
    const server = await createPromoServer({ PROMO_TRIES_PER_MINUTE: '1' });
    await server.inject('/health');
    expect((await server.inject('/health')).json()).toEqual({ ok: true });
  });
});
