import {useNavigation} from '@react-navigation/native';
import type {Payment} from '@vms/core/api/payments';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import Button from '../../../Components/Button';
import Column from '../../../Components/Column';
import ResultPage from '../../../Components/ResultPage';
import Row from '../../../Components/Row';
import Slip, {SlipLine} from '../../../Components/Slip';
import TestMoneyLabel from '../../../Components/TestMoneyLabel';
import {formatReceiptNumber} from '../../../lib/receiptNumber';

interface Props {
  payment: Payment;
  title: string;
  text: string;
  /** More `SlipLine`s. */
  children?: ReactNode;
}

/** What both phones show the moment a charge is paid. */
export default function PaymentMade({
  payment,
  title,
  text,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <ResultPage outcome="success" title={title} text={text}>
      <Column gap={4}>
        <Slip>
          <SlipLine
            testID="receipt-number"
            label={t('receipt.number')}
            value={formatReceiptNumber(payment.receipt_number)}
          />
          <SlipLine label={t('receipt.service')} value={payment.service_type} />
          {children}
        </Slip>
        <Row spread wrap gap={4}>
          <Button
            kind="link"
            icon="receipt-outline"
            label={t('receipt.view')}
            onPress={() =>
              navigation.navigate('Receipt', {paymentId: payment.id})
            }
          />
          <TestMoneyLabel />
        </Row>
      </Column>
    </ResultPage>
  );
}
