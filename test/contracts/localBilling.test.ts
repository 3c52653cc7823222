import { createLocalBilling } from '@/dev/localBilling';
import { createSwitches } from '@/dev/switches';
import { mintCode } from '@/server/codes';
import { createPromoServer, TEST_SECRET } from '../support/promoServer';
import { describeBillingContract } from './billingContract';

let server, serverUrl;

beforeAll(async () => {
  server = await createPromoServer();
  serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => server.close());

describeBillingContract(() => {
  const switches = createSwitches();
  return {
    billing: createLocalBilling(switches, serverUrl),
    validCode: mintCode(TEST_SECRET),
    simulateError: (error) => switches.setState({ purchase: error }),
  };
});
