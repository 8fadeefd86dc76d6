import type {DateOrder, DistanceUnit} from '@vms/core/api/history';
import {inTurns} from '../inTurns';
import {matchColumns, unitNamedIn, type Columns, type Meaning} from './columns';
import type {Row} from './rows';
import {plainWords} from './words';

/** One run of rows under a header. */
export interface Table {
  columns: Columns;
  /** The section's title, such as "service" or "expense". */
  section: string;
  /** Stated for the odometer column itself. */
  unit?: DistanceUnit;
  /** Suggested by the other columns, such as "mpg" or "km/l". */
  hintedUnit?: DistanceUnit;
  /** Its headings mention litres, pounds or euros. */
  isFromAbroad: boolean;
}

export interface DataRow extends Row {
  table: Table;
}

/** A file's rows of history, and what its other sections say about them. */
export interface Sheet {
  rows: DataRow[];
  unit?: DistanceUnit;
  dateOrder?: DateOrder;
  /** Names of the cost categories that rows give by number. */
  categories: Map<string, string>;
}

const SECTION_TITLE = /^#+ ?\p{L}[\p{L} ]*$/u;
const NUMBERED_UNITS: Record<string, DistanceUnit> = {0: 'km', 1: 'mi'};

export function cellOf({table, cells}: DataRow, meaning: Meaning): string {
  const column = table.columns[meaning];
  return column === undefined ? '' : (cells[column] ?? '');
}

/** Our own export is taken at its word: true miles, real zeros and real repeats. */
export function isOwnExport({table}: DataRow): boolean {
  return table.columns.newDial !== undefined;
}

function sectionTitle({cells}: Row): string | undefined {
  const [first = ''] = cells;
  const isTitle = SECTION_TITLE.test(first) && !cells.slice(1).some(Boolean);
  return isTitle ? plainWords(first) : undefined;
}

/** Takes what is useful from a section with no readings, such as the vehicle's settings. */
function learnFromAside(sheet: Sheet, names: string[], {cells}: Row): void {
  const value = (name: RegExp): string =>
    cells[names.findIndex(each => name.test(each))] ?? '';
  sheet.unit ??= NUMBERED_UNITS[Number.parseInt(value(/^dist ?unit$/))];

  const dateFormat = value(/date ?format$/);
  if (/^d/i.test(dateFormat)) sheet.dateOrder = 'day_first';
  if (/^m/i.test(dateFormat)) sheet.dateOrder = 'month_first';

  const category = value(/^cost ?type ?id$/);
  if (category) sheet.categories.set(category, value(/^name$/));
}

/** Finds each table among the titles, sections and repeated headers of a file. */
export async function readSheet(rows: Row[]): Promise<Sheet> {
  const sheet: Sheet = {rows: [], categories: new Map()};
  const tableUnits = new Set<DistanceUnit>();
  let section = '';
  let table: Table | undefined;
  let asideNames: string[] | undefined;

  await inTurns(rows, row => {
    const title = sectionTitle(row);
    if (title) {
      [section, table, asideNames] = [title, undefined, undefined];
      return;
    }
    const columns = matchColumns(row.cells);
    if (columns) {
      table = {
        columns,
        section,
        unit: unitNamedIn(row.cells[columns.odometer ?? -1] ?? ''),
        hintedUnit: unitNamedIn(...row.cells),
        isFromAbroad: /lit(re|er)|[£€]/i.test(row.cells.join()),
      };
      if (table.unit) tableUnits.add(table.unit);
    } else if (table) {
      const dataRow = {line: row.line, cells: row.cells, table};
      const saysNothing = !/\p{N}/u.test(
        cellOf(dataRow, 'date') + cellOf(dataRow, 'odometer'),
      );
      const unit = saysNothing && unitNamedIn(cellOf(dataRow, 'odometer'));
      if (unit) table.unit ??= unit;
      else sheet.rows.push(dataRow);
    } else if (asideNames) {
      learnFromAside(sheet, asideNames, row);
    } else if (section) {
      asideNames = row.cells.map(plainWords);
    }
  });

  if (tableUnits.size === 1) [sheet.unit] = tableUnits;
  return sheet;
}
