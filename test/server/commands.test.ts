import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { isRedeemable, mintCode } from '@/server/codes';
import { readSettings } from '@/server/settings';
import { TEST_SECRET } from '../support/promoServer';

const BASE_ENV = { ...process.env, PROMO_SECRET: TEST_SECRET, HOST: '127.0.0.1', PORT: '0' };

function runScript(args, env = {}) {
  return spawnSync(process.execPath, ['--import', 'tsx', ...args], {
    env: { ...BASE_ENV, ...env },
    encoding: 'utf8',
    timeout: 60_000,
  });
}

test.each([
  ['PROMO_SECRET', ''],
  ['PROMO_SECRET', 'a'.repeat(64)],
  ['PROMO_REVOKED', 'ABC'],
  ['TRUST_PROXY', '1'],
])('the server refuses to start with %s=%j and names the setting', (name, value) => {
  const { status, stderr } = runScript(['server/main.ts'], { [name]: value });
  expect(status).toBe(1);
  expect(stderr).toContain(name);
});

describe('a server that handles requests and then receives SIGTERM', () => {
  const code = mintCode(TEST_SECRET);
  let output = '';
  let port, exitCode;

  beforeAll(async () => {
    const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], { env: BASE_ENV });
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => (output += chunk));
    await once(child.stdout, 'data');
    port = /port (\d+)/.exec(output)[1];
    for (const body of [JSON.stringify({ code }), `{"code":"${code}`]) {
      const headers = { 'content-type': 'application/json' };
      await fetch(`http://127.0.0.1:${port}/promo/redeem`, { method: 'POST', headers, body });
    }
    child.kill('SIGTERM');
    [exitCode] = await once(child, 'close');
  });

  test('exits with status 0', () => {
    expect(exitCode).toBe(0);
  });

  test('logs no address and no code', () => {
    expect(output).toBe(`Promo server listening on port ${port}\nPromo server stopped\n`);
  });
});

test('promo:mint prints one redeemable code a line', () => {
  const codes = runScript(['server/mint.ts', '--count', '3']).stdout.trim().split('\n');
  const results = codes.map((code) => isRedeemable(code, readSettings(BASE_ENV), new Date()));
  expect(results).toEqual([true, true, true]);
});

test.each([
  ['--count', '0'],
  ['--expires', '2099-02-30'],
  ['--expires', '2021-01-01'],
])('promo:mint refuses %s %s and names the option', (option, value) => {
  const { status, stderr } = runScript(['server/mint.ts', option, value]);
  expect(status).toBe(1);
  expect(stderr).toContain(option);
});
