import {deepStrictEqual} from 'node:assert';
import {SAMPLE_ACCOUNT} from '../support/books';
import * as model from './model';
import {HOUR, SECOND, WINDOW} from './model';

// Each function here makes one random operation, or nothing if there is nothing to act on:
// `predict` asks the model, `send` asks the server, and `learn` notes what the client learnt.
// `drivers` and `shops` are compared afterwards.

const UNKNOWN_CODE = {nonce: 'ZZZZZZZZZZZZZZZZ'};
const sidesOf = sale => ({drivers: [sale.driver], shops: [sale.shop]});
const aCode = ({dice, codes}) =>
  (dice.chance(0.98) && dice.recent(codes, 2)) || UNKNOWN_CODE;

function topUp(world) {
  const {dice} = world;
  const driver = dice.pick(world.drivers);
  const amount_cents = dice.chance(0.05)
    ? dice.pick([99, 100, 200_000, 200_001])
    : dice.between(100, 20_000);
  const key = world.newKey();
  return {
    drivers: [driver],
    // The first commit saves the card charge, and the second books it.
    commits: 2,
    predict: () => model.topUp(driver, amount_cents, key),
    send: () =>
      world.call(driver, 'POST', '/wallet/topup', {amount_cents}, key),
  };
}

function showCode(world) {
  const driver = world.dice.pick(world.drivers);
  return {
    predict: () => ({reply: {expires_in_ms: 60 * SECOND}}),
    send: () => world.call(driver, 'POST', '/pay-tokens'),
    learn: ({id, nonce}) =>
      world.codes.push({...model.newCode(driver, world.now()), id, nonce}),
  };
}

function scan(world) {
  const [shop, code] = [world.dice.pick(world.shops), aCode(world)];
  return {
    predict: () => model.scan(shop, code, world.now()),
    send: () => world.call(shop, 'POST', '/scans', {nonce: code.nonce}),
  };
}

function cancel(world) {
  const code = world.dice.recent(world.codes, 2);
  return (
    code && {
      predict: () => model.cancel(code),
      send: () => world.call(code.driver, 'DELETE', `/pay-tokens/${code.id}`),
    }
  );
}

function chargeOf(world, shop, code, amount_cents: number, key?: string) {
  const body = {nonce: code.nonce, service_type: 'Oil change', amount_cents};
  return {
    drivers: code.driver ? [code.driver] : [],
    shops: [shop],
    predict: () => model.charge(shop, code, amount_cents, key, world.now()),
    send: () => world.call(shop, 'POST', '/charges', body, key),
    learn(_reply, {record}) {
      if (!record.isKnown) world.sales.push(record);
      record.isKnown = true;
    },
    // The same key after a rescan, or by mistake for another amount.
    vary: () =>
      world.dice.chance(0.7)
        ? chargeOf(world, shop, aCode(world), amount_cents, key)
        : chargeOf(world, shop, code, amount_cents + 1, key),
  };
}

function charge(world) {
  const {dice} = world;
  const code = aCode(world);
  const shop = (dice.chance(0.9) && code.heldBy) || dice.pick(world.shops);
  const balance = code.driver?.balance ?? 0;
  const amount = dice.chance(0.2)
    ? dice.pick([-1, 0, 1, balance, balance + 1, 50_000, 50_001])
    : dice.between(1, 15_000);
  const key = dice.chance(0.9) ? world.newKey() : undefined;
  return chargeOf(world, shop, code, amount, key);
}

function refundOf(world, sale, amount_cents: number | undefined, key) {
  const path = `/payments/${sale.id}/refunds`;
  return {
    ...sidesOf(sale),
    predict: () => model.shopRefund(sale, amount_cents, key, world.now()),
    send: () => world.call(sale.shop, 'POST', path, {amount_cents}, key),
    vary: () =>
      refundOf(world, world.dice.recent(world.sales, 2), amount_cents, key),
  };
}

function refund(world) {
  const {dice} = world;
  const sale = dice.recent(world.sales, 5);
  if (!sale) return;
  const amount = dice.chance(0.25)
    ? undefined
    : dice.between(1, Math.ceil(sale.amount * 0.7));
  const key = dice.chance(0.9) ? world.newKey() : undefined;
  return refundOf(world, sale, amount, key);
}

function refundByOperator(world) {
  const sale = world.dice.recent(world.sales, 50);
  return (
    sale && {
      ...sidesOf(sale),
      predict: () => model.operatorRefund(sale),
      send: () => world.operate('payments refund', {receipt: sale.id}),
    }
  );
}

function dispute(world) {
  const sale = world.dice.recent(world.sales, 5);
  if (!sale) return;
  const body = {txn_id: sale.id, reason: 'Charged too much'};
  return {
    ...sidesOf(sale),
    predict: () => model.openDispute(sale, world.now()),
    send: () => world.call(sale.driver, 'POST', '/disputes', body),
    // The receipt gives the dispute's id even when the reply was lost.
    async afterwards() {
      if (!sale.dispute || sale.dispute.id) return;
      const receipt = await world.call(
        sale.driver,
        'GET',
        `/payments/${sale.id}`,
      );
      sale.dispute.id = receipt.reply.dispute.id;
      world.disputed.push(sale);
    },
  };
}

