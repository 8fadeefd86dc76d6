import {firstRoute} from '../src/Navigations/firstRoute';

const driver = {role: 'driver', vendor: null};
const shop = status => ({role: 'vendor', vendor: {status}});

test.each([
  ['nobody', {user: null, signedIn: false}, 'SignIn'],
  ['an expired sign-in', {user: driver, signedIn: false}, 'SignIn'],
  ['a new driver', {user: driver, onboarded: []}, 'Onboarding'],
  [
    'a driver part of the way in',
    {user: driver, onboarded: ['vehicle']},
    'Onboarding',
  ],
  ['a driver', {user: driver}, 'Tabs'],
  ['a pending shop', {user: shop('pending')}, 'ShopPending'],
  ['a suspended shop', {user: shop('suspended')}, 'ShopPending'],
  ['an approved shop', {user: shop('approved')}, 'Tabs'],
])('the first route for %s', (_who, session, route) => {
  expect(firstRoute({signedIn: true, onboarded: null, ...session})).toBe(route);
});
