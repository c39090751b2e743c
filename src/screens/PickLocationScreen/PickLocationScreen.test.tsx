import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  findText,
  getButton,
  getMapProps,
  getRequestBodies,
  holdRequest,
  movePin,
  NAIROBI,
  pressButton,
  registry,
  renderApp,
  returnToForeground,
  services,
  storeSession,
  waitForReplies,
  waitForRequest,
} from '../../../test/support';

const GEOCODE_ROUTE = 'POST /reverse-geocode';
const HOUR_MS = 3600000;
const PARIS = {lat: 48.8566, lng: 2.3522};

async function openPickLocation(locationState = {}) {
  services.location.setState(locationState);
  storeSession();
  renderApp();
  await pressButton('Create address');
}

function getPinPosition() {
  return getMapProps().pin.position;
}

describe('with GPS', () => {
  test('centres on the fix, names the country and enables Next', async () => {
    await openPickLocation();

    expect(await findText('Kenya (KE)')).toBeOnTheScreen();
    expect(getMapProps().camera.center).toEqual(NAIROBI);
    expect(getButton('Next')).toBeEnabled();
  });

  test('an approximate fix gets its circle and a prompt, not a denial', async () => {
    await openPickLocation({accuracyM: 2000});

    expect(await findText(/only accurate to 2.0 km/)).toBeOnTheScreen();
    expect(getMapProps()).toMatchObject({
      camera: {center: NAIROBI},
      userLocation: {accuracyM: 2000},
    });
    expect(screen.queryByText(/Location is off/)).toBeNull();
  });

  test('the pin follows only a more accurate fix', async () => {
    const accuratePosition = {lat: -1.2812, lng: 36.8183};
    await openPickLocation({accuracyM: 40});

    services.location.setState({position: accuratePosition, accuracyM: 5});
    services.location.setState({position: NAIROBI, accuracyM: 30});

    expect(getPinPosition()).toEqual(accuratePosition);
  });

  test('discards a fix that is three hours old', async () => {
    await openPickLocation({timestamp: Date.now() - 3 * HOUR_MS});

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
    expect(getButton('Next')).toBeDisabled();
  });

  test('a late fix does not move a pin that was placed by hand', async () => {
    await openPickLocation(null);
    movePin(PARIS);

    services.location.setState({position: NAIROBI});

    expect(await findText('France (FR)')).toBeOnTheScreen();
    expect(getPinPosition()).toEqual(PARIS);
  });

  test('My location returns the pin to the fix', async () => {
    await openPickLocation();
    movePin(PARIS);

    await pressButton('My location');

    expect(getPinPosition()).toEqual(NAIROBI);
  });

  test('My location does not use a fix that has become stale', async () => {
    await openPickLocation();
    movePin(PARIS);
    await findText('France (FR)');
    services.location.setState(null);
    jest.setSystemTime(Date.now() + HOUR_MS);

    await pressButton('My location');

    expect(getPinPosition()).toEqual(PARIS);
  });

  test('asks for a manual pin after 15 s without a fix', async () => {
    await openPickLocation(null);
    await waitForReplies();

    await advanceTime(15000);

    expect(screen.getByText(/couldn’t get a GPS fix/)).toBeOnTheScreen();
  });
});

describe('with location denied', () => {
  beforeEach(() => openPickLocation('denied'));

  test('a tap on the map is enough to continue', async () => {
    movePin(PARIS);

    expect(await findText('France (FR)')).toBeOnTheScreen();
    expect(screen.getByText(/Location is off/)).toBeOnTheScreen();
    expect(getButton('Next')).toBeEnabled();
  });

  test('locates the user on return from the system settings', async () => {
    await pressButton(/Turn on location/);
    services.location.setState({});

    await returnToForeground();

    expect(await findText('Kenya (KE)')).toBeOnTheScreen();
  });

  test.each([
    [-1.286389, 396.817223, '-1.286389, 36.817223'],
    [0, 37.07, '0.000000, 37.070000'],
    [-0.0000004, 37.07, '0.000000, 37.070000'],
  ])('a pin at %d, %d is shown and sent as %s', async (lat, lng, text) => {
    const [expectedLat, expectedLng] = text.split(',').map(Number);

    movePin({lat, lng});

    expect(await findText('Kenya (KE)')).toBeOnTheScreen();
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(getRequestBodies(GEOCODE_ROUTE)).toEqual([
      {lat: expectedLat, lng: expectedLng},
    ]);
  });

  test('a pin at sea disables Next', async () => {
    movePin({lat: 0, lng: -30});

    expect(await findText(/Move the pin onto land/)).toBeOnTheScreen();
    expect(getButton('Next')).toBeDisabled();
  });

  test('Next is disabled while the country of a moved pin is unknown', async () => {
    movePin(PARIS);
    await findText('France (FR)');
    holdRequest(GEOCODE_ROUTE);

    movePin(NAIROBI);

    expect(screen.getByText('Checking the country…')).toBeOnTheScreen();
    expect(getButton('Next')).toBeDisabled();
  });

  test('a late geocoding reply does not label a newer pin', async () => {
    const releaseRequest = holdRequest(GEOCODE_ROUTE);
    movePin(NAIROBI);
    await waitForRequest(GEOCODE_ROUTE);
    movePin(PARIS);
    await findText('France (FR)');

    await releaseRequest();

    expect(screen.getByText('France (FR)')).toBeOnTheScreen();
  });

  test('resolves the country on Retry after a failure', async () => {
    registry.overrideRoute(GEOCODE_ROUTE, {
      error: 'server_error',
      requestCount: 1,
    });
    movePin(PARIS);

    await pressButton(/Retry/);

    expect(await findText('France (FR)')).toBeOnTheScreen();
  });

  test('warns about an own code within 5 m without blocking', async () => {
    movePin({lat: -1.28642, lng: 36.817223});

    expect(await findText(/already have KE7H3Q within 5 m/)).toBeOnTheScreen();
    await findText('Kenya (KE)');
    expect(getButton('Next')).toBeEnabled();
  });

  test('a pin placed by hand survives a restart', async () => {
    movePin(PARIS);
    await findText('France (FR)');
    services.location.setState({position: NAIROBI});

    renderApp();
    await pressButton('Resume');

    expect(getPinPosition()).toEqual(PARIS);
  });
});
