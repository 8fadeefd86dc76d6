import type {DateOrder, LineNote} from '@vms/core/api/history';
import {inTurns} from '../inTurns';
import type {Calendar} from './dates';
import {entryIn, type Entry} from './entries';
import {parseRows} from './parseRow';
import {readRows, unreadable} from './rows';
import {settle, type Answers, type FileUnit} from './settle';
import {readSheet} from './sheet';

export interface HistoryFile {
  /** In the file's order. */
  entries: Entry[];
  skipped: LineNote[];
  unit: FileUnit | null;
  /** Null if the file's dates can be read only one way. */
  dateOrder: DateOrder | null;
  car: string | null;
}

/** Reads any tracker's CSV file. It refuses, naming the cause, what it cannot read or cannot tell. */
export async function readHistoryFile(
  bytes: Uint8Array,
  answers: Answers,
  calendar: Calendar,
): Promise<HistoryFile> {
  const sheet = await readSheet(await readRows(bytes));
  if (sheet.rows.length === 0)
    throw unreadable('The file has column names but no rows below them.');
  const settled = settle(
    await parseRows(sheet, calendar),
    sheet,
    answers,
    calendar,
  );
  const read = await inTurns(settled.rows, row =>
    entryIn(row, sheet, settled, calendar.today),
  );
  const measured = settled.rows.find(row => row.odometer);

  return {
    entries: read.filter(each => 'day' in each),
    skipped: read.filter(each => 'reason' in each),
    unit: measured ? settled.unitOf(measured) : null,
    dateOrder: settled.isOrderChosen ? settled.order : null,
    car: settled.car ?? null,
  };
}
