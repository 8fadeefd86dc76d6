import type {Receipt} from '@vms/core/api/receipts';
import {formatMoney} from '@vms/core/money';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import Notice from '../../../Components/Notice';
import {useOffline} from '../../../hooks/useOffline';
import {useAppSelector} from '../../../redux/hooks';
import type {RefundAttempt} from '../../../redux/till';
import {isRecent} from '../../../service/moneyAttempt';
import {closeRefund, resendRefund} from '../../../service/refund';
import RefundSheet from './RefundSheet';
import WindowAction from './WindowAction';

function OpenRefund({attempt}: {attempt: RefundAttempt}): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const amount = formatMoney(attempt.amountCents);
  if (offline || isRecent(attempt)) {
    return (
      <Notice
        tone="warning"
        icon="time"
        title={t('receipt.refund_checking')}
        text={t('receipt.refund_checking_text', {amount})}
      />
    );
  }
  return (
    <>
      <Notice
        tone="warning"
        title={t('receipt.refund_unfinished')}
        text={t('receipt.refund_unfinished_text', {amount})}
      />
      <Button
        label={t('receipt.refund_finish')}
        onPress={() => resendRefund(attempt)}
      />
      <Button
        kind="link"
        label={t('receipt.refund_drop')}
        onPress={() => closeRefund(attempt.paymentId)}
      />
    </>
  );
}

export default function ShopActions({
  receipt,
}: {
  receipt: Receipt;
}): ReactElement {
  const {t} = useTranslation();
  const attempt = useAppSelector(state => state.till.openRefunds[receipt.id]);
  const [refunding, setRefunding] = useState(false);

  return (
    <>
      {attempt && !refunding ? (
        <OpenRefund attempt={attempt} />
      ) : (
        <WindowAction
          receipt={receipt}
          kind="secondary"
          icon="arrow-undo-outline"
          label={t('receipt.refund')}
          closedText={t('receipt.refund_closed')}
          onPress={() => setRefunding(true)}
        />
      )}
      {refunding && (
        <RefundSheet receipt={receipt} onClose={() => setRefunding(false)} />
      )}
    </>
  );
}
