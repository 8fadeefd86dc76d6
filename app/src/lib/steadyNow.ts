// React Native provides this global but no type for it.
declare const performance: {now(): number};

/** Milliseconds on a timer that setting the phone's clock does not move. */
export function steadyNow(): number {
  return performance.now();
}
