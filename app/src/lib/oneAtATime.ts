/** Runs never overlap. Calls made during a run share one more, so each caller's run starts after its call. */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let last: Promise<void> = Promise.resolve();
  let next: Promise<void> | undefined;
  const start = (): Promise<void> => {
    next = undefined;
    return work();
  };
  return () => (next ??= last = last.then(start, start));
}
