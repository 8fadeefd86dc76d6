import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../Components/Card';
import EmptyState from '../../Components/EmptyState';
import ListRow from '../../Components/ListRow';
import PagedList from '../../Components/PagedList';
import Row from '../../Components/Row';
import Screen from '../../Components/Screen';
import TestMoneyLabel from '../../Components/TestMoneyLabel';
import Text from '../../Components/Text';
import {usePaymentTimes} from '../../hooks/usePaymentTimes';
import type {ScreenProps} from '../../Navigations/routes';
import {usePayoutPages} from '../../service/payments';
import PayoutStatePill from './components/PayoutStatePill';

export default function PayoutsScreen({
  navigation,
}: ScreenProps<'Payouts'>): ReactElement {
  const {t} = useTranslation();
  const times = usePaymentTimes();
  return (
    <Screen scroll={false} title={t('shop.payouts')}>
      <PagedList
        query={usePayoutPages()}
        header={
          <Row spread wrap gap={4}>
            <Text variant="overline">{t('shop.to_bank')}</Text>
            <TestMoneyLabel />
          </Row>
        }
        renderItem={payout => (
          <Card flush>
            <ListRow
              icon="business-outline"
              title={times.date(payout.created_at)}
              subtitle={t('shop.payment_count', {count: payout.payment_count})}
              value={formatMoney(payout.amount_cents)}
              trailing={<PayoutStatePill status={payout.status} />}
              onPress={() =>
                navigation.navigate('Payout', {payoutId: payout.id})
              }
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="business-outline"
            title={t('shop.no_payouts')}
            text={t('shop.no_payouts_text')}
          />
        }
      />
    </Screen>
  );
}
