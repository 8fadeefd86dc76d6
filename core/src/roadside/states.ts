import {DAY_MS, HOUR_MS, later, MINUTE_MS} from '../duration';

export const ACTIVE_STATES = ['open', 'accepted', 'arrived'] as const;
export const ASSIST_STATES = [
  ...ACTIVE_STATES,
  'resolved',
  'cancelled',
  'expired',
] as const;
export type AssistState = (typeof ASSIST_STATES)[number];

export const OPEN_FOR_MS = 60 * MINUTE_MS;
export const ASSIST_FOR_MS = 4 * HOUR_MS;
export const KEEP_SPOT_FOR_MS = DAY_MS;

export type Party = 'requester' | 'helper';
export type Step = 'accept' | 'arrive' | 'resolve' | 'withdraw' | 'cancel';

const STEPS: Record<
  Step,
  {by: Party[]; from: readonly AssistState[]; to: AssistState}
> = {
  accept: {by: ['helper'], from: ['open'], to: 'accepted'},
  arrive: {by: ['helper'], from: ['accepted'], to: 'arrived'},
  resolve: {by: ['helper', 'requester'], from: ['arrived'], to: 'resolved'},
  withdraw: {by: ['helper'], from: ['accepted', 'arrived'], to: 'open'},
  cancel: {by: ['requester'], from: ACTIVE_STATES, to: 'cancelled'},
};

export interface Progress {
  state: AssistState;
  /** When it last became open. */
  opened_at: Date;
  /** While active, when it will close by itself; afterwards, when it closed. */
  closes_at: Date;
}

export function isActive(state: AssistState): boolean {
  return ACTIVE_STATES.some(active => active === state);
}

export function opened(now: Date): Progress {
  return {state: 'open', opened_at: now, closes_at: later(now, OPEN_FOR_MS)};
}

export function hasLapsed({state, closes_at}: Progress, now: Date): boolean {
  return isActive(state) && now >= closes_at;
}

export function canTake(step: Step, party: Party, state: AssistState): boolean {
  return STEPS[step].by.includes(party) && STEPS[step].from.includes(state);
}

/** True when the step has had its effect already, as when a reply was lost. */
export function isRepeat(
  step: Step,
  party: Party,
  state: AssistState,
): boolean {
  return STEPS[step].by.includes(party) && STEPS[step].to === state;
}

export function afterStep(
  {opened_at, closes_at}: Progress,
  step: Step,
  now: Date,
): Progress {
  const state = STEPS[step].to;
  switch (state) {
    case 'open':
      return opened(now);
    case 'accepted':
      return {state, opened_at, closes_at: later(now, ASSIST_FOR_MS)};
    case 'arrived':
      return {state, opened_at, closes_at};
    default:
      return {state, opened_at, closes_at: now};
  }
}

export const EXPIRY_KEY_PREFIX = 'assist_expired:';

/** Shared by the server's notice and the phone's scheduled one, so that only one is raised. */
export function expiryEventKey(assistId: string, openedAt: string): string {
  return `${EXPIRY_KEY_PREFIX}${assistId}:${openedAt}`;
}
