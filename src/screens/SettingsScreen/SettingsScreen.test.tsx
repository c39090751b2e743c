import {screen} from '@testing-library/react-native';

import {addRecentSearchAtom} from '@/atoms/recentSearches';

import {
  doublePressButton,
  expireLogins,
  findText,
  getButton,
  holdRequest,
  openDeviceStore,
  pressButton,
  pressControl,
  registry,
  renderApp,
  returnToForeground,
  services,
  signIn,
  storeDraft,
  storeSession,
  waitForReplies,
  waitForRequest,
} from '../../../test/support';

const DELETION_ROUTE = 'POST /account/deletion';
const GUEST_TITLE = 'You’re browsing as a guest';
const DELETE_BUTTON = 'Delete my data';

async function openSettings() {
  renderApp();
  await pressButton('Settings');
}

/** The device then holds a login, addresses, a draft and a recent search. */
async function openSettingsSignedIn() {
  storeSession();
  storeDraft();
  openDeviceStore().set(addRecentSearchAtom, 'GH9TD41WZ');
  await openSettings();
  await findText('3 addresses');
}

function getStorageKeys() {
  return [...services.storage.items.keys()];
}

test('a guest sees the version and Sign in, but no account actions', async () => {
  await openSettings();

  expect(screen.getByText('1.0.0 (1)')).toBeOnTheScreen();
  expect(getButton('Sign in')).toBeOnTheScreen();
  expect(screen.queryByText(/Sign out|Request data deletion/)).toBeNull();
});

test('the distance unit survives a restart', async () => {
  await openSettings();
  await pressControl('tab', 'mi');

  await openSettings();

  expect(screen.getByRole('tab', {name: 'mi'})).toBeSelected();
});

describe('sign-out', () => {
  beforeEach(openSettingsSignedIn);

  test('revokes the token and clears the device', async () => {
    await pressButton('Sign out');
    await waitForReplies();

    expect(registry.state.accountsByToken.size).toBe(0);
    expect(getStorageKeys()).toEqual([]);
  });

  test('works offline', async () => {
    registry.overrideRoute('*', {drop: 'request'});
    services.connectivity.setConnected(false);

    await pressButton('Sign out');

    expect(screen.getByText(GUEST_TITLE)).toBeOnTheScreen();
    expect(getStorageKeys()).toEqual([]);
  });

  test('ignores an address list that arrives afterwards', async () => {
    const [account] = registry.state.accounts;
    account.addresses.pop();
    registry.overrideRoute('POST /auth/logout', {drop: 'request'});
    const releaseRequest = holdRequest('GET /addresses/mine');
    await returnToForeground();
    await pressButton('Sign out');

    await releaseRequest();

    expect(getStorageKeys()).toEqual([]);
  });
});

describe('deletion', () => {
  beforeEach(async () => {
    await openSettingsSignedIn();
    await pressButton('Request data deletion');
    await findText(/Your 3 codes stay reserved/);
  });

  test('sends nothing when cancelled', async () => {
    await pressButton('Cancel');
    await waitForReplies();

    expect(registry.getRequests(DELETION_ROUTE)).toEqual([]);
  });

  test('shows progress, then clears the device', async () => {
    const releaseRequest = holdRequest(DELETION_ROUTE);
    await pressButton(DELETE_BUTTON);
    await screen.findByRole('button', {name: DELETE_BUTTON, busy: true});
    expect(getButton('Cancel')).toBeDisabled();

    await releaseRequest();

    expect(await findText(GUEST_TITLE)).toBeOnTheScreen();
    expect(getStorageKeys()).toEqual([]);
  });

  test('is sent once on a double tap', async () => {
    await doublePressButton(DELETE_BUTTON);
    await waitForRequest(DELETION_ROUTE);
    await waitForReplies();

    expect(registry.getRequests(DELETION_ROUTE)).toHaveLength(1);
  });

  test('reports a failure and keeps the login', async () => {
    registry.overrideRoute(DELETION_ROUTE, {error: 'server_error'});

    await pressButton(DELETE_BUTTON);

    expect(await findText('Something went wrong')).toBeOnTheScreen();
    expect(getStorageKeys()).toContain('session');
  });

  test('clears the device when a retry follows a lost reply', async () => {
    registry.overrideRoute(DELETION_ROUTE, {drop: 'response', requestCount: 1});
    await pressButton(DELETE_BUTTON);
    await findText(/We can’t reach Pinstead/);

    await pressButton(DELETE_BUTTON);

    expect(await findText(GUEST_TITLE)).toBeOnTheScreen();
    expect(getStorageKeys()).toEqual([]);
  });

  test('asks again after an expired login is renewed', async () => {
    expireLogins();
    await pressButton(DELETE_BUTTON);

    await signIn('amina@example.com');
    await findText('3 addresses');

    expect(await findText('Delete your data?')).toBeOnTheScreen();
  });

  test('is not offered to another account that signs in after expiry', async () => {
    expireLogins();
    await pressButton(DELETE_BUTTON);

    await signIn('kofi@example.com');
    await findText('1 address');

    expect(screen.queryByText('Delete your data?')).toBeNull();
  });
});
