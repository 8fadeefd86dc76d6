import {expect, test} from 'vitest';
import {advanceVisit, NEW_VISIT, payViewOf} from '../../src/counter/payView';

const visitAfter = (...events) => events.reduce(advanceVisit, NEW_VISIT);
const viewAfter = (...events) => payViewOf(visitAfter(...events));
const issued = id => ({type: 'issued', code: {id, nonce: id, diesAt: 60_000}});
const dismissed = id => ({type: 'dismissed', id});
const heard = states => ({
  type: 'heard',
  activity: Object.entries(states).map(([id, state]) => ({
    id,
    state,
    business_name: state === 'ready' ? null : 'Sample Garage',
    payment: state === 'paid' ? {id: `payment-${id}`} : null,
  })),
});

test('a code shows before the server reports on it, and not once it has ended', () => {
  expect(viewAfter(issued('a'), heard({})).code.id).toBe('a');
  expect(viewAfter(issued('a'), heard({a: 'ended'})).name).toBe('waiting');
  expect(viewAfter(issued('a'), {type: 'dropped'}).name).toBe('waiting');
});

test('the code that was scanned may be an earlier one', () => {
  const scan = [issued('a'), issued('b'), heard({b: 'ready', a: 'scanned'})];
  expect(viewAfter(...scan)).toMatchObject({name: 'scanned', id: 'a'});
  expect(viewAfter(...scan, dismissed('a')).code.id).toBe('b');
});

test('a payment from before this visit is not news', () => {
  expect(viewAfter(issued('b'), heard({a: 'paid'})).name).toBe('code');
});

test('a scan from before this visit ends in its receipt', () => {
  expect(viewAfter(heard({a: 'scanned'}), heard({a: 'paid'})).name).toBe(
    'paid',
  );
});

test('a payment made while the screen was away shows once', () => {
  const away = [issued('a'), {type: 'dropped'}, heard({a: 'paid'})];
  expect(viewAfter(...away).payment.id).toBe('payment-a');
  expect(viewAfter(...away, dismissed('a')).name).toBe('waiting');
});

test('a scan that ends unpaid is explained, unless the driver cancelled it', () => {
  const scan = [issued('a'), heard({a: 'scanned'})];
  const ended = heard({a: 'ended'});
  expect(visitAfter(...scan, ended).lapsedShop).toBe('Sample Garage');
  expect(visitAfter(...scan, dismissed('a'), ended).lapsedShop).toBeNull();
  expect(visitAfter(...scan, ended, dismissed('a')).lapsedShop).toBeNull();
});
