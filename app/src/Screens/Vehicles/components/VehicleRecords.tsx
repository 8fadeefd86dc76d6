import {useNavigation} from '@react-navigation/native';
import type {VehicleData} from '@vms/core/garage/records';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Group from '../../../Components/Group';
import ListRow from '../../../Components/ListRow';
import HistoryRows from '../../History/components/HistoryRows';
import ReadingSheet from './ReadingSheet';

/** The rarer things to do with a vehicle's records. */
export default function VehicleRecords({
  vehicle,
}: {
  vehicle: VehicleData;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [swapping, setSwapping] = useState(false);
  const vehicleId = vehicle.record.id;
  return (
    <>
      <Group title={t('garage.more')}>
        <ListRow
          compact
          icon="list-outline"
          title={t('intervals.common')}
          onPress={() => navigation.navigate('Presets', {vehicleId})}
        />
        <ListRow
          compact
          icon="swap-horizontal-outline"
          title={t('mileage.swap')}
          onPress={() => setSwapping(true)}
        />
      </Group>
      <HistoryRows vehicle={vehicle.record} />
      {swapping && (
        <ReadingSheet
          isSwap
          vehicle={vehicle}
          onClose={() => setSwapping(false)}
        />
      )}
    </>
  );
}
