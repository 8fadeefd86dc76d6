import {existsSync} from 'node:fs';
import {id, shape, text} from '@vms/core/api/fields';
import {formatMoney} from '@vms/core/money';
import Joi from 'joi';
import {PlainError} from '../lib/plainError';
import {operatorCommand, type OperatorCommand} from '../operator/command';
import {limit, LIMIT_USAGE} from '../operator/fields';
import {saveFile, typedPath} from '../operator/saveFile';
import {factList, textTable} from '../operator/table';
import {LEFT_OUT_REASONS, type LeftOut} from './dueShops';
import {closeRun, markReturned} from './outcomes';
import {findRun, latestRuns, readBankFile, type Run} from './runRecords';
import {runPayouts} from './runs';

/** The file travels to the terminal, which saves it and prints only where. */
interface FileDelivery {
  file?: string;
  saved_to?: string;
  /** Nothing was saved, and an older file is still where this one would have gone. */
  stale_file?: string;
}

const RUN_USAGE = {'<run>': "the run's id, from payouts list"};
const byRun = shape<{run: string}>({run: id});

async function deliverFile<Result extends FileDelivery & {run: Run | null}>(
  result: Result,
  {out}: {out?: string},
): Promise<Result> {
  if (!out) return result;
  if (!result.file) {
    const path = typedPath(out);
    return existsSync(path) ? {...result, stale_file: path} : result;
  }
  const saved_to = await saveFile(out, result.file).catch((error: Error) => {
    throw new PlainError(
      `${error.message}. The run stands; get its file with: payouts file ${result.run?.id} --out <path>`,
    );
  });
  return {...result, file: undefined, saved_to};
}

function printRun(run: Run): string {
  const facts = factList({
    Run: run.id,
    Status: run.status,
    Made: run.file_day,
    Effective: run.effective_on,
    Total: formatMoney(run.total_cents),
    'SHA-256': run.file_sha256,
  });
  const payouts = textTable(
    ['TRACE', 'AMOUNT', 'ACCOUNT', 'STATUS', 'SHOP'],
    run.payouts.map(payout => [
      payout.trace,
      formatMoney(payout.amount_cents),
      payout.bank_last4,
      payout.status,
      payout.business_name,
    ]),
    '',
  );
  return `${facts}\n\n${payouts}`;
}

function nextStep(run: Run, savedTo: string | undefined): string {
  if (!savedTo) return `Get the file with: payouts file ${run.id} --out <path>`;
  return run.status === 'sent'
    ? `Saved ${savedTo}. It was already sent: uploading it again would pay twice.`
    : `Saved ${savedTo}. Once the bank has accepted it: payouts sent ${run.id}`;
}

const startRun = operatorCommand({
  name: 'payouts run',
  summary: 'Pay out all that is payable, in one bank file',
  usage: {'--out <path>': 'save the bank file here'},
  input: shape<{out?: string}>({out: Joi.string().optional()}),
  async run(
    services,
    {out},
  ): Promise<FileDelivery & {run: Run | null; left_out: LeftOut[]}> {
    const {runId, leftOut} = await runPayouts(services);
    const run = runId ? await findRun(services.db, runId) : null;
    const file = run && out ? await readBankFile(services, run) : undefined;
    return {run, left_out: leftOut, file};
  },
  deliver: deliverFile,
  print: ({run, left_out, saved_to, stale_file}) =>
    [
      run ? printRun(run) : 'Nothing to pay, so no file was made.',
      ...left_out.map(
        shop =>
          `Left out: ${formatMoney(shop.payable_cents)} for ${shop.email ?? shop.vendor_id}, because ${LEFT_OUT_REASONS[shop.reason]}.`,
      ),
      ...(run ? [nextStep(run, saved_to)] : []),
      ...(stale_file
        ? [`Do not upload ${stale_file}: it is an older file.`]
        : []),
    ].join('\n'),
  // A script that uploads after a success would otherwise pay the last run again.
  isFailure: result => result.stale_file !== undefined,
});

const saveAgain = operatorCommand({
  name: 'payouts file',
  summary: "Save a run's bank file; the bytes are the same every time",
  usage: {...RUN_USAGE, '--out <path>': 'where to save it (required)'},
  input: shape<{run: string; out: string}>({run: id, out: Joi.string()}),
  async run(services, input): Promise<FileDelivery & {run: Run}> {
    const run = await findRun(services.db, input.run);
    return {run, file: await readBankFile(services, run)};
  },
  deliver: deliverFile,
  print: ({run, saved_to}) => nextStep(run, saved_to),
});

const listRuns = operatorCommand({
  name: 'payouts list',
  summary: 'List payout runs, newest first',
  usage: LIMIT_USAGE,
  input: shape<{limit: number}>({limit}),
  run: ({db}, input) => latestRuns(db, input.limit),
  print: runs =>
    textTable(
      ['RUN', 'MADE', 'EFFECTIVE', 'STATUS', 'PAYOUTS', 'TOTAL'],
      runs.map(run => [
        run.id,
        run.file_day,
        run.effective_on,
        run.status,
        run.payout_count,
        formatMoney(run.total_cents),
      ]),
      'No payout runs.',
    ),
});

const showRun = operatorCommand({
  name: 'payouts show',
  summary: 'Show a run and its payouts',
  usage: RUN_USAGE,
  input: byRun,
  run: ({db}, input) => findRun(db, input.run),
  print: printRun,
});

function closeCommand(
  status: 'sent' | 'void',
  summary: string,
): OperatorCommand {
  return operatorCommand({
    name: `payouts ${status}`,
    summary,
    usage: RUN_USAGE,
    input: byRun,
    run: (services, input) => closeRun(services, input.run, status),
    print: printRun,
  });
}

const returnPayout = operatorCommand({
  name: 'payouts returned',
  summary: "Put a payout that the bank sent back into the shop's balance",
  usage: {
    '<trace>': "the original trace number, or the payout's id",
    '--code <code>': "the bank's return code, such as R03 (required)",
  },
  input: shape<{trace: string; code: string}>({
    trace: text(40),
    code: Joi.string()
      .uppercase()
      .pattern(/^R\d\d$/)
      .message('code must be a return code, such as R03'),
  }),
  run: (services, {trace, code}) => markReturned(services, trace, code),
  print: payout =>
    `The payout is marked returned, and ${formatMoney(payout.amount_cents)} went back to the shop's balance.`,
});

export const runCommands = [
  startRun,
  listRuns,
  showRun,
  saveAgain,
  closeCommand('sent', 'Record that the bank accepted the file of a run'),
  closeCommand(
    'void',
    'Undo a run whose file the bank never got or refused; the money goes back to the shops',
  ),
  returnPayout,
];
