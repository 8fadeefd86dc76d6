import {SECOND_MS} from '@vms/core/duration';
import {collectChargeOutcomes} from '../cards/cardCharges';
import {collectSavedCard} from '../cards/savedCard';
import {within} from '../lib/within';
import type {Services} from '../services';

const WAIT_MS = 2 * SECOND_MS;

/** Picks up a card just entered and charges just settled. A slow processor does not hold up the caller. */
export async function collectCardNews(
  services: Services,
  userId: string,
): Promise<void> {
  const news = Promise.all([
    collectSavedCard(services, userId),
    collectChargeOutcomes(services, userId),
  ]).catch((err: unknown) => services.log.warn({err}, 'card news unavailable'));
  await within(WAIT_MS, news);
}
