import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../Components/EmptyState';
import Screen from '../../Components/Screen';
import {syncNow} from '../../service/garage/sync';
import AddVehicleCard from './components/AddVehicleCard';
import GarageState from './components/GarageState';
import RefusedEdits from './components/RefusedEdits';
import VehicleCard from './components/VehicleCard';
import WaitingNotice from './components/WaitingNotice';
import {useVehicles} from './useGarage';

export default function VehiclesTab(): ReactElement {
  const {t} = useTranslation();
  const vehicles = useVehicles();
  return (
    <Screen tab title={t('garage.title')} onRefresh={syncNow}>
      <WaitingNotice />
      <RefusedEdits />
      {vehicles.map(vehicle => (
        <VehicleCard key={vehicle.record.id} vehicle={vehicle} />
      ))}
      {vehicles.length === 0 && (
        <GarageState>
          <EmptyState
            icon="car-sport-outline"
            tone="blue"
            title={t('garage.none')}
            text={t('garage.none_text')}
          />
        </GarageState>
      )}
      <AddVehicleCard />
    </Screen>
  );
}
