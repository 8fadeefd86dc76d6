export interface SqlResult {
  command: string;
  rowCount: number;
  rows: unknown[];
}

export interface SqlConnection {
  query(text: string, values?: readonly unknown[]): Promise<SqlResult>;
  release(isBroken?: boolean): void;
}

/** What both PostgreSQL and the embedded database are reduced to. */
export interface SqlPool {
  connect(): Promise<SqlConnection>;
  end(): Promise<void>;
}

export const CONNECTION_WAIT_MS = 10_000;

/** The database cannot be reached. Whether a commit in flight took effect is unknown. */
export class DatabaseUnavailable extends Error {}

const INT8 = 20;
const DATE = 1082;
const NUMERIC = 1700;

function parseExactNumber(text: string): number {
  const value = Number(text);
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER)
    throw new RangeError('A stored number is too large to read exactly.');
  return value;
}

/** Both drivers give 64-bit integers and sums as numbers, and dates as calendar days. */
export const columnParsers: Record<number, (text: string) => unknown> = {
  [INT8]: parseExactNumber,
  [NUMERIC]: parseExactNumber,
  [DATE]: text => text,
};

/** One statement outside any transaction, for libraries that bring their own SQL. */
export async function queryPool(
  pool: SqlPool,
  text: string,
  values?: readonly unknown[],
): Promise<SqlResult> {
  const connection = await pool.connect();
  try {
    const result = await connection.query(text, values);
    connection.release();
    return result;
  } catch (error) {
    connection.release(true);
    throw error;
  }
}

export function sqlState(error: unknown): string | undefined {
  return error instanceof Error && 'severity' in error && 'code' in error
    ? String(error.code)
    : undefined;
}

export function isUniqueViolation(error: unknown): boolean {
  return sqlState(error) === '23505';
}