function closeDispute(world) {
  const sale = world.dice.recent(world.disputed, 3);
  if (!sale) return;
  const {id} = sale.dispute;
  const ways = {
    withdrawn: () =>
      world.call(sale.driver, 'POST', `/disputes/${id}/withdraw`),
    refunded: () => world.operate('disputes refund', {id}),
    rejected: () => world.operate('disputes reject', {id}),
  };
  const status = world.dice.pick(Object.keys(ways));
  return {
    ...sidesOf(sale),
    predict: () => model.closeDispute(sale, status),
    send: ways[status],
  };
}

async function noteRun(world, payouts) {
  const [{id}] = await world.server.operator('payouts list', {limit: 1});
  world.runs.push({id, status: 'prepared', payouts});
  for (const payout of payouts) {
    const {reply} = await world.call(payout.shop, 'GET', '/payouts?limit=1');
    const [{id: payoutId, amount_cents, payment_count}] = reply.items;
    deepStrictEqual(
      [amount_cents, payment_count],
      [payout.amount, payout.saleCount],
    );
    payout.id = payoutId;
  }
}

function payOut(world) {
  return {
    shops: world.shops,
    predict() {
      // A bank takes only so many files a day.
      world.server.clock.advance(HOUR);
      return model.payoutRun(world.shops, world.now());
    },
    async send() {
      const {reply, error} = await world.operate('payouts run');
      if (error) return {error};
      const payouts = reply.run?.payouts ?? [];
      return {
        reply: {
          paid: payouts.map(each => [each.vendor_id, each.amount_cents]),
          left_out: reply.left_out.map(shop => shop.vendor_id),
        },
      };
    },
    afterwards: applied =>
      applied?.payouts.length > 0 && noteRun(world, applied.payouts),
  };
}

function closeRun(world) {
  const run = world.dice.recent(world.runs, 2);
  const status = world.dice.chance(0.8) ? 'sent' : 'void';
  return (
    run && {
      shops: world.shops,
      predict: () => model.closeRun(run, status),
      send: () => world.operate(`payouts ${status}`, {run: run.id}),
    }
  );
}

function returnPayout(world) {
  const run = world.dice.recent(world.runs, 2);
  if (!run) return;
  const payout = world.dice.pick(run.payouts);
  return {
    shops: [payout.shop],
    predict: () => model.returnPayout(payout),
    send: () =>
      world.operate('payouts returned', {trace: payout.id, code: 'R03'}),
  };
}

function setBank(world) {
  const shop = world.dice.pick(world.shops);
  const account = String(world.dice.between(1_000, 9_999));
  const input = {...SAMPLE_ACCOUNT, email: shop.email, account};
  return {
    shops: [shop],
    predict: () => ({reply: {}, apply: () => (shop.bank = {last4: account})}),
    send: () => world.operate('vendors set-bank', input),
  };
}

function vet(world) {
  const {dice, shops} = world;
  const shop = shops.find(each => !each.isApproved) ?? dice.pick(shops);
  const isApproved = !shop.isApproved || dice.chance(0.5);
  const name = `vendors ${isApproved ? 'approve' : 'suspend'}`;
  return {
    predict: () => ({reply: {}, apply: () => (shop.isApproved = isApproved)}),
    send: () => world.operate(name, {email: shop.email}),
  };
}

/** Often to the very millisecond at which a code or a window ends, or the one before. */
function jumpClock(world) {
  const {dice, server} = world;
  const sale = dice.recent(world.sales, 5);
  const edge = dice.chance(0.7) ? aCode(world).endsAt : sale?.paidAt + WINDOW;
  const toEdge = edge - world.now() - dice.between(0, 1);
  const byMs =
    dice.chance(0.4) && toEdge > 0
      ? toEdge
      : dice.between(1, dice.chance(0.8) ? 70 * SECOND : 72 * HOUR);
  return {
    shops: byMs > HOUR ? [sale?.shop ?? world.shops[0]] : [],
    isLocal: true,
    predict: () => ({reply: {}}),
    async send() {
      server.clock.advance(byMs);
      if (dice.chance(0.05)) await server.runJob('release-payable-payments');
      return {reply: {}};
    },
  };
}

/** A request whose answer never came, or any old one again. */
function retry({dice, unanswered, sent}) {
  const earlier = unanswered.shift() ?? dice.recent(sent, 20);
  return earlier?.vary && dice.chance(0.2)
    ? {...earlier.vary(), name: earlier.name}
    : earlier;
}

const WEIGHTS = new Map([
  [showCode, 36],
  [scan, 20],
  [charge, 50],
  [retry, 28],
  [topUp, 12],
  [jumpClock, 16],
  [refund, 12],
  [dispute, 7],
  [closeDispute, 6],
  [cancel, 3],
  [payOut, 2],
  [closeRun, 2],
  [setBank, 2],
  [vet, 2],
  [returnPayout, 1],
  [refundByOperator, 1],
]);
const makers = [...WEIGHTS].flatMap(([make, weight]) =>
  Array(weight).fill(make),
);

export function nextOperation(world) {
  const make = world.dice.pick(makers);
  const operation = make(world);
  return operation ? {name: make.name, ...operation} : nextOperation(world);
}
