import {screen} from '@testing-library/react-native';

import {
  fillField,
  findText,
  getMapProps,
  pressButton,
  registry,
  renderApp,
  services,
  submitField,
  waitForReplies,
} from '../../../test/support';

const LOOKUP_ROUTE = 'GET /addresses/:code';
const FIELD_LABEL = 'Address code';

async function openSearch() {
  renderApp();
  await pressButton('Search a code, like KE7H3Q');
}

async function searchCode(query: string) {
  await openSearch();
  await fillField(FIELD_LABEL, query);
  await submitField(FIELD_LABEL);
}

test('shows the pin of a normalised code after one request', async () => {
  await searchCode('\u202AKE7H\u200B3Q\u202C\n');

  expect(await findText('Home, blue gate')).toBeOnTheScreen();
  expect(getMapProps().pin.position).toMatchObject({
    lat: -1.286389,
    lng: 36.817223,
  });
  expect(registry.getRequests().map(({path}) => path)).toEqual([
    '/health',
    '/addresses/KE7H3Q',
  ]);
});

test('keeps the field value as typed', async () => {
  await openSearch();

  for (const text of ['k', 'ke', 'ke7']) {
    await fillField(FIELD_LABEL, text);
  }

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('ke7');
});

test('rejects a wrong length inline, without a request', async () => {
  await searchCode('US12');
  await waitForReplies();

  expect(screen.getByText(/6, 7, 9 or 11 characters/)).toBeOnTheScreen();
  expect(registry.getRequests(LOOKUP_ROUTE)).toEqual([]);
});

test('looks up a corrected code only when its suggestion is pressed', async () => {
  await searchCode('KE9TD4IWZ');
  await waitForReplies();
  expect(registry.getRequests(LOOKUP_ROUTE)).toEqual([]);

  await pressButton('Did you mean K E 9 T D 4 1 W Z');
  await waitForReplies();

  expect(registry.getRequests(LOOKUP_ROUTE)).toMatchObject([
    {path: '/addresses/KE9TD41WZ'},
  ]);
});

test('returns from an unknown code to the filled field', async () => {
  await searchCode('ke0000');

  await pressButton('Edit search');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('KE0000');
});

test('offers Paste when there are no recent searches', async () => {
  services.clipboard.writeText('Come to KEM42XB please');
  await openSearch();

  await pressButton('Paste');

  expect(await findText('Tumaini Pharmacy')).toBeOnTheScreen();
});

test('repeats a recent search after a restart', async () => {
  await searchCode('kem42xb');
  await openSearch();

  await pressButton('K E M 4 2 X B');

  expect(await findText('Tumaini Pharmacy')).toBeOnTheScreen();
});

test('clears the recent searches', async () => {
  await searchCode('KE7H3Q');
  await pressButton('Back');

  await pressButton('Clear');

  expect(screen.getByText('Find any place by its code')).toBeOnTheScreen();
});
