import { DEV_PROMO_SECRET } from '@/dev/promo';
import { serveFolder } from '@/scripts/serveFolder';
import { buildServer } from '@/server/app';
import { readSettings } from '@/server/settings';
import { PORTS } from './addresses';

export default async function startServers() {
  const promo = await buildServer(readSettings({ PROMO_SECRET: DEV_PROMO_SECRET }));
  await promo.listen({ host: '127.0.0.1', port: PORTS.promo });
  const servers = [
    promo,
    await serveFolder('dev/dist/e2e', PORTS.dev),
    await serveFolder('dist/e2e', PORTS.release),
  ];
  return () => Promise.all(servers.map((server) => server.close()));
}
