import {delayRequests, replaceWithError, SERVER_ERROR, test} from './support';
import {createAddress} from '../e2e/support/backend';
import {openSignIn, openTab, signIn} from '../e2e/support/flows';
import {
  getAlert,
  getButton,
  getField,
  getHeading,
  getText,
} from '../e2e/support/locators';

test('Sign in and Sign up', async ({page, phone, account, capture}) => {
  await phone.launch({googleSignIn: 'cancel'});
  await openSignIn(page);
  await capture('sign-in', getHeading(page, 'Sign in to Pinstead'));
  await getButton(page, 'Sign in').click();
  await capture('sign-in-field-errors', getAlert(page, 'Enter your e-mail'));
  await getField(page, 'E-mail').fill(account.email);
  await getField(page, 'Password').fill('wrong-password');
  await getButton(page, 'Sign in').click();
  await capture('sign-in-wrong-password', getAlert(page, 'Wrong'));

  await getButton(page, 'Sign up').click();
  await getButton(page, 'Continue with Google').click();
  await capture('sign-up-google-cancelled', getText(page, /cancelled/));
  await getField(page, 'Password').fill(account.password);
  await getButton(page, 'Sign up').click();
  await capture('sign-up-email-in-use', getAlert(page, /account/));
});

test('Reset password', async ({page, phone, account, capture}) => {
  await phone.launch();
  await openSignIn(page);
  await getButton(page, 'Forgot password?').click();
  await getField(page, 'E-mail').fill(account.email);
  await capture('reset', getButton(page, 'Send code'));
  await getButton(page, 'Send code').click();
  await capture('reset-code-sent', getHeading(page, 'Check your e-mail'));
  await getField(page, 'Code').fill('000000');
  await getField(page, 'New password').fill('red-roof-9035');
  await getButton(page, 'Reset password').click();
  await capture('reset-wrong-code', getAlert(page, /code/));
});

test('Settings', async ({page, phone, account, capture}) => {
  await createAddress(account);
  await createAddress(account);
  await phone.launch();
  await openTab(page, 'Settings');
  await capture('settings-signed-out', getButton(page, 'Sign in'));
  await signIn(page, account);
  await capture('settings', getText(page, '2 addresses'));
  await getButton(page, 'Request data deletion').click();
  await capture('deletion', page.getByRole('alertdialog'));

  await replaceWithError(page, '/account/deletion', SERVER_ERROR);
  const releaseDeletion = await delayRequests(page, '/account/deletion');
  await getButton(page, 'Delete my data').click();
  await capture('deletion-in-progress', page.locator('[aria-busy=true]'));
  releaseDeletion();
  await capture('deletion-failed', getAlert(page, 'went wrong'));
});
