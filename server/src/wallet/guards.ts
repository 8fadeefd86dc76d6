import {accountRefusals} from '@vms/core/api/accounts';
import {walletRefusals} from '@vms/core/api/wallet';
import {SECOND_MS} from '@vms/core/duration';
import type {Caller} from '../accounts/sessions';
import {collectSavedCard, savedCard, type SavedCard} from '../cards/savedCard';
import {DatabaseUnavailable} from '../database/pool';
import {Refusal} from '../http/refusal';
import {within} from '../lib/within';
import type {Services} from '../services';

const PROCESSOR_WAIT_MS = 5 * SECOND_MS;

export function requireProvedEmail(
  {isTestMoney}: Services,
  caller: Caller,
): void {
  if (!isTestMoney && !caller.email_proved)
    throw new Refusal(accountRefusals.email_unproved);
}

/** A processor that fails or hangs is a 424. A 5xx would put the whole app offline. */
export async function fromProcessor<Result>(
  {log}: Services,
  work: Promise<Result>,
): Promise<Result> {
  try {
    const answer = await within(
      PROCESSOR_WAIT_MS,
      work.then(result => ({result})),
    );
    if (!answer) throw new Error('The card processor did not answer in time');
    return answer.result;
  } catch (err) {
    if (err instanceof DatabaseUnavailable) throw err;
    log.warn({err}, 'card processor unavailable');
    throw new Refusal(walletRefusals.card_unavailable);
  }
}

/** The card to charge, including one entered a moment ago. */
export async function requireCard(
  services: Services,
  userId: string,
): Promise<SavedCard> {
  await fromProcessor(services, collectSavedCard(services, userId));
  const card = await savedCard(services.db, userId);
  if (!card) throw new Refusal(walletRefusals.no_card);
  return card;
}
