import {SECOND_MS} from '@vms/core/duration';
import {useEffect} from 'react';
import {useOffline} from '../../hooks/useOffline';
import {t} from '../../i18n';
import {useAppSelector} from '../../redux/hooks';
import {store, type RootState} from '../../redux/store';
import {isRecent} from '../../service/moneyAttempt';
import {resendRefund} from '../../service/refund';
import {resendCharge} from '../../service/sale';

const RESEND_EVERY_MS = 3 * SECOND_MS;

function isUnsettled({till}: RootState): boolean {
  return (
    till.sale.step.name === 'charging' ||
    Object.keys(till.openRefunds).length > 0
  );
}

/** Asks after unanswered charges and refunds until the server answers, whatever is on screen. */
export function useTillRecovery(): void {
  const online = !useOffline();
  const unsettled = useAppSelector(isUnsettled);

  useEffect(() => {
    if (!unsettled) return;
    const resend = (): void => {
      void resendCharge(online);
      if (!online) return;
      Object.values(store.getState().till.openRefunds)
        .filter(isRecent)
        .forEach(resendRefund);
    };
    resend();
    const timer = setInterval(resend, RESEND_EVERY_MS);
    return () => clearInterval(timer);
  }, [online, unsettled]);
}

export function tillWarning(state: RootState): string | undefined {
  return isUnsettled(state) ? t('shop.sign_out_warning') : undefined;
}
