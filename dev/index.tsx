/** The development entry: runs the app in a browser, on stand-ins for the phone's hardware. */

import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from '@/app';
import { persistSwitches } from '@/dev/browser/persist-switches';
import { openRelayTransport } from '@/dev/browser/relay-transport';
import { createWorkerTickSource } from '@/dev/browser/worker-tick-source';
import { createStandInHead } from '@/dev/head/stand-in-head';
import { DevPage } from '@/dev/page/dev-page';
import { SUPPORT_PATH } from '@/dev/protocol';
import { createStandInServices } from '@/dev/stand-ins/services';
import { createSwitchesStore } from '@/dev/stand-ins/switches-store';
import { clipboard } from '@/lib/platform/clipboard';
import type { Services } from '@/lib/services';

const switchesStore = createSwitchesStore(window.initialSwitches);
persistSwitches(switchesStore);
// iOS backgrounds an app before ending it, which is when the app writes its pending edits.
addEventListener('pagehide', () => switchesStore.setState({ isInBackground: true }));
addEventListener('pageshow', ({ persisted }) => {
  if (persisted) switchesStore.setState({ isInBackground: false });
});
const head = createStandInHead(switchesStore, createWorkerTickSource());
window.standIns = { switchesStore, head };

const services: Services = {
  ...createStandInServices(switchesStore, {
    head,
    openTransport: openRelayTransport,
    openInBrowser: (url) => {
      window.open(url, '_blank', 'noopener');
      return Promise.resolve();
    },
  }),
  tickSource: createWorkerTickSource(),
  storage: AsyncStorage,
  clipboard,
  supportUrl: location.origin + SUPPORT_PATH,
};

registerRootComponent(() => (
  <DevPage standIns={window.standIns}>
    <App services={services} />
  </DevPage>
));
