import type {PayoutStatus} from '@vms/core/api/payouts';
import {DAY_MS, later} from '@vms/core/duration';
import {sql} from 'kysely';
import type {Db} from '../database/tables';
import type {Job} from '../jobs/job';
import {PlainError} from '../lib/plainError';
import {recordAction} from '../operator/audit';
import type {Services} from '../services';
import type {RunStatus} from './tables';

const BANK_FILE_LIFE_DAYS = 730;

export interface RunSummary {
  id: string;
  status: RunStatus;
  file_day: string;
  effective_on: string;
  file_sha256: string;
  payout_count: number;
  total_cents: number;
}

export interface RunPayout {
  id: string;
  trace: string;
  vendor_id: string;
  business_name: string;
  amount_cents: number;
  status: PayoutStatus;
  bank_last4: string;
  return_reason: string | null;
}

export interface Run extends RunSummary {
  payouts: RunPayout[];
}

function selectRuns(db: Db) {
  const ofItsPayouts = (total: string) =>
    sql<number>`(select ${sql.raw(total)} from payouts where run_id = payout_runs.id)`;
  return db
    .selectFrom('payout_runs')
    .select(['id', 'status', 'file_day', 'effective_on', 'file_sha256'])
    .select(ofItsPayouts('count(*)').as('payout_count'))
    .select(ofItsPayouts('sum(amount_cents)').as('total_cents'));
}

export function latestRuns(db: Db, limit: number): Promise<RunSummary[]> {
  return selectRuns(db)
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export async function findRun(db: Db, runId: string): Promise<Run> {
  const run = await selectRuns(db).where('id', '=', runId).executeTakeFirst();
  if (!run) throw new PlainError(`No payout run has the id ${runId}.`);
  const payouts = await db
    .selectFrom('payouts')
    .innerJoin('vendors', 'vendors.id', 'vendor_id')
    .select(['payouts.id', 'trace', 'vendor_id', 'business_name'])
    .select(['amount_cents', 'payouts.status', 'bank_last4', 'return_reason'])
    .where('run_id', '=', runId)
    .orderBy('serial')
    .execute();
  return {...run, payouts};
}

/** The very bytes that the run wrote, whatever has changed since. */
export async function readBankFile(
  {db, vault, clock}: Services,
  run: RunSummary,
): Promise<string> {
  if (run.status === 'void')
    throw new PlainError('That run is void, so its file must not be sent.');
  const {sealed_file} = await db
    .selectFrom('payout_runs')
    .select('sealed_file')
    .where('id', '=', run.id)
    .executeTakeFirstOrThrow();
  if (!sealed_file)
    throw new PlainError(
      `That file is gone: bank files are kept for ${BANK_FILE_LIFE_DAYS} days.`,
    );
  const file = vault.open(sealed_file, run.id);
  await recordAction(db, clock.now(), 'payouts file', run.id);
  return file;
}

export const dropOldBankFiles: Job = {
  name: 'drop-old-bank-files',
  cron: '50 4 * * *',
  async run({db, clock}) {
    const madeBy = later(clock.now(), -BANK_FILE_LIFE_DAYS * DAY_MS);
    await db
      .updateTable('payout_runs')
      .set({sealed_file: null})
      .where('sealed_file', 'is not', null)
      .where('created_at', '<=', madeBy)
      .execute();
  },
};
