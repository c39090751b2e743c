import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';

import {createGoogleSignIn} from './googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {},
}));

const CLIENT_IDS = {webClientId: 'web-client', iosClientId: 'ios-client'};
const {requestIdToken} = createGoogleSignIn(CLIENT_IDS);

beforeEach(() => {
  Object.assign(GoogleSignin, {
    configure: jest.fn(),
    hasPlayServices: jest.fn(async () => true),
    signIn: jest.fn(async () => ({type: 'success', data: {idToken: 'token'}})),
    signOut: jest.fn(async () => null),
  });
});

test.each([
  ['android', {webClientId: 'web-client'}, true],
  ['android', {webClientId: '', iosClientId: 'ios-client'}, false],
  ['ios', CLIENT_IDS, true],
  ['ios', {webClientId: 'web-client'}, false],
])('availability on %s with %j is %s', (platform, clientIds, expected) => {
  Platform.OS = platform;

  expect(createGoogleSignIn(clientIds).isAvailable).toBe(expected);
});

test('resolves the ID token of the configured clients', async () => {
  expect(await requestIdToken()).toBe('token');
  expect(GoogleSignin.configure).toHaveBeenCalledWith(CLIENT_IDS);
});

test('leaves no Google session on the device', async () => {
  await requestIdToken();

  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

test('resolves null when the user cancels', async () => {
  GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});

  expect(await requestIdToken()).toBeNull();
});

test('rejects when the account has no ID token', async () => {
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: {idToken: null},
  });

  await expect(requestIdToken()).rejects.toThrow('no ID token');
});

test.each(['hasPlayServices', 'signIn'])(
  'rejects when %s fails',
  async method => {
    GoogleSignin[method].mockRejectedValue(new Error('native failure'));

    await expect(requestIdToken()).rejects.toThrow('native failure');
  },
);
