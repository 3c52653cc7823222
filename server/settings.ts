import { tidyCode } from '../engine/crockford';
import { looksLikeCode, type CodeRules } from './codes';

type Environment = Record<string, string | undefined>;

export interface ServerSettings extends CodeRules {
  host: string;
  port: number;
  trustedProxies: string[];
  triesPerMinute: number;
}

const listOf = (text = '') =>
  text
    .split(/[,\n]/)
    .map((item) => item.trim())
    .filter(Boolean);

export function readSecret({ PROMO_SECRET = '' }: Environment) {
  const secret = PROMO_SECRET.trim();
  if (secret.length < 32 || new Set(secret).size < 10) {
    throw new Error(
      'PROMO_SECRET must be at least 32 varied characters. Make one with: openssl rand -hex 32',
    );
  }
  return secret;
}

function readNumber(env: Environment, name: string, fallback: number) {
  const text = env[name]?.trim();
  if (!text) return fallback;
  if (!/^\d+$/.test(text)) throw new Error(`${name} must be a whole number`);
  return Number(text);
}

export function readSettings(env: Environment): ServerSettings {
  const revoked = listOf(env.PROMO_REVOKED).map(tidyCode);
  const mistyped = revoked.findIndex((code) => !looksLikeCode(code));
  if (mistyped >= 0)
    throw new Error(
      `PROMO_REVOKED: item ${mistyped + 1} is not a code. Separate codes with commas.`,
    );

  const trustedProxies = listOf(env.TRUST_PROXY);
  if (trustedProxies.some((proxy) => !/[.:]/.test(proxy))) {
    throw new Error('TRUST_PROXY must list the addresses or CIDR ranges of your proxies');
  }
  return {
    secret: readSecret(env),
    revoked: new Set(revoked),
    host: env.HOST || '127.0.0.1',
    port: readNumber(env, 'PORT', 8787),
    trustedProxies,
    triesPerMinute: readNumber(env, 'PROMO_TRIES_PER_MINUTE', 30),
  };
}
