import NetInfo from '@react-native-community/netinfo';

import {connectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [{isConnected: true, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: false}, true],
  [{isConnected: null, isInternetReachable: null}, true],
  [{isConnected: false, isInternetReachable: false}, false],
])('reports %j as %s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(handler => handler(state));

  connectivity.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('unsubscribes from NetInfo', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);

  connectivity.subscribe(jest.fn())();

  expect(unsubscribe).toHaveBeenCalled();
});

test('disables the reachability request to a third party', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
