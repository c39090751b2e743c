import {createAddress, expireTokens} from './support/backend';
import {expect, test} from './support/fixtures';
import {
  openAddressDetail,
  openSearch,
  searchCode,
  signIn,
  submitSearch,
} from './support/flows';
import {
  getButton,
  getCodeDisplay,
  getField,
  getHeading,
  getText,
} from './support/locators';

test('a search makes one request', async ({page, phone}) => {
  await phone.launch();
  await openSearch(page);
  const requests = phone.recordRequests();

  await submitSearch(page, 'KE7H3Q');
  await expect(getCodeDisplay(page, 'KE7H3Q')).toBeVisible();
  await phone.waitForMapIdle();

  expect(requests).toEqual(['GET /addresses/KE7H3Q']);
});

test('an unissued code shows no pin and no Navigate button', async ({
  page,
  phone,
}) => {
  await phone.launch();

  await searchCode(page, 'NO0000');

  await expect(getHeading(page, 'No address with this code')).toBeVisible();
  await expect(phone.pin).toBeHidden();
  await expect(getButton(page, 'Navigate')).toBeHidden();
});

test('an expired login does not block a search', async ({
  page,
  phone,
  account,
}) => {
  await phone.launch();
  await signIn(page, account);
  await expireTokens(account);

  await searchCode(page, 'KE7H3Q');

  await expect(getCodeDisplay(page, 'KE7H3Q')).toBeVisible();
});

test('a deep link opens Search result from a cold start', async ({
  page,
  phone,
}) => {
  await phone.launch({}, '/a/KE7H3Q');

  await expect(getText(page, 'Home, blue gate')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Create address')).toBeVisible();
});

test('Copy puts the bare code on the clipboard', async ({page, phone}) => {
  await phone.launch({}, '/a/KE7H3Q');

  await getButton(page, 'Copy code').click();

  await expect.poll(() => phone.readClipboard()).toBe('KE7H3Q');
});

test('a shared message pasted into Search finds the address', async ({
  page,
  phone,
}) => {
  await phone.launch({}, '/a/KE7H3Q');
  await getButton(page, 'Share').click();
  await phone.writeClipboard(await phone.readSharedText());

  await phone.launch();
  await openSearch(page);
  await getField(page, 'Address code').press('ControlOrMeta+V');
  await getField(page, 'Address code').press('Enter');

  await expect(getCodeDisplay(page, 'KE7H3Q')).toBeVisible();
});

test('the link in a shared message opens a page without the app', async ({
  page,
  phone,
}) => {
  await phone.launch({}, '/a/KE7H3Q');
  await getButton(page, 'Share').click();
  const [link] = (await phone.readSharedText()).match(/http\S+/);

  await page.goto(link);

  await expect(getHeading(page, 'Home, blue gate')).toBeVisible();
  await expect(
    page.getByRole('link', {name: 'Open in Pinstead'}),
  ).toHaveAttribute('href', 'pinstead://a/KE7H3Q');
});

test('Address detail shows the plate that the server draws', async ({
  page,
  phone,
  account,
}) => {
  const {code, label} = await createAddress(account);
  await phone.launch();
  await signIn(page, account);
  await openAddressDetail(page, label);
  const plateResponse = page.waitForResponse(`**/a/${code}/plate.png`);

  await getButton(page, 'Show QR plate').click();

  expect((await plateResponse).ok()).toBe(true);
  await expect(page.getByRole('img', {name: /^Plate with/})).toBeVisible();
});
