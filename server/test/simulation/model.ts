// The rules as the manual states them, on plain objects. It shares no code with the server.
// Each rule returns {error} or {reply}, and an `apply` if anything would change.

export const SECOND = 1_000;
export const HOUR = 3_600 * SECOND;
export const WINDOW = 168 * HOUR;

const refuse = (error: string) => ({error});
const sum = (items, cents) =>
  items.reduce((total, item) => total + cents(item), 0);
const left = sale => sale.amount - sale.refunded;

export const newDriver = () => ({balance: 0, keys: new Map()});

export const newShop = () => ({
  isApproved: true,
  bank: null,
  unpaidSales: [],
  // Returned payouts, less refunds of sales that were already paid out.
  carried: 0,
  carriedSaleCount: 0,
  returned: 0,
  totals: {prepared: 0, sent: 0, returned: 0},
  chargeKeys: new Map(),
  refundKeys: new Map(),
});

export const newCode = (driver, now: number) => ({
  driver,
  endsAt: now + 60 * SECOND,
  refusals: 0,
});

export function topUp(driver, amount: number, key: string) {
  if (amount < 100 || amount > 200_000) return refuse('invalid_request');
  const reply = {amount_cents: amount, status: 'succeeded'};
  if (driver.keys.has(key)) return {reply};
  return {
    reply,
    apply() {
      driver.keys.set(key, amount);
      driver.balance += amount;
    },
  };
}

function codeProblem(code, shop, now: number) {
  if (!shop.isApproved) return 'vendor_not_approved';
  if (!code.driver) return 'token_unknown';
  if (code.isPaid) return 'token_used';
  if (code.isCancelled || code.refusals >= 3 || now >= code.endsAt)
    return 'token_expired';
  if (code.heldBy && code.heldBy !== shop) return 'token_used';
}

export function scan(shop, code, now: number) {
  const problem = codeProblem(code, shop, now);
  if (problem) return refuse(problem);
  const endsAt = code.heldBy ? code.endsAt : now + 120 * SECOND;
  return {
    reply: {hold_ends_in_ms: endsAt - now},
    apply: () => Object.assign(code, {heldBy: shop, endsAt}),
  };
}

export function cancel(code) {
  if (code.isPaid) return refuse('token_used');
  return {reply: {}, apply: () => (code.isCancelled = true)};
}

export function charge(shop, code, amount: number, key, now: number) {
  const paid = shop.chargeKeys.get(key);
  if (paid) {
    const isSame =
      paid.amount === amount && (!code.driver || code.driver === paid.driver);
    return isSame
      ? {reply: {amount_cents: amount}, record: paid}
      : refuse('idempotency_mismatch');
  }
  const problem = codeProblem(code, shop, now);
  if (problem) return refuse(problem);
  const {driver} = code;
  if (amount < 1 || amount > 50_000 || amount > driver.balance)
    return {error: 'insufficient_funds', apply: () => (code.refusals += 1)};

  const sale = {driver, shop, amount, refunded: 0, paidAt: now};
  return {
    reply: {amount_cents: amount},
    record: sale,
    apply() {
      code.isPaid = true;
      driver.balance -= amount;
      shop.unpaidSales.push(sale);
      if (key) shop.chargeKeys.set(key, sale);
    },
  };
}

function giveBack(sale, amount: number) {
  sale.refunded += amount;
  sale.driver.balance += amount;
  if (sale.isPaidOut) sale.shop.carried -= amount;
  if (left(sale) === 0 && sale.dispute?.status === 'open')
    sale.dispute.status = 'refunded';
}

export function shopRefund(sale, asked: number | undefined, key, now: number) {
  const {shop} = sale;
  const earlier = shop.refundKeys.get(key);
  if (earlier) {
    const isSame =
      earlier.sale === sale &&
      (asked ? asked === earlier.amount : left(sale) === 0);
    return isSame
      ? {reply: {amount_cents: earlier.amount}, record: earlier}
      : refuse('idempotency_mismatch');
  }
  if (!shop.isApproved) return refuse('vendor_not_approved');
  if (now >= sale.paidAt + WINDOW) return refuse('refund_window_closed');
  const amount = asked ?? left(sale);
  if (amount === 0 || amount > left(sale)) return refuse('refund_too_large');

  const refund = {sale, amount};
  return {
    reply: {amount_cents: amount},
    record: refund,
    apply() {
      giveBack(sale, amount);
      if (key) shop.refundKeys.set(key, refund);
    },
  };
}

