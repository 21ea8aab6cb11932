import { describe, expect, it, vi } from 'vitest';

import { WIFI_SNAPSHOT } from '@/test/contracts/fakes/libraries';

import { createNetworkMonitor, type NetInfoApi } from './network-monitor';

function setUpMonitor(snapshot = WIFI_SNAPSHOT) {
  const netInfo = {
    configure: vi.fn<NetInfoApi['configure']>(),
    refresh: async () => snapshot,
    addEventListener: vi.fn<NetInfoApi['addEventListener']>(),
  };
  return { netInfo, network: createNetworkMonitor(netInfo) };
}

describe('createNetworkMonitor', () => {
  it('turns reachability requests off once, before it adds a listener', async () => {
    const { netInfo, network } = setUpMonitor();
    network.subscribe(vi.fn());
    await network.getState();

    expect(netInfo.configure).toHaveBeenCalledOnce();
    expect(netInfo.configure).toHaveBeenCalledBefore(netInfo.addEventListener);
    expect(netInfo.configure.mock.lastCall![0].reachabilityShouldRun()).toBe(false);
  });

  it('treats 0.0.0.0 as an unknown address', async () => {
    const details = { ipAddress: '0.0.0.0', subnet: '0.0.0.0' };
    const { network } = setUpMonitor({ ...WIFI_SNAPSHOT, details });
    expect(await network.getState()).toMatchObject({ ipAddress: null, subnetMask: null });
  });

  it('reports cellular as connected but off Wi-Fi', async () => {
    const { network } = setUpMonitor({ type: 'cellular', isConnected: true, details: {} });
    expect(await network.getState()).toMatchObject({ isConnected: true, isWifi: false });
  });

  it('does not report an unchanged state twice', () => {
    const { netInfo, network } = setUpMonitor();
    const onChange = vi.fn();
    network.subscribe(onChange);
    const [emitSnapshot] = netInfo.addEventListener.mock.lastCall!;
    emitSnapshot(WIFI_SNAPSHOT);
    emitSnapshot({ ...WIFI_SNAPSHOT });

    expect(onChange).toHaveBeenCalledOnce();
  });
});
