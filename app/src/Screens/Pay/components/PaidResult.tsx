import {useNavigation} from '@react-navigation/native';
import type {Payment} from '@vms/core/api/payments';
import {formatMoney, MAX_CHARGE_CENTS} from '@vms/core/money';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import Screen from '../../../Components/Screen';
import {SlipLine} from '../../../Components/Slip';
import {haptics} from '../../../service/haptics';
import PaymentMade from '../../Receipt/components/PaymentMade';
import ServiceOffer from '../../Vehicles/components/ServiceOffer';

interface Props {
  payment: Payment;
  balanceCents?: number;
  onNextCode(): void;
}

export default function PaidResult({
  payment,
  balanceCents,
  onNextCode,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // A charge of exactly the limit is most likely the first part of a split bill.
  const moreLikely = payment.amount_cents === MAX_CHARGE_CENTS;
  useEffect(() => haptics.success(), []);

  return (
    <Screen
      footer={
        <>
          {!moreLikely && <ServiceOffer payment={payment} />}
          <Button
            kind={moreLikely ? 'secondary' : 'primary'}
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
          <Button
            kind={moreLikely ? 'primary' : 'link'}
            icon="qr-code-outline"
            label={t('pay.next_code')}
            onPress={onNextCode}
          />
        </>
      }>
      <PaymentMade
        payment={payment}
        title={t('pay.paid', {amount: formatMoney(payment.amount_cents)})}
        text={t('pay.paid_to', {shop: payment.business_name})}>
        {balanceCents !== undefined && (
          <SlipLine
            testID="balance-left"
            label={t('wallet.balance')}
            value={formatMoney(balanceCents)}
          />
        )}
      </PaymentMade>
    </Screen>
  );
}
