import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@vms/core/duration';
import {describe, expect, test} from 'vitest';
import {SLOW_CARD_DELAY_MS} from '../../src/cards/testCards';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';
import {useServerWithSwitch} from '../support/withSwitch';

const PROCESSORS = {
  'the test card': {
    useServer: useTestServer,
    finishSlowCharge: server => server.clock.advance(SLOW_CARD_DELAY_MS),
  },
  'the card switch': {
    useServer: useServerWithSwitch,
    finishSlowCharge: ({cardSwitch}, userId) =>
      cardSwitch.update(cardSwitch.charges(userId)[0], {status: 'succeeded'}),
  },
};

describe.each(Object.keys(PROCESSORS))('%s', name => {
  const {useServer, finishSlowCharge} = PROCESSORS[name];
  const server = useServer();
  const cards = () => server.services.cards;

  async function chargeOn(testCard: string) {
    const setup = {id: randomUUID(), userId: randomUUID()};
    const page = await cards().startSetup(setup, server.url);
    await ok(server.nobody.post(page, {test_card: testCard}));
    const {cardRef} = await cards().readSetup(setup);
    return {
      id: randomUUID(),
      userId: setup.userId,
      cardRef,
      amountCents: 5_000,
    };
  }
  async function sentCharge(testCard = 'approves') {
    const charge = await chargeOn(testCard);
    await cards().charge(charge);
    return charge;
  }
  const refundOf = (charge, amountCents: number) => ({
    id: randomUUID(),
    chargeId: charge.id,
    amountCents,
  });
  const SUCCEEDED = {status: 'succeeded'};
  const REFUSED = {status: 'refused', reason: expect.any(String)};

  test('a card page is pending until a card is entered, and belongs to one driver', async () => {
    const setup = {id: randomUUID(), userId: randomUUID()};
    expect(await cards().readSetup(setup)).toEqual({status: 'failed'});
    const page = await cards().startSetup(setup, server.url);
    expect(await cards().readSetup(setup)).toEqual({status: 'pending'});

    await ok(server.nobody.post(page, {test_card: 'approves'}));
    expect(await cards().readSetup(setup)).toEqual({
      status: 'succeeded',
      cardRef: expect.any(String),
      label: expect.any(String),
    });
    expect(await cards().readSetup({...setup, userId: randomUUID()})).toEqual({
      status: 'failed',
    });
  });

  test.each([
    ['approves', 'succeeded'],
    ['declines', 'failed'],
    ['slow', 'pending'],
  ])('a card that %s is %s, however often asked', async (card, status) => {
    const charge = await chargeOn(card);
    expect(await cards().readCharge(charge)).toBeNull();
    expect(
      await Promise.all([cards().charge(charge), cards().charge(charge)]),
    ).toEqual([{status}, {status}]);
    expect(await cards().readCharge(charge)).toEqual({status});
  });

  test('a slow charge succeeds later', async () => {
    const charge = await sentCharge('slow');
    finishSlowCharge(server, charge.userId);
    expect(await cards().readCharge(charge)).toEqual(SUCCEEDED);
    expect(await cards().charge(charge)).toEqual(SUCCEEDED);
  });

  test("one driver cannot charge another's card", async () => {
    const charge = {...(await chargeOn('approves')), userId: randomUUID()};
    expect(await cards().charge(charge)).toEqual({status: 'failed'});
  });

  test('refunds count once each and never total more than the charge', async () => {
    const charge = await sentCharge();
    const first = refundOf(charge, 2_000);
    expect(await cards().readRefund(first.id)).toBeNull();
    expect(await cards().refund(first)).toEqual(SUCCEEDED);
    expect(await cards().refund(first)).toEqual(SUCCEEDED);
    expect(await cards().readRefund(first.id)).toEqual(SUCCEEDED);
    expect(await cards().refund(refundOf(charge, 3_001))).toEqual(REFUSED);

    const rest = refundOf(charge, 3_000);
    expect(await cards().refund(rest)).toEqual(SUCCEEDED);
    expect(await cards().refund(rest)).toEqual(SUCCEEDED);
    expect(await cards().refund(refundOf(charge, 1))).toEqual(REFUSED);
  });

  test('an unknown, declined or pending charge cannot be refunded', async () => {
    for (const charge of [
      {id: randomUUID()},
      await sentCharge('declines'),
      await sentCharge('slow'),
    ])
      expect(await cards().refund(refundOf(charge, 100))).toEqual(REFUSED);
  });

  test('a charge over a year old is refused, but its earlier refund still stands', async () => {
    const charge = await sentCharge();
    server.clock.advance(365 * DAY_MS);
    const inTime = refundOf(charge, 100);
    expect(await cards().refund(inTime)).toEqual(SUCCEEDED);
    server.clock.advance(DAY_MS);
    expect(await cards().refund(refundOf(charge, 100))).toEqual(REFUSED);
    expect(await cards().refund(inTime)).toEqual(SUCCEEDED);
  });

  test("a forgotten customer's card cannot be charged, and forgetting may be repeated", async () => {
    const charge = await chargeOn('approves');
    for (const userId of [charge.userId, charge.userId, randomUUID()])
      await cards().forgetCustomer(userId);
    expect(await cards().charge(charge)).toEqual({status: 'failed'});
  });
});
