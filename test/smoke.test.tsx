import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp, storeSession} from './support';

test('a stored login lists its addresses from the registry', async () => {
  storeSession('amina@example.com');
  renderApp();

  fireEvent.press(await screen.findByLabelText('My addresses'));

  expect(await screen.findByText('Tumaini Pharmacy')).toBeOnTheScreen();
});
