import { once } from 'node:events';
import { createServer } from 'node:http';
import { redeemPromoCode } from '@/api/promo';

async function redeemAgainstResponse(statusCode, body) {
  const server = createServer((_request, response) => response.writeHead(statusCode).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const result = await redeemPromoCode(`http://127.0.0.1:${server.address().port}`, 'CODE');
  server.close();
  return result;
}

test('valid: true grants Premium', async () => {
  const result = await redeemAgainstResponse(200, '{"valid":true}');
  expect(result).toMatchObject({ premium: true, source: 'promo' });
});

test('valid: false is a refusal', async () => {
  expect(await redeemAgainstResponse(200, '{"valid":false}')).toEqual({ error: 'refused' });
});

test.each([
  [429, '{"valid":false}'],
  [500, '{"valid":true}'],
  [200, '<html>Sign in to this Wi-Fi network</html>'],
  [200, '{"valid":"true"}'],
])('status %i with body %s counts as no connection', async (statusCode, body) => {
  expect(await redeemAgainstResponse(statusCode, body)).toEqual({ error: 'offline' });
});
