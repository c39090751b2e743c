import {Hono, type Context} from 'hono';
import {HTTPException} from 'hono/http-exception';

import seed from '../seed.json';
import {createErrorResponse} from './errors';
import {
  createAccount,
  createSession,
  findAccount,
  RESET_CODE,
  type Account,
  type RegistryState,
} from './state';

function readToken(context: Context): string {
  return context.req.header('Authorization')?.replace('Bearer ', '') ?? '';
}

export function authenticateRequest(
  state: RegistryState,
  context: Context,
): Account {
  const account = state.accountsByToken.get(readToken(context));
  if (!account) {
    throw new HTTPException(401, {
      res: createErrorResponse('not_authenticated'),
    });
  }
  return account;
}

export function createAccountRoutes(state: RegistryState): Hono {
  const routes = new Hono();

  routes.post('/auth/signup', async context => {
    const fields = await context.req.json();
    return findAccount(state, fields.email)
      ? createErrorResponse('email_in_use')
      : context.json(createSession(state, createAccount(state, fields)), 201);
  });

  routes.post('/auth/login', async context => {
    const {email, password} = await context.req.json();
    const account = findAccount(state, email);
    return account && account.password === password
      ? context.json(createSession(state, account))
      : createErrorResponse('invalid_credentials');
  });

  routes.post('/auth/google', context => {
    const account =
      findAccount(state, seed.googleAccount.email) ??
      createAccount(state, seed.googleAccount);
    return context.json(createSession(state, account));
  });

  routes.post('/auth/logout', context => {
    state.accountsByToken.delete(readToken(context));
    return context.body(null, 204);
  });

  routes.post('/auth/password-reset', context => context.body(null, 204));

  routes.post('/auth/password-reset/confirm', async context => {
    const {email, resetCode, password} = await context.req.json();
    const account = findAccount(state, email);
    if (!account || resetCode !== RESET_CODE) {
      return createErrorResponse('invalid_reset_code');
    }
    account.password = password;
    return context.json(createSession(state, account));
  });

  routes.post('/account/deletion', context => {
    const account = authenticateRequest(state, context);
    account.user = {...account.user, email: '', displayName: ''};
    account.addresses.forEach(address =>
      Object.assign(address, {label: '', description: '', contactName: ''}),
    );
    state.accountsByToken.delete(readToken(context));
    return context.body(null, 204);
  });

  return routes;
}
