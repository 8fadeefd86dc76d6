import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../Components/Notice';
import SectionTitle from '../../../Components/SectionTitle';
import {useAppSelector} from '../../../redux/hooks';
import {useVehicles} from '../useGarage';
import AddVehicleCard from './AddVehicleCard';
import GarageState from './GarageState';
import VehicleCard from './VehicleCard';
import WaitingNotice from './WaitingNotice';

/** Home's section: each vehicle with its most urgent service. */
export default function NextServices(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const vehicles = useVehicles();
  const refused = useAppSelector(
    state => state.garage.replica.corrections.length,
  );

  if (vehicles.length === 0) {
    return (
      <GarageState quiet>
        <AddVehicleCard hint={t('garage.none_text')} />
      </GarageState>
    );
  }
  return (
    <>
      <SectionTitle title={t('garage.next_service')} />
      <WaitingNotice />
      {refused > 0 && (
        <Notice
          tone="warning"
          text={t('garage.refused_count', {count: refused})}
          action={{
            label: t('garage.review'),
            onPress: () => navigation.navigate('Tabs', {screen: 'Vehicles'}),
          }}
        />
      )}
      {vehicles.map(vehicle => (
        <VehicleCard key={vehicle.record.id} vehicle={vehicle} />
      ))}
    </>
  );
}
