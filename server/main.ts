import { buildServer } from './app';
import { readSettings } from './settings';

async function serve() {
  const settings = readSettings(process.env);
  const server = await buildServer(settings);
  const address = await server.listen({ host: settings.host, port: settings.port });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close(() => console.log('Promo server stopped')));
  }
  console.log(`Promo server listening on port ${new URL(address).port}`);
}

serve().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
