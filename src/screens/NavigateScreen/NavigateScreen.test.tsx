import {screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';

import {distanceUnitAtom} from '@/atoms/preferences';

import {
  findText,
  getMapProps,
  holdRequest,
  NAIROBI,
  openDeviceStore,
  pressButton,
  registry,
  renderApp,
  services,
  setLaunchLink,
  waitForReplies,
} from '../../../test/support';

const DIRECTIONS_ROUTE = 'GET /route';
const DESTINATION = {lat: -1.286389, lng: 36.817223};
const ROAD_ROUTE = {distanceM: 1300, durationS: 240, polyline: ''};

async function openNavigate() {
  setLaunchLink('pinstead://a/KE7H3Q');
  renderApp();
  await pressButton('Navigate');
}

describe('a route', () => {
  test('shows progress, then the line, minutes and kilometres', async () => {
    const releaseRequest = holdRequest(DIRECTIONS_ROUTE);
    await openNavigate();
    await findText('Finding a route…');

    await releaseRequest();

    expect(await findText('4 min')).toBeOnTheScreen();
    expect(screen.getByText('1.3 km')).toBeOnTheScreen();
    expect(getMapProps().route.line).toEqual([NAIROBI, DESTINATION]);
  });

  test('reports the distance without a road in the chosen unit', async () => {
    openDeviceStore().set(distanceUnitAtom, 'mi');
    registry.overrideRoute(DIRECTIONS_ROUTE, {
      body: {...ROAD_ROUTE, destinationGapM: 61},
    });
    await openNavigate();

    expect(await findText('0.8 mi')).toBeOnTheScreen();
    expect(screen.getByText(/last 200 ft has no mapped/)).toBeOnTheScreen();
  });

  test('is not requested again for each new fix', async () => {
    await openNavigate();
    await findText('4 min');

    services.location.setState({position: {lat: -1.283, lng: 36.818}});
    await waitForReplies();

    expect(registry.getRequests(DIRECTIONS_ROUTE)).toMatchObject([
      {query: {from: '-1.281195,36.818295', to: '-1.286389,36.817223'}},
    ]);
  });

  test.each([
    ['no_route', {error: 'no_route'}],
    [
      'zero distance',
      {body: {distanceM: 0, durationS: 0, polyline: '', destinationGapM: 2e5}},
    ],
  ])('falls back to the straight line on %s', async (_name, override) => {
    registry.overrideRoute(DIRECTIONS_ROUTE, override);
    await openNavigate();

    expect(await findText(/No route on our map/)).toBeOnTheScreen();
    expect(screen.getByText('0.6 km')).toBeOnTheScreen();
    expect(screen.queryByText(/\d min/)).toBeNull();
  });

  test('loads on Retry after routing was unavailable', async () => {
    registry.overrideRoute(DIRECTIONS_ROUTE, {
      error: 'routing_unavailable',
      requestCount: 1,
    });
    await openNavigate();

    await pressButton(/Directions are unavailable right now Retry/);

    expect(await findText('4 min')).toBeOnTheScreen();
  });
});

describe('the maps hand-off', () => {
  const GEO_LINK = 'geo:0,0?q=-1.286389,36.817223(A%20%26%20B%20%28%232%29)';

  async function openMapsApp(platformName: string) {
    registry.state.accounts[0].addresses[0].label = 'A & B (#2)';
    await openNavigate();
    await waitForReplies();
    const platform = jest.replaceProperty(Platform, 'OS', platformName);
    await pressButton('Open in maps app');
    platform.restore();
  }

  test.each([
    ['android', GEO_LINK],
    [
      'ios',
      'https://maps.apple.com/?ll=-1.286389%2C36.817223&q=A%20%26%20B%20%28%232%29',
    ],
  ])('on %s opens its link although canOpenURL is false', async (os, link) => {
    jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

    await openMapsApp(os);

    expect(jest.mocked(Linking.openURL).mock.calls).toEqual([[link]]);
  });

  test('falls back to an HTTPS link when no maps app opens', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No app'));

    await openMapsApp('android');

    expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
      [GEO_LINK],
      [expect.stringMatching(/^https:.*-1\.286389%2C36\.817223$/)],
    ]);
  });

  test('reports that no link could be opened', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No app'));

    await openMapsApp('android');

    expect(await findText(/No maps app or browser/)).toBeOnTheScreen();
  });

  test('works with the pin alone when location is denied', async () => {
    services.location.setState('denied');

    await openMapsApp('android');

    expect(screen.getByText(/we can’t draw a route/)).toBeOnTheScreen();
    expect(getMapProps().pin.position).toMatchObject(DESTINATION);
    expect(Linking.openURL).toHaveBeenCalledWith(GEO_LINK);
  });
});
