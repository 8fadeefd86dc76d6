import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  advanceSale,
  hasUnfinishedBill,
  isChargeRefusal,
  NEW_SALE,
} from '../../src/counter/sale';

const after = (events, sale = NEW_SALE) => events.reduce(advanceSale, sale);
const scanned = nonce => ({
  type: 'scanned',
  nonce,
  at: 1_000,
  scan: {hold_ends_in_ms: 120_000, recent_payment: null},
});
const typed = {type: 'typed', draft: {service: 'Brakes', amount: '45'}};
const confirmed = (billCents, freshKey) => ({
  type: 'confirmed',
  service: 'Brakes',
  billCents,
  freshKey,
});
const paid = key => ({
  type: 'paid',
  key,
  payment: {id: `paid-${key}`, service_type: 'Brakes'},
});
const refused = (key, reason) => ({type: 'refused', key, reason});
const charging = after([scanned('A'), typed, confirmed(4_500, 'K')]);

describe('a charge in flight', () => {
  test('ignores a second tap, a rescan, a close and answers to other keys', () => {
    const events = [
      confirmed(4_500, 'L'),
      {type: 'rescan'},
      scanned('B'),
      {type: 'closed'},
      paid('L'),
      refused('L', 'token_used'),
    ];
    expect(after(events, charging)).toBe(charging);
  });

  test('stays in doubt, with its key and request, until the server answers', () => {
    const saved = JSON.stringify(
      after([{type: 'unanswered', key: 'K'}], charging),
    );
    expect(JSON.parse(saved).step).toEqual({...charging.step, inDoubt: true});
    expect(after([paid('K')], JSON.parse(saved)).step.name).toBe('paid');
  });

  test.each(['unauthorized', 'rate_limited', 'unavailable', 'not_found'])(
    '%s proves nothing about it',
    code => expect(isChargeRefusal(code)).toBe(false),
  );
});

describe('a refusal', () => {
  test('keeps what was typed, and the key, for the next scan', () => {
    const sale = after(
      [refused('K', 'token_expired'), {type: 'rescan'}, scanned('B')],
      charging,
    );
    expect(sale.draft).toEqual(typed.draft);
    expect(hasUnfinishedBill(sale)).toBe(true);
    expect(after([confirmed(4_500, 'L')], sale).step).toMatchObject({
      key: 'K',
      charge: {nonce: 'B'},
    });
  });

  test('for funds leaves the code usable until the third', () => {
    const short = refused('K', 'insufficient_funds');
    const again = [{type: 'amend'}, confirmed(4_000, 'L'), short];
    const second = after([short, ...again], charging);
    expect(second.step.code.nonce).toBe('A');
    expect(after(again, second).step.code).toBeNull();
  });

  test('gives up a key that paid for something else', () => {
    const sale = after([refused('K', 'idempotency_mismatch')], charging);
    expect(sale.unspentKey).toBeNull();
  });
});

test('a split bill is paid exactly, each part on its own code and key', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 400_000}), bill => {
      const parts = [];
      let sale = NEW_SALE;
      for (let left = bill; left > 0;) {
        const key = `K${parts.length}`;
        sale = after([scanned(`N${key}`), confirmed(left, key)], sale);
        expect(sale.step.key).toBe(key);
        parts.push(sale.step.charge.amount_cents);
        sale = after([paid(key), {type: 'rescan'}], sale);
        left = Number(sale.draft.amount.replace('.', ''));
      }
      expect(parts.reduce((sum, cents) => sum + cents)).toBe(bill);
      expect(Math.max(...parts)).toBeLessThanOrEqual(50_000);
      expect(parts).toHaveLength(Math.ceil(bill / 50_000));
      expect(sale).toEqual(NEW_SALE);
    }),
    {seed: 1},
  );
});

test('whatever the clerk does, a new key is sent only after the last one paid', () => {
  const moves = fc.constantFrom(
    () => scanned('A'),
    (_key, turn) => confirmed(4_500, `K${turn}`),
    key => ({type: 'unanswered', key}),
    key => paid(key),
    key => refused(key, 'insufficient_funds'),
    key => refused(key, 'token_expired'),
    ...['amend', 'rescan', 'closed'].map(type => () => ({type})),
  );
  fc.assert(
    fc.property(fc.array(moves, {minLength: 200, maxLength: 200}), script => {
      let sale = NEW_SALE;
      let openKey = null;
      const spent = [];
      script.forEach((move, turn) => {
        sale = advanceSale(sale, move(openKey, turn));
        if (sale.step.name === 'charging') {
          openKey ??= sale.step.key;
          expect(sale.step.key).toBe(openKey);
          expect(spent).not.toContain(openKey);
        } else if (sale.step.name === 'paid' && openKey) {
          spent.push(openKey);
          openKey = null;
        }
      });
    }),
    {seed: 1},
  );
});
