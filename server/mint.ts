import { parseArgs } from 'node:util';
import { mintCode } from './codes';
import { readSecret } from './settings';

function readExpiry(text: string) {
  const endOfDay = new Date(`${text}T23:59:59Z`);
  if (endOfDay.toJSON()?.slice(0, 10) !== text)
    throw new Error('--expires must be a date such as 2030-12-31');
  if (endOfDay < new Date()) throw new Error('--expires is in the past');
  return endOfDay;
}

try {
  const { count, expires } = parseArgs({
    options: { count: { type: 'string', default: '1' }, expires: { type: 'string' } },
  }).values;
  if (!/^[1-9]\d{0,4}$/.test(count))
    throw new Error('--count must be a whole number from 1 to 99999');
  const secret = readSecret(process.env);
  const expiry = expires === undefined ? undefined : readExpiry(expires);
  const codes = new Set<string>();
  while (codes.size < Number(count)) codes.add(mintCode(secret, expiry));
  console.log([...codes].join('\n'));
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
