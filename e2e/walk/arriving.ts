import {choose, fillIn, see, tap} from '../support/actions';
import {LONG_NAME} from './people';
import {stopAt} from './stop';

export async function signingUp({server, openPhone}) {
  const phone = await openPhone();
  await stopAt(phone, 'sign-in', 'Sign in', 'Password');
  await tap(phone, /^Forgot password/);
  await stopAt(phone, 'email-code', 'Email me a code', 'Email');
  await tap(phone, 'Back');

  await tap(phone, 'Create an account');
  await choose(phone, 'I run a shop');
  await tap(phone, 'Create account');
  await see(phone, 'Fill this in.');
  await stopAt(phone, 'sign-up', 'Create account', 'Password');
  await choose(phone, "I'm a driver");
  await fillIn(phone, {
    'Your name': LONG_NAME,
    Email: 'newcomer@example.com',
    Password: 'long enough',
  });
  await tap(phone, 'Create account');
  await stopAt(phone, 'first-vehicle', 'Save vehicle', 'Year');
  await tap(phone, 'Skip for now');
  await stopAt(phone, 'first-card', /^Add a card/);
  await tap(phone, 'Skip for now');
  await stopAt(phone, 'home-empty', /^Add vehicle/);

  const till = await openPhone({as: await server.pendingShop()});
  await stopAt(till, 'shop-pending', 'Sign out');
}
