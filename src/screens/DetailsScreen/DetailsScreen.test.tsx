import {screen} from '@testing-library/react-native';

import {
  fillField,
  findText,
  getButton,
  holdRequest,
  openDetails,
  pressButton,
  pressControl,
  registry,
  renderApp,
} from '../../../test/support';

const PLANS_ROUTE = 'GET /plans';
const CONTINUE = 'Continue to payment';

test('prices each class in the national currency', async () => {
  await openDetails();

  const cards = await screen.findAllByRole('radio', {name: /^Class/});

  expect(cards.map(card => card.props.accessibilityLabel)).toEqual([
    'Class A, 6 characters, KES 2,500',
    'Class B, 7 characters, KES 1,200',
    'Class C, 9 characters, KES 400',
    'Class D, 11 characters, KES 150',
  ]);
});

test('prices in USD where the national currency has no price', async () => {
  await openDetails({position: {lat: 48.8566, lng: 2.3522}});

  expect(await findText('USD 19.99')).toBeOnTheScreen();
});

test('cannot continue while the prices load', async () => {
  holdRequest(PLANS_ROUTE);

  await openDetails();

  expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
  expect(getButton(CONTINUE)).toBeDisabled();
});

test('loads the prices on Retry after a failure', async () => {
  registry.overrideRoute(PLANS_ROUTE, {error: 'server_error', requestCount: 1});
  await openDetails();

  await pressButton(/Retry/);

  expect(await findText('KES 2,500')).toBeOnTheScreen();
});

test('requires a label with visible text', async () => {
  await openDetails({label: ' \u200B'});

  await pressButton(CONTINUE);

  expect(await findText('Enter a label')).toBeOnTheScreen();
});

test('rejects an overlong description without truncating it', async () => {
  const description = 'a'.repeat(301);
  await openDetails({description});

  await pressButton(CONTINUE);

  expect(await findText('Use 300 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(description);
});

test('accepts a label of 60 code points', async () => {
  await openDetails({label: '🏠'.repeat(60)});

  await pressButton(CONTINUE);

  expect(await findText('Step 3 of 3')).toBeOnTheScreen();
});

test('restores unsubmitted input after a restart', async () => {
  await openDetails();
  await fillField('Label', 'North field');
  await pressControl('radio', 'Land');
  await pressControl('radio', /^Class C/);

  renderApp();
  await pressButton('Resume');
  await pressButton('Next');

  expect(await screen.findByRole('radio', {name: /^Class C/})).toBeChecked();
  expect(screen.getByRole('radio', {name: 'Land'})).toBeChecked();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('North field');
});
