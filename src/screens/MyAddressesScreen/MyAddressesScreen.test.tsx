import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {
  advanceTime,
  expireLogins,
  FakeWebSocket,
  findText,
  getButton,
  holdRequest,
  pressButton,
  registry,
  renderApp,
  returnToForeground,
  sendServerEvent,
  signIn,
  storeSession,
  waitForReplies,
} from '../../../test/support';

const LIST_ROUTE = 'GET /addresses/mine';
const LABEL = 'Tumaini Pharmacy';
const PENDING_BADGE = 'Pending confirmation';

async function openMyAddresses() {
  renderApp();
  await pressButton('My addresses');
}

test('a guest signs in and returns to the list', async () => {
  await openMyAddresses();
  await pressButton('Sign in');

  await signIn();

  expect(await findText(LABEL)).toBeOnTheScreen();
});

test('a new account has an empty state that starts creation', async () => {
  storeSession('new@example.com');
  await openMyAddresses();
  await findText('No addresses yet');

  await pressButton('Create address');

  expect(await findText('Pick location')).toBeOnTheScreen();
});

test('shows a skeleton, then the label, class, date and code', async () => {
  storeSession().addresses[1].createdAt = new Date(2027, 0, 8).toISOString();
  const releaseRequest = holdRequest(LIST_ROUTE);
  await openMyAddresses();
  expect(screen.getByLabelText('Loading your addresses')).toBeOnTheScreen();

  await releaseRequest();

  expect(getButton(LABEL)).toHaveTextContent(/Class B · 8 Jan 2027KEM42XB/);
});

test('loads on Retry after a failure', async () => {
  storeSession();
  const removeOverride = registry.overrideRoute(LIST_ROUTE, {
    error: 'server_error',
  });
  await openMyAddresses();
  await findText('We couldn’t load your addresses');
  removeOverride();

  await pressButton('Retry');

  expect(await findText(LABEL)).toBeOnTheScreen();
});

test('renders only the first rows of 500 addresses', async () => {
  const account = storeSession();
  account.addresses = Array.from({length: 500}, (_, index) => ({
    ...account.addresses[0],
    code: `KE${1000 + index}`,
    label: `Plot ${index}`,
  }));

  await openMyAddresses();

  expect(await findText('Plot 0')).toBeOnTheScreen();
  expect(screen.queryByText('Plot 499')).toBeNull();
});

describe('a loaded list', () => {
  let account;

  function pullToRefresh() {
    const {onRefresh} = screen.UNSAFE_getByType(RefreshControl).props;
    return act(() => onRefresh());
  }

  beforeEach(async () => {
    account = storeSession();
    await openMyAddresses();
    await findText(LABEL);
  });

  test.each([
    ['pull to refresh', pullToRefresh],
    ['return to the foreground', returnToForeground],
  ])('is refetched on %s', async (_name, triggerRefetch) => {
    account.addresses[1].label = 'Edited elsewhere';

    await triggerRefetch();

    expect(await findText('Edited elsewhere')).toBeOnTheScreen();
  });

  test('stays when a refresh fails', async () => {
    registry.overrideRoute(LIST_ROUTE, {error: 'rate_limited'});

    await pullToRefresh();

    expect(await findText(/Too many attempts/)).toBeOnTheScreen();
    expect(screen.getByText(LABEL)).toBeOnTheScreen();
  });

  test("is replaced at once by another account's sign-in", async () => {
    expireLogins();
    await pullToRefresh();
    await pressButton(/Sign in again/);
    holdRequest(LIST_ROUTE);

    await signIn('kofi@example.com');

    expect(await screen.findByLabelText(/^Loading your/)).toBeOnTheScreen();
    expect(screen.queryByText(LABEL)).toBeNull();
  });

  test('opens no WebSocket without a pending address', () => {
    expect(FakeWebSocket.openSockets.size).toBe(0);
  });
});

describe('a pending address', () => {
  let address;

  beforeEach(async () => {
    [address] = storeSession().addresses;
    address.status = 'pending';
    await openMyAddresses();
    await findText(PENDING_BADGE);
  });

  test('opens a WebSocket that sends the token in a message, not the URL', () => {
    const [token] = registry.state.accountsByToken.keys();

    expect([...FakeWebSocket.openSockets]).toMatchObject([
      {
        url: `ws://${new URL(registry.url).host}/ws/addresses`,
        sentMessages: [{token}],
      },
    ]);
  });

  test('loses its badge on a server event, and the WebSocket closes', async () => {
    address.status = 'active';

    sendServerEvent({type: 'addresses_changed'});
    await waitForReplies();

    expect(screen.queryByText(PENDING_BADGE)).toBeNull();
    expect(FakeWebSocket.openSockets.size).toBe(0);
  });

  test('reconnects 15 s after the WebSocket drops', async () => {
    const [socket] = FakeWebSocket.openSockets;
    socket.close();
    act(() => socket.onclose());
    await waitForReplies();

    await advanceTime(15000);

    expect(FakeWebSocket.openSockets.size).toBe(1);
  });
});
