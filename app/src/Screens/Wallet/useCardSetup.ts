import {accountRefusals} from '@vms/core/api/accounts';
import {startCardSetup} from '@vms/core/api/wallet';
import {MINUTE_MS, SECOND_MS} from '@vms/core/duration';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useOffline} from '../../hooks/useOffline';
import {errorMessage, refusalOf} from '../../service/apiError';
import {callApi} from '../../service/http';
import {toast} from '../../service/toast';
import {useWallet} from '../../service/wallet';

const POLL_MS = 2 * SECOND_MS;
const GIVE_UP_MS = 5 * MINUTE_MS;

interface CardSetup {
  /** The saved card's label. */
  card: string | undefined;
  /** What is happening, in words, while a card is being saved. */
  progress: string | undefined;
  opening: boolean;
  disabled: boolean;
  open(): void;
  /** Props for `ProveEmailSheet`, while the server wants the address proved first. */
  proof: {onClose(): void; onProved(): void} | undefined;
}

/** Opens the card page in the browser, and watches the wallet for the card that it saves. */
export function useCardSetup(): CardSetup {
  const {t} = useTranslation();
  const offline = useOffline();
  const [opening, setOpening] = useState(false);
  const [needsProof, setNeedsProof] = useState(false);
  const [waiting, setWaiting] = useState<{toReplace: string | undefined}>();
  const card = useWallet(undefined, {
    pollingInterval: waiting && !offline ? POLL_MS : 0,
    skipPollingIfUnfocused: true,
  }).data?.card?.label;

  useEffect(() => {
    if (!waiting) return;
    const saved = card !== undefined && card !== waiting.toReplace;
    if (saved) toast.success(t('wallet.card_saved'));
    const timer = setTimeout(
      () => setWaiting(undefined),
      saved ? 0 : GIVE_UP_MS,
    );
    return () => clearTimeout(timer);
  }, [card, t, waiting]);

  async function open(): Promise<void> {
    setOpening(true);
    try {
      const {setup_url} = await callApi(startCardSetup);
      await Linking.openURL(setup_url);
      setWaiting({toReplace: card});
    } catch (error) {
      if (refusalOf(error)?.code === accountRefusals.email_unproved.code)
        setNeedsProof(true);
      else toast.error(errorMessage(error));
    } finally {
      setOpening(false);
    }
  }

  const progress = opening
    ? t('wallet.card_opening')
    : waiting && t('wallet.card_waiting');
  const proof = needsProof
    ? {onClose: () => setNeedsProof(false), onProved: open}
    : undefined;
  return {card, progress, opening, disabled: offline || opening, open, proof};
}
