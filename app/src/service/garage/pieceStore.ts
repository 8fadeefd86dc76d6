import type {BulkStorage} from '../storage';

/** Android cannot read a row over about 2 MB, and a character takes up to three bytes. */
export const MAX_ROW_LENGTH = 400_000;
/** SQLite binds at most 999 values in one statement. */
const KEYS_PER_CALL = 500;

/** JSON values by name. One that is the same object as last time is not written again. */
export type Pieces = Map<string, unknown>;

export interface PieceStore {
  /** `isWhole` is false if a piece could not be read. */
  read(): Promise<{pieces: Pieces; isWhole: boolean}>;
  /** Makes the storage hold exactly these, all or nothing. Writes must not overlap. */
  write(pieces: Pieces): Promise<void>;
}

const rowKey = (name: string, index: number): string => `${name}#${index}`;

function inBatches(keys: string[]): string[][] {
  return Array.from({length: Math.ceil(keys.length / KEYS_PER_CALL)}, (_, n) =>
    keys.slice(n * KEYS_PER_CALL, (n + 1) * KEYS_PER_CALL),
  );
}

function toRows(text: string): string[] {
  const rows: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_ROW_LENGTH;
    // Half of an emoji would not survive UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    rows.push(text.slice(start, end));
    start = end;
  }
  return rows;
}

export function pieceStore(storage: BulkStorage): PieceStore {
  type Stored = Map<string, {value: unknown; rowCount: number}>;
  let stored: Stored | undefined;

  async function read(): ReturnType<PieceStore['read']> {
    const keys = await storage.getAllKeys();
    const batches = await Promise.all(
      inBatches(keys).map(batch => storage.getMany(batch)),
    );
    const rowsByName = new Map<string, string[]>();
    for (const [key, row] of batches.flatMap(batch => Object.entries(batch))) {
      const [name = '', index] = key.split('#');
      const rows = rowsByName.get(name) ?? [];
      rows[Number(index)] = row ?? '';
      rowsByName.set(name, rows);
    }

    const pieces: Pieces = new Map();
    let isWhole = true;
    stored = new Map();
    for (const [name, rows] of rowsByName) {
      const text = rows.join('');
      try {
        if (text) pieces.set(name, JSON.parse(text));
      } catch {
        isWhole = false;
      }
      stored.set(name, {value: pieces.get(name), rowCount: rows.length});
    }
    return {pieces, isWhole};
  }

  async function write(pieces: Pieces): Promise<void> {
    // What could not be read must not surface later, in another account.
    if (!stored) await storage.clear();
    const next: Stored = new Map();
    const changed: Record<string, string> = {};
    for (const [name, value] of pieces) {
      const old = stored?.get(name);
      if (old && old.value === value) {
        next.set(name, old);
        continue;
      }
      const rows = toRows(JSON.stringify(value));
      rows.forEach((row, index) => (changed[rowKey(name, index)] = row));
      next.set(name, {value, rowCount: rows.length});
    }

    // Spare rows are blanked in the same transaction, so that removing them can wait.
    const spare: string[] = [];
    for (const [name, {rowCount}] of stored ?? []) {
      for (let n = next.get(name)?.rowCount ?? 0; n < rowCount; n += 1)
        spare.push(rowKey(name, n));
    }
    for (const key of spare) changed[key] = '';
    await storage.setMany(changed);
    stored = next;
    for (const batch of inBatches(spare)) await storage.removeMany(batch);
  }

  return {read, write};
}