export function operatorRefund(sale) {
  const amount = left(sale);
  return {reply: {amount_cents: amount}, apply: () => giveBack(sale, amount)};
}

export function openDispute(sale, now: number) {
  if (sale.dispute) return refuse('already_disputed');
  if (now >= sale.paidAt + WINDOW) return refuse('dispute_window_closed');
  if (left(sale) === 0) return refuse('already_refunded');
  return {
    reply: {status: 'open'},
    apply: () => (sale.dispute = {status: 'open'}),
  };
}

export function closeDispute(sale, status: string) {
  const {dispute} = sale;
  if (dispute.status === status) return {reply: {status}};
  if (dispute.status !== 'open')
    return refuse(status === 'withdrawn' ? 'dispute_decided' : 'refused');
  return {
    reply: {status},
    apply() {
      if (status === 'refunded') giveBack(sale, left(sale));
      dispute.status = status;
    },
  };
}

const payableSales = (shop, now: number) =>
  shop.unpaidSales.filter(
    sale => now >= sale.paidAt + WINDOW && sale.dispute?.status !== 'open',
  );

export function shopMoney(shop, now: number) {
  const balance = shop.carried + sum(shop.unpaidSales, left);
  const payable = shop.carried + sum(payableSales(shop, now), left);
  return {
    balance_cents: balance,
    held_cents: balance - payable,
    payable_cents: payable,
    prepared_cents: shop.totals.prepared,
    sent_cents: shop.totals.sent,
    returned_cents: Math.max(0, Math.min(shop.returned, payable)),
    bank_last4: shop.bank?.last4 ?? null,
  };
}

export function payoutRun(shops, now: number) {
  const owed = shops.filter(shop => shopMoney(shop, now).payable_cents > 0);
  const canBePaid = shop => shop.isApproved && shop.bank;
  const payouts = owed.filter(canBePaid).map(shop => ({
    shop,
    bank: shop.bank,
    status: 'prepared',
    amount: shopMoney(shop, now).payable_cents,
    saleCount: shop.carriedSaleCount + payableSales(shop, now).length,
  }));
  return {
    payouts,
    reply: {
      paid: payouts.map(({shop, amount}) => [shop.id, amount]),
      left_out: owed.filter(shop => !canBePaid(shop)).map(shop => shop.id),
    },
    apply() {
      for (const {shop, amount} of payouts) {
        for (const sale of payableSales(shop, now)) sale.isPaidOut = true;
        shop.unpaidSales = shop.unpaidSales.filter(sale => !sale.isPaidOut);
        Object.assign(shop, {carried: 0, carriedSaleCount: 0, returned: 0});
        shop.totals.prepared += amount;
      }
    },
  };
}

function movePayout(payout, status: string) {
  const {shop, amount} = payout;
  shop.totals[payout.status] -= amount;
  shop.totals[status] += amount;
  payout.status = status;
  if (status !== 'returned') return;
  shop.carried += amount;
  shop.returned += amount;
  shop.carriedSaleCount += payout.saleCount;
}

export function closeRun(run, status: 'sent' | 'void') {
  if (run.status === status) return {reply: {status}};
  if (run.status !== 'prepared') return refuse('refused');
  return {
    reply: {status},
    apply() {
      run.status = status;
      for (const payout of run.payouts)
        movePayout(payout, status === 'sent' ? 'sent' : 'returned');
    },
  };
}

export function returnPayout(payout) {
  const reply = {amount_cents: payout.amount};
  if (payout.status === 'prepared') return refuse('refused');
  if (payout.status === 'returned') return {reply};
  return {
    reply,
    apply() {
      movePayout(payout, 'returned');
      if (payout.shop.bank === payout.bank) payout.shop.bank = null;
    },
  };
}
