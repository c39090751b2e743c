import {screen} from '@testing-library/react-native';

import {
  DRAFT,
  findText,
  getButton,
  getMapProps,
  openPayment,
  payWithVoucher,
  pressButton,
  pressHardwareBack,
  readDraft,
  services,
} from '../../../test/support';

beforeEach(async () => {
  await openPayment();
  await payWithVoucher();
  await findText('Your address is ready');
});

test('shows the new code, spelled for screen readers, and its pin', () => {
  expect(screen.getByLabelText('Code K E N 3 W 4')).toHaveTextContent('KEN3W4');
  expect(getMapProps().pin.position).toEqual(DRAFT.position);
});

test('copies the bare code', async () => {
  await pressButton('Copy');

  expect(await services.clipboard.readText()).toBe('KEN3W4');
});

test('Android Back opens the map without the draft, not Payment', async () => {
  await pressHardwareBack();

  expect(getButton('Create address')).toBeOnTheScreen();
  expect(readDraft()).toBeNull();
});

test('the new address is in My addresses after Done', async () => {
  await pressButton('Done');
  await pressButton('My addresses');

  expect(getButton(DRAFT.label)).toHaveTextContent(/KEN3W4/);
});
