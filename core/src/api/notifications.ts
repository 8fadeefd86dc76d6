import Joi from 'joi';
import {endpoint} from './endpoint';
import {done, id, instant, listOf, oneOf, shape} from './fields';
import {pageOf, pageQuery} from './page';

export const NOTICE_KINDS = [
  'service_due',
  'log_mileage',
  'contribution_failed',
  'plan_rise',
  'topup_settled',
  'refund_received',
  'dispute_opened',
  'dispute_decided',
  'payout_returned',
  'assist_accepted',
  'assist_expired',
  'assist_changed',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** The records that a notice is about. A tap opens one of them. */
export interface NoticeLinks {
  vehicle_id?: string;
  interval_id?: string;
  due_reason?: 'miles' | 'date';
  payment_id?: string;
  payout_id?: string;
  assist_id?: string;
}

export interface Notice extends NoticeLinks {
  id: string;
  kind: NoticeKind;
  /** Names the event, so that it is announced once whichever side notices first. */
  event_key: string;
  title: string;
  body: string;
  read: boolean;
  created_at: string;
  /** The same time: a notice is sent by being listed. */
  sent_at: string;
}

export const listNotices = endpoint({
  method: 'GET',
  path: '/notifications',
  access: 'account',
  summary: 'Reminders and alerts, newest first',
  query: pageQuery,
  reply: pageOf(
    shape<Notice>({
      id,
      kind: oneOf(NOTICE_KINDS),
      event_key: Joi.string(),
      title: Joi.string(),
      body: Joi.string(),
      read: Joi.boolean(),
      created_at: instant,
      sent_at: instant,
      vehicle_id: id.optional(),
      interval_id: id.optional(),
      due_reason: oneOf(['miles', 'date']).optional(),
      payment_id: id.optional(),
      payout_id: id.optional(),
      assist_id: id.optional(),
    }),
  ),
});

export const markNoticesRead = endpoint({
  method: 'POST',
  path: '/notifications/read',
  access: 'account',
  summary: 'Mark the given notifications read, or all of them',
  body: shape<{ids?: string[]}>({ids: listOf(id).max(200).optional()}),
  reply: done,
});
