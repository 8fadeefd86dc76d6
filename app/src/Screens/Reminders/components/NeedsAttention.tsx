import {useNavigation} from '@react-navigation/native';
import {byUrgency} from '@vms/core/garage/due';
import {vehicleName} from '@vms/core/garage/records';
import {summarize} from '@vms/core/garage/summary';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Group from '../../../Components/Group';
import ListRow from '../../../Components/ListRow';
import SectionTitle from '../../../Components/SectionTitle';
import {useToday} from '../../../hooks/useToday';
import {useAppSelector} from '../../../redux/hooks';
import {useVehicles} from '../../Vehicles/useGarage';
import {
  joinFacts,
  nearestLimitText,
  serviceIcon,
  stateLook,
} from '../../Vehicles/wording';

/** What is due or near right now. It comes from the phone's own records, so it is current offline too. */
export default function NeedsAttention(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const vehicles = useVehicles();
  const today = useToday();
  const preferences = useAppSelector(state => state.garage.replica.preferences);
  const urgent = useMemo(
    () =>
      vehicles
        .flatMap(vehicle =>
          summarize(vehicle, preferences, today)
            .intervals.filter(({state}) => state !== 'ok')
            .map(status => ({...status, car: vehicleName(vehicle.record)})),
        )
        .sort(byUrgency),
    [vehicles, preferences, today],
  );

  if (urgent.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('alerts.attention')} />
      <Group>
        {urgent.map(each => (
          <ListRow
            key={each.id}
            compact
            icon={serviceIcon(each.service_type)}
            tone={stateLook(each).tone}
            title={each.service_type}
            subtitle={joinFacts(nearestLimitText(each), each.car)}
            onPress={() =>
              navigation.navigate('Interval', {
                vehicleId: each.vehicle_id,
                intervalId: each.id,
              })
            }
          />
        ))}
      </Group>
    </>
  );
}
