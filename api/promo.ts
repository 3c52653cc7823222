import { create } from 'axios';
import * as v from 'valibot';
import type { BillingResult } from './billing';

const client = create({ timeout: 7000 });
const verdictSchema = v.object({ valid: v.boolean() });

/** Only the server's own verdict counts. A 429, a 5xx or a captive portal's page is `offline`. */
export async function redeemPromoCode(serverUrl: string, code: string): Promise<BillingResult> {
  try {
    const response = await client.post<unknown>('/promo/redeem', { code }, { baseURL: serverUrl });
    const { valid } = v.parse(verdictSchema, response.data);
    return valid ? { premium: true, source: 'promo', transactionId: code } : { error: 'refused' };
  } catch {
    return { error: 'offline' };
  }
}
