import {formatMoney} from '@vms/core/money';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../Components/Button';
import EmptyState from '../../Components/EmptyState';
import Row from '../../Components/Row';
import Screen from '../../Components/Screen';
import StatTile from '../../Components/StatTile';
import {useToday} from '../../hooks/useToday';
import type {ScreenProps} from '../../Navigations/routes';
import RecordList from './components/RecordList';
import ServiceRow from './components/ServiceRow';
import UndoNotice from './components/UndoNotice';
import {spentInLastYear, spentOn} from './spending';
import {withVehicle, type VehicleScreenProps} from './withVehicle';

function ServicesScreen({
  vehicle: {services},
  route,
  navigation,
}: VehicleScreenProps<'Services'>): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const newestFirst = useMemo(() => [...services].reverse(), [services]);
  return (
    <Screen
      scroll={false}
      title={t('services.title')}
      footer={
        <>
          <UndoNotice services={services} />
          <Button
            icon="add"
            label={t('services.add')}
            onPress={() => navigation.navigate('ServiceForm', route.params)}
          />
        </>
      }>
      <RecordList
        items={newestFirst}
        header={
          <Row gap={8} align="stretch">
            <StatTile
              icon="calendar-outline"
              label={t('services.spent_year')}
              value={formatMoney(spentInLastYear(services, today))}
            />
            <StatTile
              icon="wallet-outline"
              tone="violet"
              label={t('services.spent_all')}
              value={formatMoney(spentOn(services))}
            />
          </Row>
        }
        empty={
          <EmptyState
            icon="construct-outline"
            title={t('services.none')}
            text={t('services.none_text')}
          />
        }
        renderRow={service => <ServiceRow service={service} />}
      />
    </Screen>
  );
}

export default withVehicle<ScreenProps<'Services'>>(ServicesScreen);
