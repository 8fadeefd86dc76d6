import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';

export const PASSWORD = 'correct horse battery';

/** Calls the API over HTTP. A string or bytes are sent as they are, and anything else as JSON. */
export function apiClient(baseUrl: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const isRaw = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(new URL(path, baseUrl), {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(body !== undefined && {'content-type': 'application/json'}),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }
  return {
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown, headers?: Record<string, string>) =>
      send('POST', path, body, headers),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

/** The body of a reply that must have succeeded. */
export async function ok(reply) {
  const {status, body} = await reply;
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

export const withKey = (key: string = randomUUID()) => ({
  'idempotency-key': key,
});

async function signUp(baseUrl: string, form) {
  const email = `${form.role}-${randomUUID()}@example.com`;
  const {token, user} = await ok(
    apiClient(baseUrl).post('/auth/signup', {
      email,
      password: PASSWORD,
      ...form,
    }),
  );
  return {
    ...apiClient(baseUrl, token),
    token,
    user,
    id: user.id,
    email: user.email,
  };
}

/** `balanceCents` arrives by real top-ups, on a test card that is saved for the purpose. */
export async function signUpDriver(
  baseUrl: string,
  {balanceCents = 0, ...form} = {},
) {
  const account = await signUp(baseUrl, {
    role: 'driver',
    display_name: 'Sample Driver',
    ...form,
  });
  const driver = {
    ...account,
    async saveCard(testCard = 'approves') {
      const {setup_url} = await ok(account.post('/wallet/card'));
      await ok(apiClient(baseUrl).post(setup_url, {test_card: testCard}));
    },
    balance: async () => (await ok(account.get('/wallet'))).balance_cents,
    payCode: async () => (await ok(account.post('/pay-tokens'))).nonce,
  };
  if (balanceCents > 0) {
    await driver.saveCard();
    await ok(driver.post('/wallet/topup', {amount_cents: balanceCents}));
  }
  return driver;
}

/** The shop is still pending. */
export async function signUpShop(baseUrl: string, form = {}) {
  const account = await signUp(baseUrl, {
    role: 'vendor',
    display_name: 'Sample Clerk',
    business_name: 'Sample Garage',
    ...form,
  });
  const charge = (
    nonce: string,
    amountCents: unknown,
    headers?: Record<string, string>,
  ) =>
    account.post(
      '/charges',
      {nonce, service_type: 'Oil change', amount_cents: amountCents},
      headers,
    );
  return {
    ...account,
    charge,
    scan: (nonce: string) => account.post('/scans', {nonce}),
    /** A whole sale that must succeed. Returns the payment. */
    sellTo: async (driver, amountCents: number) =>
      ok(charge(await driver.payCode(), amountCents)),
  };
}
