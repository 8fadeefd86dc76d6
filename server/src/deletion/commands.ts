import {byId, id, shape} from '@vms/core/api/fields';
import {formatMoney} from '@vms/core/money';
import Joi from 'joi';
import {sql} from 'kysely';
import {switchId} from '../cards/switch/cardSwitch';
import type {Db} from '../database/tables';
import {PlainError} from '../lib/plainError';
import {recordAction} from '../operator/audit';
import {operatorCommand} from '../operator/command';
import {dollars} from '../operator/fields';
import {factList, textTable} from '../operator/table';
import {findDeletionOf} from './account';
import {carryOn} from './carryOn';
import {deletionsWithBalances} from './job';
import {outcomeOf} from './outcome';
import {settle} from './settle';
import {outstandingCents} from './standing';
import type {DeletionRow} from './tables';

const ID_USAGE = {'<id>': 'the deleted account, from "deletions owed"'};

async function requireDeletion(db: Db, userId: string): Promise<DeletionRow> {
  const deletion = await findDeletionOf(db, userId);
  if (!deletion)
    throw new PlainError(`No deleted account has the id ${userId}.`);
  return deletion;
}

const listOwed = operatorCommand({
  name: 'deletions owed',
  summary: 'List deleted accounts whose money is not all back, oldest first',
  input: shape<object>({}),
  async run(services) {
    const {rows} = await sql<DeletionRow>`
      select * from ${deletionsWithBalances}
      where balance_cents > 0 or user_id in (select user_id from card_charges where status = 'pending')
      order by requested_at, user_id`.execute(services.db);
    const listed = [];
    for (const deletion of rows) {
      listed.push({
        ...(await outcomeOf(services, deletion)),
        role: deletion.role,
        has_contact: deletion.sealed_contact !== null,
      });
    }
    return listed.filter(each => outstandingCents(each) > 0);
  },
  print: deletions =>
    textTable(
      ['ID', 'ROLE', 'DELETED', 'OWED', 'ON ITS WAY', 'UNDECIDED', 'CONTACT'],
      deletions.map(each => [
        each.reference,
        each.role,
        each.deleted_at,
        formatMoney(each.owed_cents),
        formatMoney(each.on_its_way_cents),
        formatMoney(each.undecided_cents),
        each.has_contact ? 'kept' : 'gone',
      ]),
      'Nothing is owed to deleted accounts.',
    ),
});

const showDeletion = operatorCommand({
  name: 'deletions show',
  summary: "Show a deleted account's money, card refunds and contact address",
  usage: ID_USAGE,
  input: byId,
  async run(services, input) {
    const {db, clock, vault} = services;
    const deletion = await requireDeletion(db, input.id);
    const {user_id, sealed_contact, purged_at} = deletion;
    const refunds = await db
      .selectFrom('card_refunds')
      .select(['id', 'amount_cents', 'status', 'refusal'])
      .where('user_id', '=', user_id)
      .orderBy('id')
      .execute();
    await recordAction(db, clock.now(), 'deletions show', user_id);
    return {
      ...(await outcomeOf(services, deletion)),
      is_purged: purged_at !== null,
      contact: sealed_contact && vault.open(sealed_contact, user_id),
      card_refunds: refunds.map(refund => ({
        ...refund,
        switch_refund_id: switchId('ref', refund.id),
      })),
    };
  },
  print: deletion =>
    [
      factList({
        Deleted: deletion.deleted_at,
        Purge: deletion.is_purged ? 'done' : deletion.purge_at,
        Contact: deletion.contact ?? 'gone',
        Refunded: formatMoney(deletion.refunded_cents),
        'On its way': formatMoney(deletion.on_its_way_cents),
        Undecided: formatMoney(deletion.undecided_cents),
        'Paid by hand': formatMoney(deletion.settled_cents),
        Owed: formatMoney(deletion.owed_cents),
      }),
      textTable(
        ['ON THE SWITCH', 'AMOUNT', 'STATUS', 'REASON'],
        deletion.card_refunds.map(refund => [
          refund.switch_refund_id,
          formatMoney(refund.amount_cents),
          refund.status,
          refund.refusal,
        ]),
        'No card refunds.',
      ),
    ].join('\n\n'),
});

const settleOwed = operatorCommand({
  name: 'deletions settle',
  summary: 'Record that you have paid what a deleted account was owed',
  usage: {
    ...ID_USAGE,
    '--amount <dollars>': 'what you paid (required)',
    '--reference <number>': "the transfer's or cheque's number (required)",
  },
  input: shape<{id: string; amount: number; reference: string}>({
    id,
    amount: dollars,
    // It is kept for ever, so it must not be a place to write a name or an address.
    reference: Joi.string()
      .trim()
      .uppercase()
      .pattern(/^(?=.*\d)[A-Z\d-]{1,40}$/)
      .messages({
        'string.pattern.base':
          'reference must be a number of up to 40 digits, letters and dashes',
      }),
  }),
  async run(services, {id: userId, amount, reference}) {
    const deletion = await requireDeletion(services.db, userId);
    const is_new = await settle(services, deletion, amount, reference);
    await carryOn(services, userId);
    return {
      ...(await outcomeOf(services, deletion)),
      amount_cents: amount,
      is_new,
    };
  },
  print: ({is_new, amount_cents, owed_cents}) =>
    `${is_new ? 'Recorded' : 'Already recorded'} ${formatMoney(amount_cents)} as paid. ${formatMoney(owed_cents)} is still owed.`,
});

export const deletionCommands = [listOwed, showDeletion, settleOwed];
