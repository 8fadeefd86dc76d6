import type {Receipt} from '@vms/core/api/receipts';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Column from '../../../Components/Column';
import IconDisc from '../../../Components/IconDisc';
import Row from '../../../Components/Row';
import TestMoneyLabel from '../../../Components/TestMoneyLabel';
import Text from '../../../Components/Text';
import PaymentStatePill from './PaymentStatePill';

export default function ReceiptHead({
  receipt,
}: {
  receipt: Receipt;
}): ReactElement {
  return (
    <Column gap={8} align="center" style={styles.head}>
      <IconDisc icon="storefront-outline" size={64} />
      <Column gap={2} style={styles.words}>
        <Text variant="strong" center>
          {receipt.business_name}
        </Text>
        <Text variant="balance" center>
          {formatMoney(receipt.amount_cents)}
        </Text>
      </Column>
      <Row gap={8} wrap>
        <PaymentStatePill
          payment={{
            ...receipt,
            has_open_dispute: receipt.dispute?.status === 'open',
          }}
        />
        <TestMoneyLabel />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  head: {paddingBottom: 12},
  words: {alignSelf: 'stretch'},
});
