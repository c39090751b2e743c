import {startRegistry, type Registry} from '.';

const LOOKUP_ROUTE = 'GET /addresses/:code';

let registry: Registry;

beforeEach(async () => {
  registry = await startRegistry();
});

afterEach(() => registry.stop());

function lookUpSeedAddress() {
  return fetch(`${registry.url}/addresses/KE7H3Q`);
}

function signUp() {
  return fetch(`${registry.url}/auth/signup`, {
    method: 'POST',
    body: JSON.stringify({email: 'juma@example.com', password: 'long-enough'}),
  });
}

test('records a request under its route pattern', async () => {
  await lookUpSeedAddress();

  expect(registry.getRequests(LOOKUP_ROUTE)).toMatchObject([
    {path: '/addresses/KE7H3Q'},
  ]);
});

test('an override ends after requestCount requests', async () => {
  registry.overrideRoute(LOOKUP_ROUTE, {
    error: 'rate_limited',
    requestCount: 1,
  });

  expect((await lookUpSeedAddress()).status).toBe(429);
  expect((await lookUpSeedAddress()).status).toBe(200);
});

test.each([
  ['request', 201],
  ['response', 400],
] as const)(
  'after a dropped %s, repeating a sign-up answers %i',
  async (drop, expectedStatus) => {
    registry.overrideRoute('*', {drop, requestCount: 1});

    await expect(signUp()).rejects.toThrow();

    expect((await signUp()).status).toBe(expectedStatus);
  },
);
