import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@vms/core/duration';
import Fastify from 'fastify';
import Joi from 'joi';

const API_KEY = 'sample-switch-key';
const ourId = Joi.string().pattern(/^(pay|ref)_[A-Za-z0-9]{26}$/);

// Joi refuses any key that is not listed, which catches a misspelt field.
const anyPayment = Joi.object({
  payment_id: ourId,
  customer_id: Joi.string().max(64),
  currency: 'USD',
  profile_id: Joi.string().optional(),
});
const paymentRequest = Joi.alternatives(
  anyPayment.keys({
    amount: 0,
    confirm: false,
    payment_link: true,
    payment_type: 'setup_mandate',
    setup_future_usage: 'off_session',
    return_url: Joi.string().uri(),
    session_expiry: Joi.number().max(7_890_000).optional(),
  }),
  anyPayment.keys({
    amount: Joi.number().integer().min(1),
    confirm: true,
    off_session: true,
    capture_method: 'automatic',
    recurring_details: {type: 'payment_method_id', data: Joi.string()},
  }),
);
const refundRequest = Joi.object({
  payment_id: ourId,
  refund_id: ourId,
  amount: Joi.number().integer().min(1),
  refund_type: Joi.valid('instant', 'scheduled'),
  reason: Joi.valid('duplicate', 'fraudulent', 'requested_by_customer'),
});

const CARD_ANSWERS = {
  approves: {status: 'succeeded'},
  declines: {status: 'failed', error_code: 'card_declined'},
  // How the switch reports its processor's time-out.
  slow: {
    status: 'processing',
    error_code: 'TIMEOUT',
    error_message: '<html>504</html>',
  },
};

const switchError = (statusCode: number, code: string) =>
  Object.assign(new Error(`Sample message for ${code}`), {statusCode, code});

function checked(schema, body) {
  const {error} = schema.validate(body, {presence: 'required', convert: false});
  if (error) throw switchError(400, 'IR_06');
  return body;
}

function update(payment, change) {
  const amount_received = change.status === 'succeeded' ? payment.amount : null;
  return Object.assign(payment, {amount_received, error_code: null}, change);
}

/**
 * Our own model of Hyperswitch's v1 API, written from its documentation. It
 * shows that the adapter agrees with that reading, not with a real switch.
 */
