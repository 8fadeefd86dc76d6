import {vehicleName} from '@vms/core/garage/records';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../Components/Button';
import IconButton from '../../Components/IconButton';
import Row from '../../Components/Row';
import Screen from '../../Components/Screen';
import SectionTitle from '../../Components/SectionTitle';
import type {ScreenProps} from '../../Navigations/routes';
import {syncNow} from '../../service/garage/sync';
import IntervalsSection from './components/IntervalsSection';
import LatestServices from './components/LatestServices';
import MileageChart from './components/MileageChart';
import OdometerCard from './components/OdometerCard';
import ReadingSheet from './components/ReadingSheet';
import RefusedEdits from './components/RefusedEdits';
import UndoNotice from './components/UndoNotice';
import VehicleRecords from './components/VehicleRecords';
import WaitingNotice from './components/WaitingNotice';
import {useSummary} from './useGarage';
import {withVehicle, type VehicleScreenProps} from './withVehicle';

function VehicleScreen({
  vehicle,
  route,
  navigation,
}: VehicleScreenProps<'Vehicle'>): ReactElement {
  const {t} = useTranslation();
  const summary = useSummary(vehicle);
  const [logging, setLogging] = useState(false);
  const {vehicleId, logMileage} = route.params;

  function closeSheet(): void {
    setLogging(false);
    if (logMileage) navigation.setParams({logMileage: false});
  }

  const footer = (
    <>
      <UndoNotice services={vehicle.services} />
      <Row gap={8} align="stretch">
        <Button
          kind="secondary"
          label={t('services.mark_done')}
          onPress={() => navigation.navigate('ServiceForm', {vehicleId})}
          style={styles.action}
        />
        <Button
          label={t('mileage.log')}
          onPress={() => setLogging(true)}
          style={styles.action}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={vehicleName(vehicle.record)}
      action={
        <IconButton
          icon="create-outline"
          label={t('garage.edit')}
          onPress={() => navigation.navigate('VehicleForm', {vehicleId})}
        />
      }
      footer={footer}
      onRefresh={syncNow}>
      <OdometerCard summary={summary} services={vehicle.services} />
      <WaitingNotice />
      <RefusedEdits vehicleId={vehicleId} />
      <IntervalsSection vehicle={vehicle} intervals={summary.intervals} />
      <SectionTitle
        title={t('mileage.title')}
        action={{
          label: t('mileage.all'),
          onPress: () => navigation.navigate('Readings', {vehicleId}),
        }}
      />
      <MileageChart log={vehicle.months} />
      <LatestServices vehicleId={vehicleId} services={vehicle.services} />
      <VehicleRecords vehicle={vehicle} />
      {(logging || logMileage) && (
        <ReadingSheet vehicle={vehicle} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export default withVehicle<ScreenProps<'Vehicle'>>(VehicleScreen);

const styles = StyleSheet.create({action: {flex: 1, paddingHorizontal: 8}});
