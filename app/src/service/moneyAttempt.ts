import {commonRefusals} from '@vms/core/api/refusals';
import {MINUTE_MS} from '@vms/core/duration';
import {refusalOf, type Refused} from './apiError';

/** A request that never arrived takes effect when resent, so an old one waits to be asked for. */
const RESEND_UNASKED_MS = 10 * MINUTE_MS;

/** These come before the server looks at the key, so they say nothing of an earlier try. */
const SAYS_NOTHING: string[] = [
  commonRefusals.unauthorized.code,
  commonRefusals.rate_limited.code,
];

export function isRecent({startedAt}: {startedAt: number}): boolean {
  return Math.abs(Date.now() - startedAt) < RESEND_UNASKED_MS;
}

/** The refusal, if it proves that no try under this key has moved money. */
export function verdictIn(error: unknown): Refused | undefined {
  const refusal = refusalOf(error);
  return refusal && !SAYS_NOTHING.includes(refusal.code) ? refusal : undefined;
}
