import type {Day} from '@vms/core/calendar';
import {sumCents} from '@vms/core/money';
import anyAscii from 'any-ascii';
import {PlainError} from '../lib/plainError';

/** The operator's own bank, and how that bank knows the operator. */
export interface PayingBank {
  routing: string;
  bankName: string;
  companyName: string;
  companyId: string;
  origin: string;
  crlf: boolean;
}

export interface BankAccount {
  routing: string;
  account: string;
  type: 'checking' | 'savings';
  holder: string;
}

export interface Credit extends BankAccount {
  amountCents: number;
  reference: string;
  /** Ends the trace number. */
  serial: number;
}

export interface BankFile {
  bank: PayingBank;
  day: Day;
  /** HHMM. */
  time: string;
  modifier: string;
  effectiveOn: Day;
  credits: Credit[];
}

export const MAX_CREDIT_CENTS = 9_999_999_999;
/** They tell one day's files apart. */
export const FILE_MODIFIERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';

const RECORD_LENGTH = 94;
const RECORDS_PER_BLOCK = 10;
const CREDITS_ONLY = '220';
const CREDIT_CODES = {checking: '22', savings: '32'};
const ROUTING_WEIGHTS = [3, 7, 1, 3, 7, 1, 3, 7, 1];

export function isRoutingNumber(routing: string): boolean {
  if (!/^\d{9}$/.test(routing) || Number(routing) === 0) return false;
  const weighted = ROUTING_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(routing[index]),
    0,
  );
  return weighted % 10 === 0;
}

function text(value: string, width: number): string {
  return anyAscii(value)
    .replace(/[^!-~]+/g, ' ')
    .trim()
    .toUpperCase()
    .slice(0, width)
    .padEnd(width);
}

function digits(value: number, width: number): string {
  const written = String(value).padStart(width, '0');
  if (written.length > width)
    throw new PlainError(
      `${value} does not fit a bank file's field of ${width} digits.`,
    );
  return written;
}

const blank = (width: number): string => ' '.repeat(width);
const shortDay = (day: Day): string => day.slice(2).replaceAll('-', '');
const bankPrefix = (routing: string): string => routing.slice(0, 8);

export function traceNumber(bank: PayingBank, serial: number): string {
  return bankPrefix(bank.routing) + digits(serial, 7);
}

function fileHeader({bank, day, time, modifier}: BankFile): string[] {
  return [
    '101',
    bank.routing.padStart(10),
    bank.origin.padStart(10),
    shortDay(day),
    time,
    modifier,
    digits(RECORD_LENGTH, 3),
    digits(RECORDS_PER_BLOCK, 2),
    '1',
    text(bank.bankName, 23),
    text(bank.companyName, 23),
    blank(8),
  ];
}

function batchHeader({bank, effectiveOn}: BankFile): string[] {
  return [
    '5',
    CREDITS_ONLY,
    text(bank.companyName, 16),
    blank(20),
    text(bank.companyId, 10),
    'CCD',
    text('PAYOUT', 10),
    blank(6),
    shortDay(effectiveOn),
    blank(3),
    '1',
    bankPrefix(bank.routing),
    digits(1, 7),
  ];
}

function entry(bank: PayingBank, credit: Credit): string[] {
  return [
    '6',
    CREDIT_CODES[credit.type],
    credit.routing,
    text(credit.account, 17),
    digits(credit.amountCents, 10),
    text(credit.reference, 15),
    text(credit.holder, 22),
    blank(2),
    '0',
    traceNumber(bank, credit.serial),
  ];
}

/** The routing hash, the debits and the credits. */
function controlTotals(credits: Credit[]): string {
  const hash = credits.reduce(
    (sum, {routing}) => (sum + Number(bankPrefix(routing))) % 1e10,
    0,
  );
  const total = sumCents(credits.map(credit => credit.amountCents));
  return digits(hash, 10) + digits(0, 12) + digits(total, 12);
}

/** A NACHA file with one batch of CCD credits. */
export function writeBankFile(file: BankFile): string {
  const {bank, credits} = file;
  const blocks = Math.ceil((credits.length + 4) / RECORDS_PER_BLOCK);
  const totals = controlTotals(credits);
  const records = [
    fileHeader(file),
    batchHeader(file),
    ...credits.map(credit => entry(bank, credit)),
    [
      '8',
      CREDITS_ONLY,
      digits(credits.length, 6),
      totals,
      text(bank.companyId, 10),
      blank(25),
      bankPrefix(bank.routing),
      digits(1, 7),
    ],
    [
      '9',
      digits(1, 6),
      digits(blocks, 6),
      digits(credits.length, 8),
      totals,
      blank(39),
    ],
  ].map(fields => fields.join(''));

  while (records.length < blocks * RECORDS_PER_BLOCK)
    records.push('9'.repeat(RECORD_LENGTH));
  const lineEnd = bank.crlf ? '\r\n' : '\n';
  return records.join(lineEnd) + lineEnd;
}
