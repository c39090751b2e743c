const NATIVE_PACKAGES = [
  '@google/react-native-make-payment',
  '@maplibre/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-google-signin/*',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-device-info',
  'react-native-mmkv',
];

/** Each layer may import from the layers after it, never from those before. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['api'],
  ['atoms'],
  ['services'],
  ['domain', 'theme', 'i18n'],
];

function restrictImports(patterns) {
  const paths = [
    {
      name: 'lucide-react-native',
      message: 'Import lucide-react-native/icons/<name>; the root adds 2 MB.',
    },
  ];
  return {
    'no-restricted-imports': [
      'error',
      {paths, patterns: ['**/dev/*', '**/test/*', ...patterns]},
    ],
  };
}

const DEVICE_IMPORTS = [...NATIVE_PACKAGES, '@/adapters/*'];
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'server/', 'test-results/', 'src/api/generated/'],
  settings: {'import/internal-regex': '^@/'},
  rules: {
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
        'newlines-between': 'always',
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...TEST_FILES, 'test/**'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports(DEVICE_IMPORTS),
        'react-native/no-unused-styles': 'error',
      },
    },
    ...LAYERS.map((layer, index) => ({
      files: layer.map(directory => `src/${directory}/**`),
      excludedFiles: TEST_FILES,
      rules: restrictImports([
        ...DEVICE_IMPORTS,
        ...LAYERS.slice(0, index)
          .flat()
          .map(directory => `@/${directory}/*`),
        '!@/api/generated',
      ]),
    })),
    {
      files: ['src/adapters/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(['@/screens/*']),
    },
  ],
};
