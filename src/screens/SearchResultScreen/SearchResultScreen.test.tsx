import {screen} from '@testing-library/react-native';
import {Share} from 'react-native';

import {distanceUnitAtom} from '@/atoms/preferences';

import {
  advanceTime,
  expireLogins,
  findText,
  getButton,
  getMapProps,
  holdRequest,
  openDeviceStore,
  openLink,
  pressButton,
  pressHardwareBack,
  registry,
  renderApp,
  REQUEST_TIMEOUT_MS,
  services,
  setLaunchLink,
  storeSession,
  waitForRequest,
} from '../../../test/support';

const LOOKUP_ROUTE = 'GET /addresses/:code';
const LABEL = 'Home, blue gate';

function openResult(code = 'KE7H3Q') {
  setLaunchLink(`pinstead://a/${code}`);
  renderApp();
}

describe('a deep link', () => {
  test('opens from a cold start with the map beneath it', async () => {
    setLaunchLink(`${registry.url}/a/ke-7h3q`);
    renderApp();
    await findText(LABEL);

    await pressHardwareBack();

    expect(getButton('Create address')).toBeOnTheScreen();
  });

  test('replaces the result that is open', async () => {
    openResult();
    await findText(LABEL);

    await openLink('pinstead://a/GH9TD41WZ');

    expect(await findText('Makola Market stop')).toBeOnTheScreen();
    expect(screen.queryByText(LABEL)).toBeNull();
  });

  test('with a malformed code sends no request', async () => {
    openResult('US12');

    expect(await findText('This link has no valid code')).toBeOnTheScreen();
    expect(registry.getRequests(LOOKUP_ROUTE)).toEqual([]);
  });
});

describe('a found address', () => {
  test('has no distance without a location', async () => {
    openResult();

    expect(await findText('Home · Kenya')).toBeOnTheScreen();
  });

  test.each([
    ['km', 'Home · Kenya · 0.6 km away'],
    ['mi', 'Home · Kenya · 0.4 mi away'],
  ])('shows its distance in %s', async (unit, expectedText) => {
    openDeviceStore().set(distanceUnitAtom, unit);
    openResult();

    await pressButton('My location');

    expect(await findText(expectedText)).toBeOnTheScreen();
  });

  test('has a placeholder title after its owner deleted their data', async () => {
    registry.state.accounts[0].addresses[0].label = '';
    openResult();

    expect(await findText('Unnamed place')).toBeOnTheScreen();
  });

  test('is shown despite an expired login', async () => {
    storeSession();
    expireLogins();
    openResult();

    expect(await findText(LABEL)).toBeOnTheScreen();
  });

  test('copies the bare code', async () => {
    openResult();

    await pressButton('Copy code');

    expect(await services.clipboard.readText()).toBe('KE7H3Q');
  });

  test('shares the label, code, coordinates and link', async () => {
    openResult();

    await pressButton('Share');

    expect(Share.share).toHaveBeenCalledWith({
      message: [
        LABEL,
        'Pinstead code: KE7H3Q',
        '-1.286389, 36.817223',
        `${registry.url}/a/KE7H3Q`,
      ].join('\n'),
    });
  });
});

describe('a failed lookup', () => {
  test('of an unissued code shows no pin and no Navigate button', async () => {
    openResult('KE0000');

    expect(await findText('No address with this code')).toBeOnTheScreen();
    expect(getMapProps().pin).toBeUndefined();
    expect(screen.queryByRole('button', {name: 'Navigate'})).toBeNull();
  });

  test('times out after 15 s and succeeds on Retry', async () => {
    holdRequest(LOOKUP_ROUTE);
    openResult();
    await waitForRequest(LOOKUP_ROUTE);
    expect(getButton('Searching…')).toBeBusy();

    await advanceTime(REQUEST_TIMEOUT_MS);
    await findText(/That took too long/);
    await pressButton('Retry');

    expect(await findText(LABEL)).toBeOnTheScreen();
  });

  test('shows the rate limit message', async () => {
    registry.overrideRoute(LOOKUP_ROUTE, {error: 'rate_limited'});
    openResult();

    expect(await findText(/Too many attempts/)).toBeOnTheScreen();
  });
});
