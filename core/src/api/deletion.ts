import Joi from 'joi';
import {endpoint} from './endpoint';
import {id, instant, integer, listOf, oneOf, shape, text} from './fields';
import {refusalKinds} from './refusals';

export const BLOCKER_KINDS = [
  'open_dispute',
  'active_assist',
  'not_paid_out',
] as const;

export const deletionRefusals = refusalKinds({
  deletion_blocked: {
    status: 409,
    message: 'Your data cannot be deleted yet.',
  },
});

export interface Blocker {
  kind: (typeof BLOCKER_KINDS)[number];
  /** Says what stands in the way, and what clears it. */
  message: string;
  /** The receipt of an open dispute. */
  payment_id?: string;
}

export interface DeletionPreview {
  blockers: Blocker[];
  /** The wallet's balance. */
  refund_cents: number;
  /** Card charges with no answer yet. They are refunded too if they go through. */
  undecided_cents: number;
  test_money: boolean;
}

/** Where a deleted account's money stands. Each cent is in one of the first four. */
export interface DeletionMoney {
  /** Back on the card. */
  refunded_cents: number;
  /** Going to the card, which has not confirmed it yet. */
  on_its_way_cents: number;
  /** Cannot go to a card, so the operator pays it another way. */
  owed_cents: number;
  /** Was owed, and the operator has paid it. */
  settled_cents: number;
  /** May yet become theirs: a card charge with no answer, or a shop's payment that can still be disputed. */
  undecided_cents: number;
}

export interface DeletionOutcome extends DeletionMoney {
  /** The account's id, which is how the operator finds it. */
  reference: string;
  deleted_at: string;
  /** When the last refund window closes, and the final purge runs. */
  purge_at: string;
  test_money: boolean;
}

const cents = integer.min(0);

const deletionOutcome = shape<DeletionOutcome>({
  reference: id,
  refunded_cents: cents,
  on_its_way_cents: cents,
  owed_cents: cents,
  settled_cents: cents,
  undecided_cents: cents,
  deleted_at: instant,
  purge_at: instant,
  test_money: Joi.boolean(),
});

export const previewDeletion = endpoint({
  method: 'GET',
  path: '/me/deletion',
  access: 'account',
  summary: 'What blocks deleting this account, and what would be refunded',
  reply: shape<DeletionPreview>({
    blockers: listOf(
      shape<Blocker>({
        kind: oneOf(BLOCKER_KINDS),
        message: Joi.string(),
        payment_id: id.optional(),
      }),
    ),
    refund_cents: cents,
    undecided_cents: cents,
    test_money: Joi.boolean(),
  }),
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/me',
  access: 'account',
  summary:
    'Close this account, refund its wallet and erase its data; a refusal lists its `blockers`',
  reply: deletionOutcome,
  refusals: [deletionRefusals.deletion_blocked],
});

export const findDeletion = endpoint({
  method: 'POST',
  path: '/auth/deletion',
  access: 'public',
  summary:
    'Whether a sign-in ended because its account was deleted, and where the money stands',
  body: shape<{token: string}>({token: text(200)}),
  reply: shape<{deletion: DeletionOutcome | null}>({
    deletion: deletionOutcome.allow(null),
  }),
});
