import type {Payout} from '@vms/core/api/payouts';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../Components/Card';
import Column from '../../Components/Column';
import Loaded from '../../Components/Loaded';
import Notice from '../../Components/Notice';
import PagedList from '../../Components/PagedList';
import Row from '../../Components/Row';
import Screen from '../../Components/Screen';
import SectionTitle from '../../Components/SectionTitle';
import SkeletonRows from '../../Components/SkeletonRows';
import Slip, {SlipLine} from '../../Components/Slip';
import TestMoneyLabel from '../../Components/TestMoneyLabel';
import Text from '../../Components/Text';
import {usePaymentTimes} from '../../hooks/usePaymentTimes';
import type {ScreenProps} from '../../Navigations/routes';
import {usePayout, usePayoutPaymentPages} from '../../service/payments';
import PaymentRow from './components/PaymentRow';
import PayoutStatePill from './components/PayoutStatePill';

function PayoutFacts({payout}: {payout: Payout}): ReactElement {
  const {t} = useTranslation();
  const times = usePaymentTimes();
  return (
    <>
      <Column gap={8} align="center">
        <Text variant="balance">{formatMoney(payout.amount_cents)}</Text>
        <Row gap={8} wrap>
          <PayoutStatePill status={payout.status} />
          <TestMoneyLabel />
        </Row>
      </Column>
      {payout.status === 'returned' && (
        <Notice
          tone="danger"
          title={payout.return_reason ?? undefined}
          text={t('shop.returned_text')}
        />
      )}
      <Slip>
        <SlipLine
          label={t('shop.bank_account')}
          value={t('shop.ending', {last4: payout.bank_last4})}
        />
        <SlipLine
          label={t('shop.prepared_on')}
          value={times.dateAndTime(payout.created_at)}
        />
        {payout.sent_at ? (
          <SlipLine
            label={t('shop.sent')}
            value={times.dateAndTime(payout.sent_at)}
          />
        ) : null}
      </Slip>
      <SectionTitle
        title={t('shop.payment_count', {count: payout.payment_count})}
      />
    </>
  );
}

export default function PayoutScreen({
  route,
}: ScreenProps<'Payout'>): ReactElement {
  const {t} = useTranslation();
  const params = {id: route.params.payoutId};
  const payout = usePayout({params});

  return (
    <Screen scroll={false} title={t('shop.payout')}>
      <PagedList
        query={usePayoutPaymentPages({params})}
        onRefresh={payout.refetch}
        header={
          <Loaded query={payout} skeleton={<SkeletonRows count={2} />}>
            {loaded => <PayoutFacts payout={loaded} />}
          </Loaded>
        }
        renderItem={payment => (
          <Card flush>
            <PaymentRow dated payment={payment} />
          </Card>
        )}
        empty={<Text color="secondary">{t('shop.payout_has_none')}</Text>}
      />
    </Screen>
  );
}