export async function startSwitchStandIn(clock) {
  const payments = new Map();
  const refunds = new Map();
  const cards = new Map();
  const erased = new Set();
  const http = Fastify({forceCloseConnections: true});
  const standIn = {
    url: '',
    env: {},
    payments,
    refunds,
    /** Every API call: `{method, url, body}`, then `status` and `reply`. */
    calls: [],
    /** The next charge's fields, instead of what its card would answer. */
    nextCharge: undefined,
    nextRefundStatus: undefined,
    /**
     * Applied to calls until cleared: `{method?, status?, code?, body?, hang?}`.
     * With `afterWork`, the switch does the work and only the reply goes wrong.
     */
    fault: undefined,
    charges: (userId: string) =>
      [...payments.values()].filter(
        payment => payment.amount > 0 && payment.customer_id === userId,
      ),
    update,
    close: () => http.close(),
  };

  function faultFor(request, afterWork: boolean) {
    const {fault} = standIn;
    const applies =
      fault &&
      request.call &&
      (fault.method ?? request.method) === request.method &&
      Boolean(fault.afterWork) === afterWork;
    return applies ? fault : undefined;
  }
  const forever = () => new Promise(() => {});
  const errorBody = ({code, message = 'Sample fault'}) => ({
    error: {type: 'invalid_request', message, code},
  });

  http.addHook('preHandler', async (request, reply) => {
    if (request.url.startsWith('/link/')) return;
    const {method, url, body} = request;
    standIn.calls.push((request.call = {method, url, body}));
    if (request.headers['api-key'] !== API_KEY) throw switchError(401, 'IR_01');
    const fault = faultFor(request, false);
    if (fault?.hang) await forever();
    if (fault)
      return reply.code(fault.status).send(fault.body ?? errorBody(fault));
  });
  http.addHook('onSend', async (request, reply, payload) => {
    if (request.call)
      Object.assign(request.call, {status: reply.statusCode, reply: payload});
    const fault = faultFor(request, true);
    if (!fault) return payload;
    if (fault.hang) await forever();
    reply.code(fault.status);
    return fault.body ?? JSON.stringify(errorBody(fault));
  });
  http.setErrorHandler((error, _request, reply) =>
    reply.code(error.statusCode ?? 500).send(errorBody(error)),
  );
  http.setNotFoundHandler(() => Promise.reject(switchError(404, 'IR_02')));

  function found(records, id: string) {
    if (!records.has(id)) throw switchError(404, 'HE_02');
    return records.get(id);
  }

  http.post('/payments', async request => {
    const {payment_id, customer_id, amount, currency, ...rest} = checked(
      paymentRequest,
      request.body,
    );
    if (payments.has(payment_id)) throw switchError(400, 'HE_01');
    const payment = {
      ...{payment_id, customer_id, amount, currency, net_amount: amount},
      ...{amount_capturable: 0, attempt_count: 1, refunds: null},
      ...{payment_method_id: null, payment_method_data: null},
      created: clock.now().toISOString(),
      setup_future_usage: rest.setup_future_usage ?? null,
    };
    if (rest.payment_link) {
      const link = `${standIn.url}/link/${payment_id}`;
      update(payment, {
        status: 'requires_payment_method',
        payment_link: {link, payment_link_id: `plink_${payment_id}`},
      });
    } else {
      const card = found(cards, rest.recurring_details.data);
      if (card.customer_id !== customer_id) throw switchError(400, 'IR_16');
      update(payment, standIn.nextCharge ?? CARD_ANSWERS[card.name]);
      standIn.nextCharge = undefined;
    }
    payments.set(payment_id, payment);
    return payment;
  });
  http.get('/payments/:id', async ({params}) => found(payments, params.id));

  // The card page. It takes the same choice as the test card's page.
  http.post('/link/:id', async ({params, body}) => {
    const setup = found(payments, params.id);
    const payment_method_id = `pm_${randomUUID()}`;
    const {customer_id} = setup;
    cards.set(payment_method_id, {name: body.test_card, customer_id});
    return update(setup, {
      status: 'succeeded',
      payment_method_id,
      payment_method_status: 'active',
      payment_method_data: {card: {last4: '4242', card_network: 'Visa'}},
    });
  });

  http.post('/refunds', async ({body}) => {
    const {refund_id, payment_id, amount} = checked(refundRequest, body);
    const payment = found(payments, payment_id);
    if (payment.status !== 'succeeded') throw switchError(400, 'HE_03');
    if (clock.now() - Date.parse(payment.created) > 365 * DAY_MS)
      throw switchError(422, 'IR_05');
    // The amount is checked first, so repeating a full refund does not say "duplicate".
    const refunded = [...refunds.values()]
      .filter(each => each.payment_id === payment_id)
      .filter(each => each.status !== 'failed')
      .reduce((total, each) => total + each.amount, 0);
    if (refunded + amount > payment.amount) throw switchError(400, 'IR_13');
    if (refunds.has(refund_id)) throw switchError(400, 'HE_01');
    refunds.set(refund_id, {
      ...{refund_id, payment_id, amount, currency: 'USD', connector: 'sample'},
      status: standIn.nextRefundStatus ?? 'succeeded',
    });
    standIn.nextRefundStatus = undefined;
    return refunds.get(refund_id);
  });
  http.get('/refunds/:id', async ({params}) => found(refunds, params.id));

  http.delete('/customers/:id', async ({params: {id}}) => {
    if (erased.has(id)) throw switchError(400, 'IR_11');
    if (![...payments.values()].some(payment => payment.customer_id === id))
      throw switchError(404, 'HE_02');
    erased.add(id);
    for (const [ref, card] of cards)
      if (card.customer_id === id) cards.delete(ref);
    return {
      customer_id: id,
      customer_deleted: true,
      address_deleted: true,
      payment_methods_deleted: true,
    };
  });

  standIn.url = await http.listen({host: '127.0.0.1', port: 0});
  standIn.env = {CARD_SWITCH_URL: standIn.url, CARD_SWITCH_API_KEY: API_KEY};
  return standIn;
}
