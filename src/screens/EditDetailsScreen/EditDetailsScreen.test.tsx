import {screen} from '@testing-library/react-native';

import {
  expireLogins,
  fillField,
  findText,
  getButton,
  getRequestBodies,
  openAddressDetail,
  pressButton,
  pressHardwareBack,
  registry,
  signIn,
  storeSession,
} from '../../../test/support';

const EDIT_ROUTE = 'PATCH /addresses/:code';
const NEW_LABEL = 'Home, red gate';

beforeEach(async () => {
  storeSession();
  await openAddressDetail();
  await pressButton('Edit');
  await fillField('Label', NEW_LABEL);
});

test('sends only the changed field', async () => {
  await pressButton('Save changes');
  await findText('Changes saved');

  expect(getRequestBodies(EDIT_ROUTE)).toEqual([{label: NEW_LABEL}]);
});

test('shows the saved label in Address detail and in the list', async () => {
  await pressButton('Save changes');
  await screen.findByRole('heading', {name: NEW_LABEL});

  await pressButton('Back');

  expect(getButton(NEW_LABEL)).toHaveTextContent(/KE7H3Q/);
});

test('keeps the input when the save fails', async () => {
  registry.overrideRoute(EDIT_ROUTE, {drop: 'request'});

  await pressButton('Save changes');

  expect(await findText(/We can’t reach Pinstead/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue(NEW_LABEL);
});

test("shows the registry's field error at its field", async () => {
  const fields = {label: ['Remove the unsupported character']};
  registry.overrideRoute(EDIT_ROUTE, {
    status: 400,
    body: {error: {code: 'validation_error', message: 'Invalid', fields}},
  });

  await pressButton('Save changes');

  expect(await screen.findByHintText(fields.label[0])).toHaveDisplayValue(
    NEW_LABEL,
  );
});

test('keeps the input when the user cancels leaving', async () => {
  await pressHardwareBack();

  await pressButton('Cancel');

  expect(await screen.findByLabelText('Label')).toHaveDisplayValue(NEW_LABEL);
});

test('leaves without a request when the user discards the changes', async () => {
  await pressButton('Back');

  await pressButton('Discard changes');

  expect(await findText('Home, blue gate')).toBeOnTheScreen();
  expect(getRequestBodies(EDIT_ROUTE)).toEqual([]);
});

describe('after the login has expired', () => {
  beforeEach(async () => {
    expireLogins();
    await pressButton('Save changes');
  });

  test('the same account returns to its input', async () => {
    await signIn('amina@example.com');

    expect(await screen.findByLabelText('Label')).toHaveDisplayValue(NEW_LABEL);
  });

  test('another account reaches its own list', async () => {
    await signIn('kofi@example.com');

    expect(await findText('Makola Market stop')).toBeOnTheScreen();
  });
});
