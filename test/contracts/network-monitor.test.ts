import { expect, it, vi } from 'vitest';

import { createStandInNetwork, PHONE_IP_ADDRESS } from '@/dev/stand-ins/network';
import { createNetworkMonitor } from '@/lib/platform/network-monitor';

import { describeContract } from './describe-contract';
import { createFakeNetInfo } from './fakes/libraries';

describeContract(
  'NetworkMonitor',
  {
    production: (switches) => createNetworkMonitor(createFakeNetInfo(switches)),
    standIn: createStandInNetwork,
  },
  (setUp) => {
    it("reads the phone's address and subnet mask on Wi-Fi", async () => {
      const [network] = setUp();
      expect(await network.getState()).toEqual({
        isConnected: true,
        isWifi: true,
        ipAddress: PHONE_IP_ADDRESS,
        subnetMask: '255.255.255.0',
      });
    });

    it('reads no address while offline', async () => {
      const [network] = setUp({ isWifiOff: true });
      expect(await network.getState()).toEqual({
        isConnected: false,
        isWifi: false,
        ipAddress: null,
        subnetMask: null,
      });
    });

    it('reports each change until unsubscribed', () => {
      const [network, switches] = setUp();
      const onChange = vi.fn();
      const unsubscribe = network.subscribe(onChange);
      // An implementation may also report the initial state.
      onChange.mockClear();

      switches.setState({ isWifiOff: true });
      switches.setState({ isWifiOff: false });
      unsubscribe();
      switches.setState({ isWifiOff: true });

      expect(onChange.mock.calls.flat()).toMatchObject([{ isWifi: false }, { isWifi: true }]);
    });
  },
);
