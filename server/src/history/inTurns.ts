import {setImmediate} from 'node:timers/promises';

const ITEMS_PER_TURN = 500;

/** A long `map` that lets other requests, payments above all, run in between. */
export async function inTurns<Item, Result>(
  items: readonly Item[],
  visit: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(visit(item, results.length));
    if (results.length % ITEMS_PER_TURN === 0) await setImmediate();
  }
  return results;
}
