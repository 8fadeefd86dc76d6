import {useNavigation} from '@react-navigation/native';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../Components/Notice';
import {formatReceiptNumber} from '../../../lib/receiptNumber';
import {useAppSelector} from '../../../redux/hooks';

/** Money that this phone sent and the clerk has not seen the end of. */
export default function TillNotices(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {
    sale: {step},
    openRefunds,
  } = useAppSelector(state => state.till);

  return (
    <>
      {step.name === 'charging' && (
        <Notice
          tone="warning"
          icon="time"
          title={t('scan.checking')}
          text={t('shop.checking_text', {
            amount: formatMoney(step.charge.amount_cents),
          })}
        />
      )}
      {step.name === 'paid' && (
        <Notice
          tone="success"
          text={t('shop.last_charge_paid', {
            amount: formatMoney(step.payment.amount_cents),
            receipt: formatReceiptNumber(step.payment.receipt_number),
          })}
        />
      )}
      {step.name === 'refused' && (
        <Notice
          tone="danger"
          text={t('shop.last_charge_refused', {
            amount: formatMoney(step.cents),
          })}
        />
      )}
      {Object.values(openRefunds).map(({paymentId, amountCents}) => (
        <Notice
          key={paymentId}
          tone="warning"
          icon="time"
          text={t('shop.open_refund', {amount: formatMoney(amountCents)})}
          action={{
            label: t('receipt.view'),
            onPress: () => navigation.navigate('Receipt', {paymentId}),
          }}
        />
      ))}
    </>
  );
}
