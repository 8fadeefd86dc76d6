import {useNavigation} from '@react-navigation/native';
import type {ServiceRecord} from '@vms/core/garage/records';
import {milesText} from '@vms/core/garage/wording';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import ListRow from '../../../Components/ListRow';
import {formatDay} from '../../../lib/dates';
import {useWaitingIds} from '../useGarage';
import {joinFacts, serviceIcon} from '../wording';
import WaitingPill from './WaitingPill';

export default function ServiceRow({
  service,
}: {
  service: ServiceRecord;
}): ReactElement {
  const navigation = useNavigation();
  const {id, vehicle_id, service_type, done_on, odometer_mi, cost_cents, shop} =
    service;
  const when = joinFacts(
    formatDay(done_on),
    odometer_mi !== null && milesText(odometer_mi),
  );
  return (
    <ListRow
      icon={serviceIcon(service_type)}
      tone="success"
      title={service_type}
      titleLines={2}
      subtitle={shop ? `${when}\n${shop}` : when}
      value={cost_cents === null ? undefined : formatMoney(cost_cents)}
      trailing={useWaitingIds().has(id) && <WaitingPill />}
      onPress={() =>
        navigation.navigate('ServiceForm', {
          vehicleId: vehicle_id,
          serviceId: id,
        })
      }
    />
  );
}
