import {parseBuildSettings} from './buildSettings';

const ENVIRONMENT = {
  API_URL: 'https://pinstead.example.com',
  MAP_STYLE_URL: 'https://maps.example.com/style.json?key=1',
  GOOGLE_WEB_CLIENT_ID: 'web-client',
  GOOGLE_IOS_CLIENT_ID: 'ios-client',
};

test('maps the variables to settings', () => {
  expect(parseBuildSettings(ENVIRONMENT)).toEqual({
    apiUrl: 'https://pinstead.example.com',
    mapStyleUrl: 'https://maps.example.com/style.json?key=1',
    googleClientIds: {webClientId: 'web-client', iosClientId: 'ios-client'},
  });
});

test('removes a trailing slash from the API URL', () => {
  const API_URL = 'https://pinstead.example.com:8443/';

  const {apiUrl} = parseBuildSettings({...ENVIRONMENT, API_URL});

  expect(apiUrl).toBe('https://pinstead.example.com:8443');
});

test.each([
  ['API_URL', undefined],
  ['API_URL', 'http://pinstead.example.com'],
  ['API_URL', 'pinstead.example.com'],
  ['API_URL', 'https://pinstead.example.com/api'],
  ['MAP_STYLE_URL', undefined],
  ['MAP_STYLE_URL', 'http://maps.example.com/style.json'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseBuildSettings({...ENVIRONMENT, [name]: value})).toThrow(
    `${name} must be an HTTPS`,
  );
});
