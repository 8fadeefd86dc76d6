import Joi from 'joi';
import {endpoint} from './endpoint';
import {
  byId,
  done,
  id,
  instant,
  integer,
  listOf,
  oneOf,
  shape,
  text,
} from './fields';
import {refusalKinds} from './refusals';

export const PAY_CODE_STATES = ['ready', 'scanned', 'paid', 'ended'] as const;
/** A held request for pay activity answers within this time, inside the app's time-out. */
export const PAY_ACTIVITY_WAIT_MS = 10_000;

export const paymentRefusals = refusalKinds({
  vendor_not_approved: {status: 403},
  token_unknown: {
    status: 404,
    message: 'That is not a pay code. Check it and try again.',
  },
  token_used: {status: 409},
  token_expired: {status: 410},
  insufficient_funds: {status: 402},
});

export interface PayToken {
  id: string;
  nonce: string;
  expires_at: string;
  /** Count down from this, since the phone's clock may be wrong. */
  expires_in_ms: number;
}

/** What a charge settles. It never changes, so a replay gives the same reply. */
export interface Payment {
  id: string;
  receipt_number: string;
  vendor_id: string;
  business_name: string;
  service_type: string;
  amount_cents: number;
  test_money: boolean;
  created_at: string;
}

export interface PayCodeActivity {
  id: string;
  /** `ended` is expired, cancelled or refused three times. */
  state: (typeof PAY_CODE_STATES)[number];
  /** The shop that scanned it. */
  business_name: string | null;
  expires_in_ms: number;
  payment: Payment | null;
}

export interface PayActivity {
  /** Send it back as `seen` to wait for the next change. */
  version: string;
  balance_cents: number;
  /** The driver's codes of the last ten minutes, newest first. */
  codes: PayCodeActivity[];
}

export interface Scan {
  held_until: string;
  hold_ends_in_ms: number;
  /** This driver's latest payment to this shop, if it was in the last ten minutes. */
  recent_payment: Payment | null;
}

export interface Charge {
  nonce: string;
  service_type: string;
  amount_cents: number;
}

const nonce = Joi.string().max(200);
export const serviceType = text(80);

export const paymentKeys = {
  id,
  receipt_number: Joi.string(),
  vendor_id: id,
  business_name: Joi.string(),
  service_type: Joi.string(),
  amount_cents: integer,
  test_money: Joi.boolean(),
  created_at: instant,
};
const payment = shape<Payment>(paymentKeys);

export const issuePayToken = endpoint({
  method: 'POST',
  path: '/pay-tokens',
  access: 'driver',
  summary: 'Get a single-use pay code that lives 60 seconds',
  reply: shape<PayToken>({
    id,
    nonce,
    expires_at: instant,
    expires_in_ms: integer,
  }),
});

export const cancelPayToken = endpoint({
  method: 'DELETE',
  path: '/pay-tokens/:id',
  access: 'driver',
  summary: 'End a pay code, scanned or not',
  params: byId,
  reply: done,
  refusals: [paymentRefusals.token_used],
});

export const watchPayActivity = endpoint({
  method: 'GET',
  path: '/pay-activity',
  access: 'driver',
  summary:
    'The state of recent pay codes; with `seen`, waits up to 10 seconds for a change',
  query: shape<{seen?: string}>({seen: Joi.string().max(100).optional()}),
  reply: shape<PayActivity>({
    version: Joi.string(),
    balance_cents: integer,
    codes: listOf(
      shape<PayCodeActivity>({
        id,
        state: oneOf(PAY_CODE_STATES),
        business_name: Joi.string().allow(null),
        expires_in_ms: integer,
        payment: payment.allow(null),
      }),
    ),
  }),
});

export const scanPayCode = endpoint({
  method: 'POST',
  path: '/scans',
  access: 'vendor',
  summary: 'Check a pay code and hold it for this shop for 120 seconds',
  body: shape<{nonce: string}>({nonce}),
  reply: shape<Scan>({
    held_until: instant,
    hold_ends_in_ms: integer,
    recent_payment: payment.allow(null),
  }),
  refusals: [
    paymentRefusals.vendor_not_approved,
    paymentRefusals.token_unknown,
    paymentRefusals.token_used,
    paymentRefusals.token_expired,
  ],
});

export const createCharge = endpoint({
  method: 'POST',
  path: '/charges',
  access: 'vendor',
  summary: "Move money from the driver's wallet to this shop",
  idempotent: true,
  // An amount out of range is `insufficient_funds`, so it has no bounds here.
  body: shape<Charge>({
    nonce,
    service_type: serviceType,
    amount_cents: integer.unsafe(),
  }),
  reply: payment,
  refusals: Object.values(paymentRefusals),
});
