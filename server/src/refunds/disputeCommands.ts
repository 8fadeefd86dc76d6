import {
  DISPUTE_STATUSES,
  type Dispute,
  type DisputeStatus,
} from '@vms/core/api/disputes';
import {byId, id, oneOf, shape, type ById} from '@vms/core/api/fields';
import {formatMoney} from '@vms/core/money';
import type {Db} from '../database/tables';
import {PlainError} from '../lib/plainError';
import {recordAction} from '../operator/audit';
import {operatorCommand} from '../operator/command';
import {dollars, limit, LIMIT_USAGE} from '../operator/fields';
import {factList, textTable} from '../operator/table';
import {receiptNumberOf} from '../payments/receiptNumber';
import {toDispute} from '../payments/receipts';
import type {Services} from '../services';
import {closeDispute, lockDispute} from './disputes';
import {refundLocked} from './refunds';

interface DisputeCase extends Dispute {
  receipt_number: string;
  paid_at: string;
  service_type: string;
  amount_cents: number;
  refunded_cents: number;
  business_name: string;
  shop_email: string | null;
  driver_email: string | null;
}

const ID_USAGE = {'<id>': "the dispute's id, from disputes list"};

function selectCases(db: Db) {
  return db
    .selectFrom('disputes')
    .innerJoin('payments', 'payments.id', 'payment_id')
    .innerJoin('vendors', 'vendors.id', 'vendor_id')
    .innerJoin('users as shop', 'shop.id', 'vendor_id')
    .innerJoin('users as driver', 'driver.id', 'driver_id')
    .selectAll('disputes')
    .select([
      'payments.created_at as paid_at',
      'service_type',
      'amount_cents',
      'refunded_cents',
      'business_name',
      'shop.email as shop_email',
      'driver.email as driver_email',
    ]);
}

async function readCases(
  query: ReturnType<typeof selectCases>,
): Promise<DisputeCase[]> {
  return (await query.execute()).map(({payment_id, ...row}) => ({
    ...row,
    ...toDispute({...row, payment_id}),
    receipt_number: receiptNumberOf(payment_id),
    paid_at: row.paid_at.toISOString(),
  }));
}

async function findCase(db: Db, disputeId: string): Promise<DisputeCase> {
  const [found] = await readCases(
    selectCases(db).where('disputes.id', '=', disputeId),
  );
  if (!found) throw new PlainError(`No dispute has the id ${disputeId}.`);
  return found;
}

function printCase(found: DisputeCase): string {
  return factList({
    Dispute: found.id,
    Status: found.status,
    Reported: found.created_at,
    Closed: found.closed_at,
    Reason: found.reason,
    Receipt: found.receipt_number,
    Paid: `${formatMoney(found.amount_cents)} at ${found.paid_at}`,
    Refunded: formatMoney(found.refunded_cents),
    Service: found.service_type,
    Shop: found.business_name,
    "Shop's email": found.shop_email,
    "Driver's email": found.driver_email,
  });
}

/** Deciding it the same way again changes nothing. */
function decide(
  {db, clock}: Services,
  disputeId: string,
  outcome: 'refunded' | 'rejected',
  amountCents?: number,
): Promise<DisputeCase> {
  return db.transaction().execute(async tx => {
    await findCase(tx, disputeId);
    const payment = await lockDispute(tx, disputeId);
    const {status} = payment.dispute;
    const now = clock.now();
    if (status !== 'open') {
      if (status !== outcome)
        throw new PlainError(`That dispute was already ${status}.`);
    } else if (outcome === 'refunded') {
      const refund = await refundLocked(tx, now, payment, {
        by: 'operator',
        amountCents,
      });
      await recordAction(tx, now, 'disputes refund', disputeId, {
        amount_cents: refund.amount_cents,
      });
    } else {
      await closeDispute(tx, now, payment, outcome);
      await recordAction(tx, now, 'disputes reject', disputeId);
    }
    return findCase(tx, disputeId);
  });
}

export const disputeCommands = [
  operatorCommand({
    name: 'disputes list',
    summary: 'List open disputes, oldest first, or closed ones, newest first',
    usage: {
      '--status <status>': `${DISPUTE_STATUSES.join(', ')} (default open)`,
      ...LIMIT_USAGE,
    },
    input: shape<{status: DisputeStatus; limit: number}>({
      status: oneOf(DISPUTE_STATUSES).default('open').optional(),
      limit,
    }),
    run({db}, input) {
      const order = input.status === 'open' ? 'asc' : 'desc';
      return readCases(
        selectCases(db)
          .where('disputes.status', '=', input.status)
          .orderBy('disputes.created_at', order)
          .orderBy('disputes.id', order)
          .limit(input.limit),
      );
    },
    print: cases =>
      textTable(
        ['ID', 'REPORTED', 'RECEIPT', 'PAID', 'SHOP', 'REASON'],
        cases.map(found => [
          found.id,
          found.created_at,
          found.receipt_number,
          formatMoney(found.amount_cents),
          found.business_name,
          found.reason.slice(0, 60),
        ]),
        'No disputes.',
      ),
  }),
  operatorCommand({
    name: 'disputes show',
    summary: 'Show a dispute, its payment and how to reach both sides',
    usage: ID_USAGE,
    input: byId,
    run: ({db}, input) => findCase(db, input.id),
    print: printCase,
  }),
  operatorCommand({
    name: 'disputes refund',
    summary: "Uphold a dispute: refund the driver from the shop's balance",
    usage: {
      ...ID_USAGE,
      '--amount <dollars>': 'refund this much instead of all that is left',
    },
    input: shape<ById & {amount?: number}>({id, amount: dollars.optional()}),
    run: (services, input) =>
      decide(services, input.id, 'refunded', input.amount),
    print: printCase,
  }),
  operatorCommand({
    name: 'disputes reject',
    summary: 'Reject a dispute: the payment stands',
    usage: ID_USAGE,
    input: byId,
    run: (services, input) => decide(services, input.id, 'rejected'),
    print: printCase,
  }),
];
