import type {Db} from '../database/tables';
import {PlainError} from '../lib/plainError';
import type {PayingBank} from './nacha';

/** No bank knows this sender, so a test file can never move real money. */
const TEST_SENDER = {
  companyName: 'TEST MONEY',
  companyId: '0000000000',
  origin: '0000000000',
};
const TEST_BANK = {routing: '000000000', bankName: 'NO BANK', crlf: false};

export async function savedPayingBank(db: Db): Promise<PayingBank | null> {
  const row = await db.selectFrom('paying_bank').selectAll().executeTakeFirst();
  return row?.details ?? null;
}

/** What a bank file's headers say. */
export async function payingBankFor(
  db: Db,
  isTestMoney: boolean,
): Promise<PayingBank> {
  const saved = await savedPayingBank(db);
  if (isTestMoney) return {...TEST_BANK, ...saved, ...TEST_SENDER};
  if (saved) return saved;
  throw new PlainError(
    'Enter the details of the bank that you pay from first, with "bank set".',
  );
}
