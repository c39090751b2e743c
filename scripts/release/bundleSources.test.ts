import {findForbiddenSources} from './bundleSources';

const DEV_PACKAGES = ['@babel/runtime', '@playwright/test', 'react-native-web'];

test.each([
  'index.js',
  'src/App.tsx',
  'node_modules/react-native/index.js',
  'node_modules/@babel/runtime/helpers/extends.js',
])('allows %s', source => {
  expect(findForbiddenSources([source], DEV_PACKAGES)).toEqual([]);
});

test.each([
  'dev/seed.json',
  'test/setup.ts',
  'src/App.test.tsx',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/@playwright/test/index.js',
])('forbids %s', source => {
  expect(findForbiddenSources([source], DEV_PACKAGES)).toEqual([source]);
});
