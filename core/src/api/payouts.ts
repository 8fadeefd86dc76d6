import Joi from 'joi';
import {endpoint} from './endpoint';
import {byId, id, instant, integer, oneOf, shape} from './fields';
import {pageOf, pageQuery} from './page';
import {paymentSummary} from './receipts';

export const PAYOUT_STATUSES = ['prepared', 'sent', 'returned'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

export interface ShopBalance {
  /** Held plus payable. It is negative when refunds outran sales. */
  balance_cents: number;
  /** Inside the refund window, or under an open dispute. */
  held_cents: number;
  payable_cents: number;
  /** In a bank file that has not been marked sent. */
  prepared_cents: number;
  sent_cents: number;
  /** Came back from the bank and has not been paid out again. It is part of payable. */
  returned_cents: number;
  /** The last four digits of the account that payouts go to. */
  bank_last4: string | null;
}

export interface Payout {
  id: string;
  amount_cents: number;
  status: PayoutStatus;
  payment_count: number;
  bank_last4: string;
  return_reason: string | null;
  created_at: string;
  sent_at: string | null;
}

const payout = shape<Payout>({
  id,
  amount_cents: integer,
  status: oneOf(PAYOUT_STATUSES),
  payment_count: integer,
  bank_last4: Joi.string(),
  return_reason: Joi.string().allow(null),
  created_at: instant,
  sent_at: instant.allow(null),
});

export const readShopBalance = endpoint({
  method: 'GET',
  path: '/shop-balance',
  access: 'vendor',
  summary: "Where the shop's money stands",
  reply: shape<ShopBalance>({
    balance_cents: integer,
    held_cents: integer,
    payable_cents: integer,
    prepared_cents: integer,
    sent_cents: integer,
    returned_cents: integer,
    bank_last4: Joi.string().allow(null),
  }),
});

export const listPayouts = endpoint({
  method: 'GET',
  path: '/payouts',
  access: 'vendor',
  summary: "The shop's payouts, newest first",
  query: pageQuery,
  reply: pageOf(payout),
});

export const readPayout = endpoint({
  method: 'GET',
  path: '/payouts/:id',
  access: 'vendor',
  summary: 'One payout',
  params: byId,
  reply: payout,
});

export const listPayoutPayments = endpoint({
  method: 'GET',
  path: '/payouts/:id/payments',
  access: 'vendor',
  summary: 'The payments that a payout covers, newest first',
  params: byId,
  query: pageQuery,
  reply: pageOf(paymentSummary),
});
