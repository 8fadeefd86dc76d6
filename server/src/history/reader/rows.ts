import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {historyRefusals} from '@vms/core/api/history';
import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import Papa from 'papaparse';
import {Refusal} from '../../http/refusal';
import {matchColumns} from './columns';
import {grouped} from './words';

export interface Row {
  /** Where the row starts, as an editor counts lines. */
  line: number;
  cells: string[];
}

const MAX_LINES = 400_000;
const MAX_COLUMNS = 500;
const MAX_ROW_LENGTH = 100_000;
const SEPARATORS = [',', ';', '\t', '|'];
const SLICE_LENGTH = 32 * 1024;

export function unreadable(message: string): Refusal {
  return new Refusal(historyRefusals.unreadable_file, {message});
}

function decode(bytes: Uint8Array): string {
  if (bytes.length === 0) throw unreadable('The file is empty.');
  const {encoding} = chardet.detect(bytes, {
    maxBytes: bytes.length,
    encodingEra: chardet.EncodingEra.MODERN_WEB,
  });
  // iconv-lite has no separate name for UTF-8 with a byte-order mark.
  const name = encoding?.replace(/-sig$/i, '');
  if (!name || !iconv.encodingExists(name))
    throw unreadable('The file is not text. Save it as CSV UTF-8.');
  return iconv.decode(bytes, name);
}

/** Moves spaces before a quoted field, and text after it, inside the quotes. */
function mendQuotes(text: string, separator: string): string {
  const field = new RegExp(
    `(?<=^|[${separator}]) *"([^"]*(?:""[^"]*){0,999})"([^"${separator}\\n]*)(?=[${separator}]|$)`,
    'gm',
  );
  return text.replace(field, '"$1$2"');
}

/** Titles and sections defeat a guess by counting, so the separator is the one that reveals a header. */
function findSeparator(text: string): string | undefined {
  const opening = text.slice(0, SLICE_LENGTH);
  return SEPARATORS.find(delimiter =>
    Papa.parse<string[]>(mendQuotes(opening, delimiter), {
      delimiter,
      newline: '\n',
    }).data.some(matchColumns),
  );
}

function lineBreaksIn(cells: string[]): number {
  let count = 0;
  for (const cell of cells)
    if (cell.includes('\n')) count += cell.split('\n').length - 1;
  return count;
}

/** The rows that hold anything, with their cells trimmed. */
export async function readRows(bytes: Uint8Array): Promise<Row[]> {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const delimiter = findSeparator(text);
  if (!delimiter) {
    throw unreadable(
      'No row names a date column and an odometer column. Save the sheet as CSV, with headings such as Date and Odometer.',
    );
  }

  const mended = mendQuotes(text, delimiter);
  const rows: Row[] = [];
  let [line, rowStart] = [1, 0];

  async function* slices(): AsyncGenerator<string> {
    for (let start = 0; start < mended.length; start += SLICE_LENGTH) {
      await setImmediate();
      // An unfinished row is parsed again with every slice.
      if (start - rowStart > MAX_ROW_LENGTH + SLICE_LENGTH)
        throw unreadable(
          `Line ${line} runs past ${grouped(MAX_ROW_LENGTH)} characters. Look there for a quotation mark that is not closed.`,
        );
      yield mended.slice(start, start + SLICE_LENGTH);
    }
  }

  const source = Readable.from(slices());
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(source, {
      delimiter,
      newline: '\n',
      step({data: cells, errors, meta}, parser) {
        const lines = 1 + lineBreaksIn(cells);
        const problem =
          (errors.length > 0 &&
            lines > 1 &&
            `Line ${line} opens a quotation mark that is not closed. Close or remove it.`) ||
          (cells.length > MAX_COLUMNS &&
            `Line ${line} has more than ${MAX_COLUMNS} columns.`) ||
          (line > MAX_LINES &&
            `The file has more than ${grouped(MAX_LINES)} lines.`);
        if (problem) {
          reject(unreadable(problem));
          source.destroy();
          return parser.abort();
        }
        const trimmed = cells.map(cell => cell.trim());
        if (trimmed.some(Boolean)) rows.push({line, cells: trimmed});
        line += lines;
        rowStart = meta.cursor;
      },
      complete: () => resolve(rows),
      error: reject,
    });
  });
}
