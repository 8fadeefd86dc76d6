import {addDays, isDay, type Day} from '@vms/core/calendar';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../Components/Card';
import Column from '../../Components/Column';
import DayPicker from '../../Components/DayPicker';
import EmptyState from '../../Components/EmptyState';
import IconButton from '../../Components/IconButton';
import Loaded from '../../Components/Loaded';
import PagedList from '../../Components/PagedList';
import Row from '../../Components/Row';
import Screen from '../../Components/Screen';
import {formatDay} from '../../lib/dates';
import type {ScreenProps} from '../../Navigations/routes';
import {usePaymentPages, useTakings} from '../../service/payments';
import PaymentRow from './components/PaymentRow';
import TakingsCard from './components/TakingsCard';

const EARLIEST_DAY = '2000-01-01';

function DayByDay({today}: {today: Day}): ReactElement {
  const {t} = useTranslation();
  const [day, setDay] = useState(today);
  const takings = useTakings({query: {day}});
  const payments = usePaymentPages({query: {day}});

  return (
    <PagedList
      query={payments}
      onRefresh={takings.refetch}
      header={
        <>
          <Row gap={8}>
            <IconButton
              icon="arrow-back"
              label={t('shop.day_before')}
              onPress={() => setDay(addDays(day, -1))}
            />
            <Column fill>
              <DayPicker
                label={t('shop.day')}
                value={day}
                min={EARLIEST_DAY}
                max={today}
                onChange={picked =>
                  isDay(picked) && picked >= EARLIEST_DAY && setDay(picked)
                }
              />
            </Column>
            <IconButton
              icon="arrow-forward"
              label={t('shop.day_after')}
              disabled={day >= today}
              onPress={() => setDay(addDays(day, 1))}
            />
          </Row>
          <TakingsCard
            label={day === today ? t('shop.takings_today') : formatDay(day)}
            query={takings}
          />
        </>
      }
      renderItem={payment => (
        <Card flush>
          <PaymentRow payment={payment} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t('shop.none_that_day')}
          text={t('shop.none_that_day_text')}
        />
      }
    />
  );
}

export default function PaymentsScreen({
  navigation,
}: ScreenProps<'Payments'>): ReactElement {
  const {t} = useTranslation();
  const today = useTakings({});
  return (
    <Screen
      scroll={!today.currentData}
      title={t('shop.payments')}
      action={
        <IconButton
          icon="search"
          label={t('shop.find')}
          onPress={() => navigation.navigate('FindReceipt')}
        />
      }>
      <Loaded query={today}>{({day}) => <DayByDay today={day} />}</Loaded>
    </Screen>
  );
}
