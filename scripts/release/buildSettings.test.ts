import fs from 'node:fs';
import {parseEnv} from 'node:util';

import {checkBuildSettings} from './buildSettings';

const example = parseEnv(fs.readFileSync('.env.example', 'utf8'));

test('accepts .env.example', () => {
  expect(() => checkBuildSettings(example)).not.toThrow();
});

test('refuses an HTTP API URL', () => {
  const environment = {...example, API_URL: 'http://pinstead.example.com'};

  expect(() => checkBuildSettings(environment)).toThrow('API_URL must be');
});

test('refuses a link host other than the API host', () => {
  const environment = {...example, API_URL: 'https://other.example.com'};

  expect(() => checkBuildSettings(environment)).toThrow(
    'LINK_HOST must be "other.example.com"',
  );
});

test('names the URL scheme that an iOS client needs', () => {
  const environment = {
    ...example,
    GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com',
  };

  expect(() => checkBuildSettings(environment)).toThrow(
    'GOOGLE_IOS_URL_SCHEME must be "com.googleusercontent.apps.12-ab"',
  );
});
