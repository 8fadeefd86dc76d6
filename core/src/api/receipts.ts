import Joi from 'joi';
import {dispute, type Dispute} from './disputes';
import {endpoint} from './endpoint';
import {byId, day, id, instant, integer, listOf, shape, text} from './fields';
import {pageOf, pageQueryKeys, type PageQuery} from './page';
import {paymentKeys, paymentRefusals, type Payment} from './payments';
import {refusalKinds} from './refusals';

export const refundRefusals = refusalKinds({
  refund_window_closed: {
    status: 409,
    message: 'A payment can be refunded for 7 days.',
  },
  refund_too_large: {
    status: 409,
    message: 'That is more than is left to refund on this payment.',
  },
});

export interface Refund {
  id: string;
  payment_id: string;
  amount_cents: number;
  created_at: string;
}

export interface PaymentSummary extends Payment {
  refunded_cents: number;
  has_open_dispute: boolean;
}

export interface Receipt extends Payment {
  refunded_cents: number;
  refunds: Refund[];
  dispute: Dispute | null;
  /** Until then the driver may dispute it and the shop may refund it. */
  window_closes_at: string;
  window_open: boolean;
}

export interface PaymentSearch extends PageQuery {
  /** A day in the shop's time zone. */
  day?: string;
  receipt_number?: string;
}

export interface DayTakings {
  day: string;
  payment_count: number;
  paid_cents: number;
  /** What has been refunded, on any day, of that day's payments. */
  refunded_cents: number;
}

const refund = shape<Refund>({
  id,
  payment_id: id,
  amount_cents: integer,
  created_at: instant,
});

export const paymentSummary = shape<PaymentSummary>({
  ...paymentKeys,
  refunded_cents: integer,
  has_open_dispute: Joi.boolean(),
});

export const readReceipt = endpoint({
  method: 'GET',
  path: '/payments/:id',
  access: 'account',
  summary: 'A receipt, for the driver who paid or the shop that was paid',
  params: byId,
  reply: shape<Receipt>({
    ...paymentKeys,
    refunded_cents: integer,
    refunds: listOf(refund),
    dispute: dispute.allow(null),
    window_closes_at: instant,
    window_open: Joi.boolean(),
  }),
});

export const listPayments = endpoint({
  method: 'GET',
  path: '/payments',
  access: 'vendor',
  summary: "The shop's payments, newest first, by day or by receipt number",
  query: shape<PaymentSearch>({
    ...pageQueryKeys,
    day: day.optional(),
    receipt_number: text(40).optional(),
  }),
  reply: pageOf(paymentSummary),
});

export const readTakings = endpoint({
  method: 'GET',
  path: '/takings',
  access: 'vendor',
  summary: "Totals for one day in the shop's time zone; today unless given",
  query: shape<{day?: string}>({day: day.optional()}),
  reply: shape<DayTakings>({
    day,
    payment_count: integer,
    paid_cents: integer,
    refunded_cents: integer,
  }),
});

export const refundPayment = endpoint({
  method: 'POST',
  path: '/payments/:id/refunds',
  access: 'vendor',
  summary:
    'Refund a payment within 168 hours; all that is left unless an amount is given',
  idempotent: true,
  params: byId,
  body: shape<{amount_cents?: number}>({
    amount_cents: integer.min(1).optional(),
  }),
  reply: refund,
  refusals: [
    ...Object.values(refundRefusals),
    paymentRefusals.vendor_not_approved,
  ],
});
