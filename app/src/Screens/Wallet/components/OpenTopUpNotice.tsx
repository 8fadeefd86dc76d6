import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../Components/Notice';
import {useOffline} from '../../../hooks/useOffline';
import {useAppSelector} from '../../../redux/hooks';
import {isRecent} from '../../../service/moneyAttempt';
import {resendTopUp} from '../../../service/topUp';

/** Stands while a top-up's outcome is unknown. */
export default function OpenTopUpNotice(): ReactElement | null {
  const {t} = useTranslation();
  const offline = useOffline();
  const attempt = useAppSelector(state => state.topUpAttempt.open);
  // Read through the store, so that it is judged again as polling goes on.
  const recent = useAppSelector(() => attempt !== null && isRecent(attempt));
  if (!attempt) return null;

  const stage = recent ? 'checking' : 'unfinished';
  return (
    <Notice
      tone="warning"
      icon="time"
      title={t(`wallet.${stage}_title`, {
        amount: formatMoney(attempt.amountCents),
      })}
      text={t(`wallet.${stage}_text`)}
      action={
        recent || offline
          ? undefined
          : {label: t('wallet.finish_top_up'), onPress: resendTopUp}
      }
    />
  );
}
