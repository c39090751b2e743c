import {render} from '@testing-library/react-native';

import {App} from '@/App';
import {createAppStore} from '@/atoms/createStoredAtom';
import {startSessionAtom} from '@/atoms/session';

import {createFakeServices} from './fakeServices';
import {FakeWebSocket} from './FakeWebSocket';
import {startRegistry, type Registry} from '../../dev/registry';
import {createSession, findAccount} from '../../dev/registry/state';

/** Importing this module gives each test a new registry and a new device. */
export let registry: Registry;
export let services: ReturnType<typeof createFakeServices>;

let unmountApp: (() => void) | undefined;

beforeEach(async () => {
  registry = await startRegistry();
  services = createFakeServices(registry.url);
  Object.assign(globalThis, {WebSocket: FakeWebSocket});
});

afterEach(async () => {
  unmountApp?.();
  unmountApp = undefined;
  await registry.stop();
});

/** Writes to the device's storage through the app's atoms. Call it before `renderApp`. */
export function openDeviceStore() {
  return createAppStore(services.storage);
}

/** Stores a login for a user of dev/seed.json. Call it before `renderApp`. */
export function storeSession(email = 'amina@example.com') {
  const account = findAccount(registry.state, email);
  openDeviceStore().set(
    startSessionAtom,
    createSession(registry.state, account),
  );
  return account;
}

/** Starts the app. A second call is a cold start with the same storage. */
export function renderApp() {
  unmountApp?.();
  unmountApp = render(<App services={services} />).unmount;
}
