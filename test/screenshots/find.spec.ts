import {
  delayRequests,
  LONGEST_LABEL,
  replaceReply,
  replaceWithError,
  restoreServer,
  test,
} from './support';
import {createAddress} from '../e2e/support/backend';
import {openSearch, searchCode, submitSearch} from '../e2e/support/flows';
import {getAlert, getButton, getText} from '../e2e/support/locators';

test('Map', async ({page, phone, capture}) => {
  await phone.launch({location: 'denied'});
  await capture('map-no-location', getButton(page, 'Create address'));
  await getButton(page, 'My location').click();
  await capture('map-denied', getAlert(page, 'Location is off'));

  await phone.launch({location: 'on'});
  await getButton(page, 'My location').click();
  await capture('map', getButton(page, 'Create address'));
  await phone.setControls({connectivity: 'offline'});
  await capture('map-offline', getAlert(page, 'offline'));

  await phone.launch({connectivity: 'online', accuracyM: 2000});
  await capture('map-approximate', getText(page, /approximate/));
  await phone.launch({accuracyM: 8, mapStyle: 'error'});
  await capture('map-failed', getAlert(page, 'The map didn’t load'));
});

test('Search', async ({page, phone, capture}) => {
  await phone.launch();
  await openSearch(page);
  await capture('search-empty', getButton(page, 'Paste'));
  await submitSearch(page, 'US12');
  await capture('search-wrong-length', getAlert(page, '6, 7, 9 or 11'));

  for (const code of ['KE3C8RN5K2A', 'GH9TD41WZ', 'KE7H3Q']) {
    await submitSearch(page, code);
    await getButton(page, /^Change code/).click();
  }
  await submitSearch(page, 'KE3C8RN5K2O');
  await capture('search-look-alike', getButton(page, /^Did you mean/));
});

test('Search result', async ({page, phone, account, capture}) => {
  const address = await createAddress(account, {
    label: LONGEST_LABEL,
    class: 'D',
  });
  await phone.launch();
  const releaseLookup = await delayRequests(page, '/addresses/*');
  await searchCode(page, address.code);
  await capture('result-searching', getButton(page, 'Searching…'));
  releaseLookup();
  await phone.launch({}, `/a/${address.code}`);
  await capture('result-no-location', getButton(page, 'Navigate'));

  await getButton(page, 'My location').click();
  await getText(page, /away$/).waitFor();
  await phone.launch({}, '/a/KEM42XB');
  await capture('result', getText(page, /away$/));
  await phone.launch({}, '/a/US12');
  await capture('result-invalid-link', getText(page, /no valid code/));
  await phone.launch({}, '/a/KE9ZZ2');
  await capture('result-unknown', getButton(page, 'Edit search'));

  await replaceReply(page, '/addresses/*', {...address, label: ''});
  await phone.launch({}, `/a/${address.code}`);
  await capture('result-no-label', getText(page, 'Unnamed place'));
});

test('Search failures', async ({page, phone, capture}) => {
  await replaceWithError(page, '/addresses/*', [
    429,
    'rate_limited',
    'Too many attempts. Please try again later.',
  ]);
  await phone.launch({}, '/a/KE7H3Q');
  await capture('result-rate-limited', getButton(page, 'Retry'));

  await delayRequests(page, '/addresses/*');
  await getButton(page, 'Retry').click();
  await capture('result-timeout', getText(page, /took too long/));

  // A reply without the expected fields makes the screen throw.
  await replaceReply(page, '/addresses/*', {lat: 0, lng: 0});
  await getButton(page, 'Retry').click();
  await capture('render-error', getButton(page, 'Reload'));
});

test('Navigate', async ({page, phone, account, capture}) => {
  const {code} = await createAddress(account, {
    label: LONGEST_LABEL,
    class: 'D',
  });
  async function openNavigate(destinationCode: string, controls = {}) {
    await phone.launch(controls, `/a/${destinationCode}`);
    await getButton(page, 'Navigate').click();
  }

  await openNavigate('KEM42XB');
  await capture('navigate', getText(page, /min$/));
  await openNavigate(code);
  await capture('navigate-long-label', getText(page, /min$/));
  await openNavigate('GH9TD41WZ');
  await capture('navigate-no-route', getAlert(page, 'No route'));

  await delayRequests(page, '/route*');
  await openNavigate(code);
  await capture('navigate-loading', getText(page, 'Finding a route…'));
  await replaceWithError(page, '/route*', [
    503,
    'routing_unavailable',
    'Directions are not available right now.',
  ]);
  await openNavigate(code);
  await capture('navigate-unavailable', getAlert(page, 'Directions'));

  await restoreServer(page);
  await openNavigate(code, {location: 'denied'});
  await capture('navigate-no-location', getAlert(page, 'Location is off'));
});
