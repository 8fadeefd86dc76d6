import Joi from 'joi';
import {endpoint} from './endpoint';
import {byId, id, instant, oneOf, shape, text} from './fields';
import {refusalKinds} from './refusals';

export const DISPUTE_STATUSES = [
  'open',
  'refunded',
  'rejected',
  'withdrawn',
] as const;
export type DisputeStatus = (typeof DISPUTE_STATUSES)[number];

export const disputeRefusals = refusalKinds({
  dispute_window_closed: {
    status: 409,
    message: 'A problem can be reported for 7 days after a payment.',
  },
  already_disputed: {
    status: 409,
    message: 'A problem was already reported for this payment.',
  },
  already_refunded: {
    status: 409,
    message: 'This payment was already refunded in full.',
  },
  dispute_decided: {
    status: 409,
    message: 'This report has already been decided.',
  },
});

export interface Dispute {
  id: string;
  txn_id: string;
  reason: string;
  status: DisputeStatus;
  created_at: string;
  closed_at: string | null;
}

export interface NewDispute {
  txn_id: string;
  reason: string;
}

export const dispute = shape<Dispute>({
  id,
  txn_id: id,
  reason: Joi.string(),
  status: oneOf(DISPUTE_STATUSES),
  created_at: instant,
  closed_at: instant.allow(null),
});

export const openDispute = endpoint({
  method: 'POST',
  path: '/disputes',
  access: 'driver',
  summary: 'Report a problem with a payment, within 168 hours of it',
  body: shape<NewDispute>({txn_id: id, reason: text(1000)}),
  reply: dispute,
  refusals: [
    disputeRefusals.dispute_window_closed,
    disputeRefusals.already_disputed,
    disputeRefusals.already_refunded,
  ],
});

export const withdrawDispute = endpoint({
  method: 'POST',
  path: '/disputes/:id/withdraw',
  access: 'driver',
  summary: 'Withdraw an open dispute',
  params: byId,
  reply: dispute,
  refusals: [disputeRefusals.dispute_decided],
});
