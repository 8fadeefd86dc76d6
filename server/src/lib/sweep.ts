const AT_ONCE = 4;

/**
 * Does `work` for every item, a few at a time. One item's failure does not
 * stop the others; the first failure is thrown at the end.
 */
export async function sweep<Item>(
  items: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const waiting = items.values();
  const failures: unknown[] = [];
  const workers = Array.from({length: AT_ONCE}, async () => {
    for (const item of waiting)
      await work(item).catch((error: unknown) => failures.push(error));
  });
  await Promise.all(workers);
  if (failures.length > 0) throw failures[0];
}
