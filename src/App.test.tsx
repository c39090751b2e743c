import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  DRAFT,
  FakeMapView,
  findText,
  getButton,
  holdRequest,
  openAddressDetail,
  pressButton,
  registry,
  renderApp,
  REQUEST_TIMEOUT_MS,
  services,
  setLaunchLink,
  storeDraft,
  storeSession,
  waitForReplies,
  waitForRequest,
} from '../test/support';

const OFFLINE_BANNER = /You’re offline/;
const PROBE_INTERVAL_MS = 3000;
const YEAR_MS = 365 * 24 * 3600000;

async function startApp() {
  renderApp();
  await findText('Create address');
  await waitForReplies();
}

describe('launch', () => {
  test('hides the splash screen', async () => {
    await startApp();

    expect(services.splashScreen.hide).toHaveBeenCalled();
  });

  test('survives corrupt storage', async () => {
    for (const key of ['session', 'addresses', 'draft', 'lastRegion']) {
      services.storage.setItem(key, '{"version":1,"val');
    }

    await startApp();

    expect(getButton('Create address')).toBeEnabled();
  });
});

describe('connectivity', () => {
  test('there is no banner while the first probe is unanswered', async () => {
    holdRequest('GET /health');

    renderApp();

    expect(await findText('Create address')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  test('the banner and Create follow the network link', async () => {
    await startApp();

    services.connectivity.setConnected(false);
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(getButton('Create address')).toBeDisabled();

    services.connectivity.setConnected(true);
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
    expect(getButton('Create address')).toBeEnabled();
  });

  test('a connected device whose requests time out is offline', async () => {
    holdRequest('GET /health');
    renderApp();
    await waitForRequest('GET /health');

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(await findText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(getButton('Create address')).toBeDisabled();
  });

  test("a proxy's error reply counts as offline", async () => {
    registry.overrideRoute('*', {status: 502, body: 'Bad Gateway'});

    await startApp();

    expect(await findText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  test('a failed lookup is repeated when the registry returns', async () => {
    const removeOverride = registry.overrideRoute('*', {drop: 'request'});
    setLaunchLink('pinstead://a/KE7H3Q');
    renderApp();
    await findText(/We can’t reach Pinstead/);
    await waitForReplies();

    removeOverride();
    await advanceTime(PROBE_INTERVAL_MS);

    expect(await findText('Home, blue gate')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });
});

describe('an offline cold start a year after the last sync', () => {
  beforeEach(async () => {
    storeSession();
    await startApp();
    jest.setSystemTime(Date.now() + YEAR_MS);
    registry.overrideRoute('*', {drop: 'request'});
    services.connectivity.setConnected(false);
  });

  test('lists the saved addresses with Create disabled', async () => {
    renderApp();

    await pressButton('My addresses');

    expect(screen.getByText('Tumaini Pharmacy')).toBeOnTheScreen();
    expect(screen.getByText(/Showing saved addresses/)).toBeOnTheScreen();
    expect(getButton('Create')).toBeDisabled();
  });

  test('opens Address detail without a blank map', async () => {
    await openAddressDetail();

    expect(screen.getByText(/above the bakery/)).toBeOnTheScreen();
    expect(screen.getByText('The map needs a connection')).toBeOnTheScreen();
  });
});

test('Reload recovers from a render error with the draft intact', async () => {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const MapView = jest.fn(() => {
    throw new Error('MapView failed to render');
  });
  services.MapView = MapView;
  storeSession();
  storeDraft();
  renderApp();
  await findText('Something went wrong');
  consoleError.mockRestore();
  MapView.mockImplementation(FakeMapView);

  await pressButton('Reload');

  expect(await findText(DRAFT.label)).toBeOnTheScreen();
});
