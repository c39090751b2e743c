import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Screens wait for real HTTP responses, which are slow on a loaded machine.
configure({asyncUtilTimeout: 15000});
