import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {
  findText,
  getButton,
  getMapProps,
  NAIROBI,
  pressButton,
  readDraft,
  renderApp,
  services,
  storeDraft,
  storeSession,
  waitForReplies,
} from '../../../test/support';

async function openHome() {
  renderApp();
  await findText('Create address');
  await waitForReplies();
}

describe('the map', () => {
  test('does not prompt for location at first launch', async () => {
    const watchPosition = jest.spyOn(services.location, 'watchPosition');

    await openHome();

    expect(watchPosition).not.toHaveBeenCalled();
  });

  test('reopens at its last region', async () => {
    const region = {center: NAIROBI, zoom: 12};
    await openHome();
    act(() => getMapProps().onRegionChange(region));

    await openHome();

    expect(getMapProps().camera).toEqual(region);
  });

  test('centres on an approximate location and states its accuracy', async () => {
    services.location.setState({accuracyM: 2000});
    await openHome();

    await pressButton('My location');

    expect(getMapProps().camera.center).toEqual(NAIROBI);
    expect(screen.getByText(/approximate, within 2.0 km/)).toBeOnTheScreen();
  });

  test('offers the system settings when location is denied', async () => {
    services.location.setState('denied');
    await openHome();

    await pressButton('My location');
    await pressButton(/Turn on location/);

    expect(services.location.openSettings).toHaveBeenCalled();
  });

  test('loads again on Retry after its style failed', async () => {
    await openHome();
    act(() => getMapProps().onLoadError());
    expect(screen.queryByTestId('map')).toBeNull();

    await pressButton(/The map didn’t load/);

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  test("marks only the owner's active addresses", async () => {
    storeSession().addresses[1].status = 'pending';

    await openHome();

    expect(getMapProps().markers.map(({id}) => id)).toEqual([
      'KE7H3Q',
      'KE3C8RN5K2A',
    ]);
  });

  test('opens Address detail from a marker', async () => {
    storeSession();
    await openHome();

    act(() => getMapProps().onMarkerPress('KE7H3Q'));

    expect(await findText('Second floor, above the bakery')).toBeOnTheScreen();
  });
});

describe('a saved draft', () => {
  beforeEach(() => {
    storeSession();
  });

  test('is discarded only after confirmation', async () => {
    storeDraft();
    await openHome();
    await pressButton('Discard draft');
    expect(readDraft()).not.toBeNull();

    const dialog = within(screen.getByLabelText('Discard this draft?'));
    fireEvent.press(dialog.getByRole('button', {name: 'Discard draft'}));

    expect(readDraft()).toBeNull();
    expect(screen.queryByText('Finish your address')).toBeNull();
  });

  test('cannot be discarded while its purchase has no outcome', async () => {
    storeDraft({isSubmitted: true});

    await openHome();

    expect(getButton('Check')).toBeEnabled();
    expect(screen.queryByRole('button', {name: 'Discard draft'})).toBeNull();
  });
});
