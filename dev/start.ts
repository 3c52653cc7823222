// `npm run dev`: the promo server and the dev entry, with no settings and no internet needed.
import { spawn } from 'node:child_process';
import { buildServer } from '../server/app';
import { mintCode } from '../server/codes';
import { readSettings } from '../server/settings';
import { DEV_PROMO_PORT, DEV_PROMO_SECRET } from './promo';

async function start() {
  const server = await buildServer(readSettings({ PROMO_SECRET: DEV_PROMO_SECRET }));
  // Every interface, so that a phone on the same network can reach it.
  await server.listen({ host: '0.0.0.0', port: DEV_PROMO_PORT });
  console.log(`Promo server on port ${DEV_PROMO_PORT}. Test code: ${mintCode(DEV_PROMO_SECRET)}`);

  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      __dirname,
      '--port',
      '8081',
      ...process.argv.slice(2),
    ],
    {
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Without a terminal there is no QR code to show, and this stops a DevTools download.
        ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
        ...process.env,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (code) => process.exit(code ?? 0));
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
