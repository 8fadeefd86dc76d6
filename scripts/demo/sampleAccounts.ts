import type {SignedIn} from '@vms/core/api/accounts';
import {addDays, dayInZone} from '@vms/core/calendar';
import {DAY_MS, later} from '@vms/core/duration';
import {PRESETS} from '@vms/core/garage/presets';
import {vendorCommands} from '../../server/src/accounts/vendorCommands';
import {runCommand} from '../../server/src/operator/command';
import type {RunningServer} from '../../server/src/serve';

export const SAMPLE_PASSWORD = 'sample password';
export const SAMPLE_ACCOUNTS = {
  driver: {
    email: 'driver@example.com',
    role: 'driver',
    display_name: 'Sample Driver',
  },
  shop: {
    email: 'shop@example.com',
    role: 'vendor',
    display_name: 'Sample Clerk',
    business_name: 'Sample Garage',
  },
};

const FIRST_ODOMETER_MI = 30_000;
const FORTNIGHTS = 26;

type Call = <Reply = {id: string}>(
  path: string,
  body?: object,
  method?: string,
) => Promise<Reply>;

function callerOf(url: string, token?: string): Call {
  return async (path, body = {}, method = 'POST') => {
    const response = await fetch(new URL(path, url), {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && {authorization: `Bearer ${token}`}),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${method} ${path}: ${await response.text()}`);
    return response.json();
  };
}

/** A year of driving, with an oil change coming up. */
async function addSampleCar(driver: Call, now: Date): Promise<void> {
  const loggedAt = (fortnight: number): string =>
    later(now, (fortnight - FORTNIGHTS) * 14 * DAY_MS).toISOString();
  let odometer_mi = FIRST_ODOMETER_MI;
  const car = await driver('/vehicles', {
    make: 'Toyota',
    model: 'Corolla',
    year: 2021,
    nickname: 'Sample car',
    odometer_mi,
    logged_at: loggedAt(0),
  });
  for (let fortnight = 1; fortnight <= FORTNIGHTS; fortnight += 1) {
    odometer_mi += Math.round(440 + 160 * Math.sin(fortnight));
    await driver(`/vehicles/${car.id}/mileage`, {
      odometer_mi,
      logged_at: loggedAt(fortnight),
    });
  }
  for (const [index, preset] of PRESETS.slice(0, 4).entries()) {
    const lastDone =
      index === 0 ? {miles: 4_700, days: 150} : {miles: 2_400, days: 75};
    await driver(`/vehicles/${car.id}/intervals`, {
      ...preset,
      last_done_mi: odometer_mi - lastDone.miles,
      last_done_on: addDays(dayInZone(now, 'UTC'), -lastDone.days),
    });
  }
}

/** Fills an empty demo through the API, as people would. */
export async function seedSamples({
  url,
  services,
}: RunningServer): Promise<void> {
  if (await services.db.selectFrom('users').select('id').executeTakeFirst())
    return;
  const nobody = callerOf(url);
  const {timeZone: time_zone} = Intl.DateTimeFormat().resolvedOptions();
  const signUp = async (account: object): Promise<Call> =>
    callerOf(
      url,
      (
        await nobody<SignedIn>('/auth/signup', {
          ...account,
          time_zone,
          password: SAMPLE_PASSWORD,
        })
      ).token,
    );
  const driver = await signUp(SAMPLE_ACCOUNTS.driver);
  await signUp(SAMPLE_ACCOUNTS.shop);

  const approve = vendorCommands.find(
    command => command.name === 'vendors approve',
  );
  if (approve)
    await runCommand(services, approve, {email: SAMPLE_ACCOUNTS.shop.email});

  const {setup_url} = await driver<{setup_url: string}>('/wallet/card');
  await nobody(setup_url, {test_card: 'approves'});
  await driver('/wallet/topup', {amount_cents: 40_000});

  await driver(
    '/me',
    {home_area: {label: 'Austin, TX', lat: 30.3, lon: -97.7}},
    'PATCH',
  );
  await addSampleCar(driver, services.clock.now());
}

export async function signInSamples(
  url: string,
): Promise<Record<string, string>> {
  const tokens = Object.entries(SAMPLE_ACCOUNTS).map(
    async ([phone, {email}]) => {
      const {token} = await callerOf(url)<SignedIn>('/auth/signin', {
        email,
        password: SAMPLE_PASSWORD,
      });
      return [phone, token];
    },
  );
  return Object.fromEntries(await Promise.all(tokens));
}
