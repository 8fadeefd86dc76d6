import {byId, shape} from '@vms/core/api/fields';
import {HOUR_MS, later} from '@vms/core/duration';
import {formatMoney} from '@vms/core/money';
import {PlainError} from '../lib/plainError';
import {recordAction} from '../operator/audit';
import {operatorCommand} from '../operator/command';
import {textTable} from '../operator/table';
import {bookOutcome, requestFor} from './cardCharges';
import {recordOutcome} from './chargeRecords';
import {switchId} from './switch/cardSwitch';

const listStuckCharges = operatorCommand({
  name: 'cards stuck',
  summary:
    'List card charges that need a person, or have had no answer for an hour',
  input: shape<object>({}),
  async run({db, clock}) {
    const charges = await db
      .selectFrom('card_charges')
      .select(['id', 'user_id', 'kind', 'amount_cents'])
      .select(['review_reason', 'created_at'])
      .where('status', '=', 'pending')
      .where(charge =>
        charge.or([
          charge('review_reason', 'is not', null),
          charge('created_at', '<=', later(clock.now(), -HOUR_MS)),
        ]),
      )
      .orderBy('created_at')
      .execute();
    return charges.map(({review_reason, created_at, ...charge}) => ({
      ...charge,
      switch_payment_id: switchId('pay', charge.id),
      reason: review_reason ?? 'no answer yet',
      created_at: created_at.toISOString(),
    }));
  },
  print: charges =>
    textTable(
      ['CHARGE', 'ON THE SWITCH', 'AMOUNT', 'SINCE', 'REASON'],
      charges.map(charge => [
        charge.id,
        charge.switch_payment_id,
        formatMoney(charge.amount_cents),
        charge.created_at,
        charge.reason,
      ]),
      'No card charges are stuck.',
    ),
});

const closeCharge = operatorCommand({
  name: 'cards close',
  summary:
    'Mark a charge that needs a person as failed, once any money taken is back on the card',
  usage: {'<id>': 'the charge, from "cards stuck"'},
  input: byId,
  async run(services, {id}) {
    const {db, clock, cards} = services;
    const charge = await db
      .selectFrom('card_charges')
      .selectAll()
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .executeTakeFirst();
    if (!charge) throw new PlainError(`No pending charge has the id ${id}.`);

    const outcome = await cards
      .readCharge(requestFor(charge))
      .catch((error: Error) => Promise.reject(new PlainError(error.message)));
    if (!outcome || outcome.status === 'pending')
      throw new PlainError(
        'This charge may still go through, so it cannot be closed. Settle it on the switch.',
      );
    if (outcome.status !== 'review')
      return {
        id,
        status: (await bookOutcome(services, charge, outcome)).status,
      };

    return db.transaction().execute(async tx => {
      const now = clock.now();
      const {status} = await recordOutcome(
        tx,
        charge,
        {status: 'failed'},
        {now, tellDriver: true},
      );
      await recordAction(tx, now, 'cards close', id, {was: outcome.reason});
      return {id, status};
    });
  },
  print: ({id, status}) => `Charge ${id} has ${status}.`,
});

export const cardCommands = [listStuckCharges, closeCharge];
