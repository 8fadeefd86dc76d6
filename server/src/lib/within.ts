/** Waits for `work`, but no longer than `limitMs`. The work itself carries on. */
export function within<Result>(
  limitMs: number,
  work: Promise<Result>,
): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, limitMs, undefined);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
