import {randomUUID} from 'node:crypto';
import {open, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Role} from '@vms/core/api/accounts';
import {day, id, shape, text, timeZone} from '@vms/core/api/fields';
import type {Day} from '@vms/core/calendar';
import {formatMoney} from '@vms/core/money';
import Joi from 'joi';
import type {Db} from '../database/tables';
import {PlainError} from '../lib/plainError';
import {recordAction} from '../operator/audit';
import {operatorCommand, type OperatorCommand} from '../operator/command';
import {saveFile} from '../operator/saveFile';
import {factList} from '../operator/table';
import type {Services} from '../services';
import {writeStatement, type Account, type StatementTotals} from './statements';

interface StatementInput {
  account?: string;
  from?: Day;
  to?: Day;
  zone?: string;
  out: string;
}

interface Statement extends StatementTotals {
  time_zone: string;
  saved_to: string;
}

const HOLDERS = {
  vendor: {noun: 'shop', book: 'shop'},
  driver: {noun: 'driver', book: 'wallet'},
} as const;

/** A deleted account has no email, so it is found by id. */
async function findAccount(
  db: Db,
  role: Role,
  emailOrId: string,
): Promise<Account & {time_zone: string}> {
  const column = id.validate(emailOrId).error ? 'email' : 'id';
  const user = await db
    .selectFrom('users')
    .select(['id', 'time_zone'])
    .where('role', '=', role)
    .where(column, '=', emailOrId.normalize('NFC').toLowerCase())
    .executeTakeFirst();
  const {noun, book} = HOLDERS[role];
  if (!user) throw new PlainError(`No ${noun} has the ${column} ${emailOrId}.`);
  return {...user, book};
}

/** A statement is too large for a reply, so it waits in a file that the terminal can read. */
async function draftStatement(
  {db, clock, settings}: Services,
  name: string,
  role: Role | null,
  {account: emailOrId = '', from, to, zone}: StatementInput,
): Promise<Statement> {
  if (from && to && from > to)
    throw new PlainError('--from must not be after --to.');
  const account = role ? await findAccount(db, role, emailOrId) : undefined;
  const time_zone = zone ?? account?.time_zone ?? 'UTC';
  const folder = settings.DATABASE_URL ? tmpdir() : settings.DATA_DIR;
  const draft = join(folder, `statement-${randomUUID()}.csv`);
  try {
    const request = {account, from, to, timeZone: time_zone};
    const totals = await writeStatement(db, request, draft);
    await recordAction(db, clock.now(), name, account?.id ?? null, {
      from: from ?? null,
      to: to ?? null,
    });
    return {...totals, time_zone, saved_to: draft};
  } catch (error) {
    await rm(draft, {force: true});
    throw error;
  }
}

function statementCommand(role: Role | null, summary: string): OperatorCommand {
  const name = `statements ${role ? HOLDERS[role].noun : 'all'}`;
  const money = (cents: number | null): string | null =>
    cents === null ? null : formatMoney(cents);
  return operatorCommand({
    name,
    summary,
    usage: {
      ...(role && {'<account>': "the sign-in address, or the account's id"}),
      '--out <path>': 'where to save the CSV file (required)',
      '--from <day>': 'the first day, such as 2027-01-01',
      '--to <day>': 'the last day, included',
      '--zone <zone>': `the time zone of those days (default: ${role ? "the account's" : 'UTC'})`,
    },
    input: shape<StatementInput>({
      account: role ? text(254) : Joi.forbidden(),
      from: day.optional(),
      to: day.optional(),
      zone: timeZone.optional(),
      out: Joi.string(),
    }),
    run: (services, input) => draftStatement(services, name, role, input),
    async deliver(statement, {out}) {
      const draft = await open(statement.saved_to);
      try {
        const saved_to = await saveFile(out, draft.createReadStream());
        return {...statement, saved_to};
      } finally {
        await draft.close();
        await rm(statement.saved_to);
      }
    },
    print: statement =>
      factList({
        Saved: statement.saved_to,
        Entries: statement.entry_count,
        'Time zone': statement.time_zone,
        'Opening balance': money(statement.opening_cents),
        'Closing balance': money(statement.closing_cents),
      }),
  });
}

export const statementCommands = [
  statementCommand('vendor', "Save a shop's entries and running balance"),
  statementCommand('driver', "Save a driver's entries and running balance"),
  statementCommand(null, 'Save every entry, with both of its sides'),
];
