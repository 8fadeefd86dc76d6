export interface Clock {
  now(): Date;
}

// eslint-disable-next-line no-restricted-syntax -- the one place that reads the time
export const systemClock: Clock = {now: () => new Date()};
