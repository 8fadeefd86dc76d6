import {useNavigation} from '@react-navigation/native';
import {isUnderWay} from '@vms/core/counter/sale';
import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import GreetingHeader from '../../Components/GreetingHeader';
import Group from '../../Components/Group';
import IconButton from '../../Components/IconButton';
import Loaded from '../../Components/Loaded';
import Screen from '../../Components/Screen';
import SectionTitle from '../../Components/SectionTitle';
import {useNoticePolling} from '../../hooks/useNoticePolling';
import {usePollWhileSeen} from '../../hooks/usePollWhileSeen';
import {useUser} from '../../hooks/useUser';
import {useAppSelector} from '../../redux/hooks';
import {
  useLatestPayments,
  useShopBalance,
  useTakings,
} from '../../service/payments';
import Bell from '../Reminders/components/Bell';
import PaymentRow from './components/PaymentRow';
import PayoutStanding from './components/PayoutStanding';
import TakingsCard from './components/TakingsCard';
import TillNotices from './components/TillNotices';

const PAYMENTS_SHOWN = 5;

export default function ShopHome(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {vendor, display_name} = useUser();
  const underWay = useAppSelector(state => isUnderWay(state.till.sale));

  useNoticePolling();
  const polled = usePollWhileSeen();
  const takings = useTakings({}, polled);
  const balance = useShopBalance(undefined, polled);
  // The server says which day it is, since the phone's clock may be wrong.
  const day = takings.data?.day;
  const payments = useLatestPayments(
    {query: {day, limit: PAYMENTS_SHOWN}},
    {...polled, skip: !day},
  );

  const interrupted = useRef(underWay);
  useEffect(() => {
    if (interrupted.current) navigation.navigate('Scan');
  }, [navigation]);

  return (
    <Screen
      tab
      header={
        <GreetingHeader name={vendor?.business_name ?? display_name}>
          <IconButton
            icon="search"
            label={t('shop.find')}
            onPress={() => navigation.navigate('FindReceipt')}
          />
          <Bell />
        </GreetingHeader>
      }
      footer={
        <Button
          icon="scan-outline"
          label={t(underWay ? 'shop.continue_sale' : 'shop.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
      }
      onRefresh={() =>
        Promise.all([
          takings.refetch(),
          balance.refetch(),
          day && payments.refetch(),
        ])
      }>
      <TillNotices />
      <TakingsCard label={t('shop.takings_today')} query={takings} />

      <SectionTitle
        title={t('shop.payments_today')}
        action={{
          label: t('common.see_all'),
          onPress: () => navigation.navigate('Payments'),
        }}
      />
      <Loaded query={day ? payments : {...takings, currentData: undefined}}>
        {({items}) =>
          items.length > 0 ? (
            <Group>
              {items.map(payment => (
                <PaymentRow key={payment.id} payment={payment} />
              ))}
            </Group>
          ) : (
            <EmptyState
              icon="receipt-outline"
              title={t('shop.none_today')}
              text={t('shop.none_today_text')}
            />
          )
        }
      </Loaded>

      <SectionTitle
        title={t('shop.payouts')}
        action={{
          label: t('shop.payout_history'),
          onPress: () => navigation.navigate('Payouts'),
        }}
      />
      <Loaded query={balance}>
        {standing => <PayoutStanding standing={standing} />}
      </Loaded>
    </Screen>
  );
}
