import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyError } from 'fastify';
import { isRedeemable } from './codes';
import type { ServerSettings } from './settings';

const redeemSchema = {
  body: { type: 'object', required: ['code'], properties: { code: { type: 'string' } } },
  response: { 200: { type: 'object', properties: { valid: { type: 'boolean' } } } },
};

export async function buildServer(settings: ServerSettings) {
  // Fastify's logger stays off: its lines carry client addresses.
  const server = fastify({
    bodyLimit: 1024,
    requestTimeout: 10_000,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    ajv: { customOptions: { coerceTypes: false } },
  });
  // The web build calls from another origin, and no request carries credentials.
  await server.register(cors, { methods: ['POST'], maxAge: 86_400 });
  await server.register(rateLimit, { max: settings.triesPerMinute, timeWindow: 60_000 });

  server.setErrorHandler<FastifyError>((error, _request, reply) => {
    const status = error.statusCode ?? 500;
    // The message is left out, since it may quote the request.
    if (status >= 500) console.error(`A request failed: ${error.name} ${error.code ?? ''}`);
    return reply.status(status).send({ error: status >= 500 ? 'Server error' : error.message });
  });
  server.setNotFoundHandler({ preHandler: server.rateLimit() }, (_request, reply) =>
    reply.status(404).send({ error: 'Not found' }),
  );

  server.get('/health', { config: { rateLimit: false } }, () => ({ ok: true }));
  server.post<{ Body: { code: string } }>('/promo/redeem', { schema: redeemSchema }, (request) => ({
    valid: isRedeemable(request.body.code, settings, new Date()),
  }));
  return server;
}
