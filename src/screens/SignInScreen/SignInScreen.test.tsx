import {screen} from '@testing-library/react-native';

import {RESET_CODE} from '../../../dev/registry/state';
import {
  doublePressButton,
  fillField,
  findText,
  getRequestBodies,
  holdRequest,
  pressButton,
  renderApp,
  services,
  signIn,
  waitForReplies,
  waitForRequest,
} from '../../../test/support';

const LOGIN_ROUTE = 'POST /auth/login';
const GOOGLE_BUTTON = 'Continue with Google';
const INTERRUPTED_SCREEN = 'Pick location';

beforeEach(async () => {
  renderApp();
  await pressButton('Create address');
});

describe('sign-in', () => {
  test('resumes creation, and Back skips the form', async () => {
    await signIn();
    await findText(INTERRUPTED_SCREEN);

    await pressButton('Back');

    expect(screen.getByText('Create address')).toBeOnTheScreen();
  });

  test('shows field errors without a request', async () => {
    await fillField('E-mail', 'amina@example');

    await pressButton('Sign in');

    expect(await findText(/Enter an e-mail like/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(getRequestBodies(LOGIN_ROUTE)).toEqual([]);
  });

  test('reports a wrong password', async () => {
    await fillField('E-mail', 'amina@example.com');
    await fillField('Password', 'wrong-password');

    await pressButton('Sign in');

    expect(await findText('Wrong e-mail or password')).toBeOnTheScreen();
  });

  test('does not navigate when its reply arrives after the form is closed', async () => {
    const releaseRequest = holdRequest(LOGIN_ROUTE);
    await signIn();
    await waitForRequest(LOGIN_ROUTE);
    await pressButton('Close');
    await pressButton('Search a code, like KE7H3Q');

    await releaseRequest();

    expect(screen.getByLabelText('Address code')).toBeOnTheScreen();
  });
});

describe('Google sign-in', () => {
  test('sends one ID token on a double tap and resumes creation', async () => {
    await doublePressButton(GOOGLE_BUTTON);

    expect(await findText(INTERRUPTED_SCREEN)).toBeOnTheScreen();
    expect(getRequestBodies('POST /auth/google')).toEqual([
      {idToken: 'test-id-token'},
    ]);
  });

  test('says that it was cancelled', async () => {
    services.googleSignIn.requestIdToken.mockResolvedValue(null);

    await pressButton(GOOGLE_BUTTON);

    expect(await findText(/sign-in was cancelled/)).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  async function signUp(email: string, password = 'long-enough') {
    await pressButton('Sign up');
    await fillField('E-mail', email);
    await fillField('Password', password);
    await pressButton('Sign up');
  }

  test('resumes creation', async () => {
    await signUp('juma@example.com');

    expect(await findText(INTERRUPTED_SCREEN)).toBeOnTheScreen();
  });

  test('rejects a short password', async () => {
    await signUp('juma@example.com', '1234567');

    expect(await findText('Use at least 8 characters')).toBeOnTheScreen();
  });

  test('reports an e-mail in use and carries it to Sign in', async () => {
    await signUp('amina@example.com');
    await findText(/this e-mail already exists/);

    await pressButton('Sign in');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'amina@example.com',
    );
  });
});

describe('password reset', () => {
  async function submitResetCode(resetCode: string) {
    await fillField('Code', resetCode);
    await fillField('New password', 'red-gate-2027');
    await pressButton('Reset password');
  }

  beforeEach(async () => {
    await fillField('E-mail', 'amina@example.com');
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await findText('Check your e-mail');
  });

  test('accepts a pasted code and resumes creation', async () => {
    await submitResetCode(` ${RESET_CODE}\n`);

    expect(await findText(INTERRUPTED_SCREEN)).toBeOnTheScreen();
  });

  test('reports a wrong code', async () => {
    await submitResetCode('000000');

    expect(await findText(/wrong or has expired/)).toBeOnTheScreen();
  });

  test('sends a new code to the same e-mail', async () => {
    await pressButton('Send a new code');
    await waitForReplies();

    expect(getRequestBodies('POST /auth/password-reset')).toEqual([
      {email: 'amina@example.com'},
      {email: 'amina@example.com'},
    ]);
  });
});
