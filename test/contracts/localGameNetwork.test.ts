import { createLocalGameNetwork } from '@/dev/localGameNetwork';
import { createSwitches } from '@/dev/switches';
import { describeGameNetworkContract, describeMatchContract } from './gameNetworkContract';

function createHarness() {
  const switches = createSwitches();
  return {
    network: createLocalGameNetwork(switches, async () => false),
    switchPlayer: () => switches.setState({ player: 'Test player B' }),
    simulateOffline: () => switches.setState({ connection: 'offline' }),
    simulateDeclinedSignIn: () => switches.setState({ session: 'declines' }),
  };
}

describe('leaderboards', () => describeGameNetworkContract(createHarness));
describe('matches', () => describeMatchContract(createHarness));
