import {useNavigation} from '@react-navigation/native';
import type {IntervalStatus} from '@vms/core/garage/due';
import {
  vehicleName,
  type ReadingLog,
  type VehicleData,
} from '@vms/core/garage/records';
import {milesText} from '@vms/core/garage/wording';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../Components/Button';
import Card from '../../../Components/Card';
import Column from '../../../Components/Column';
import ListRow from '../../../Components/ListRow';
import Pill from '../../../Components/Pill';
import ProgressBar from '../../../Components/ProgressBar';
import Row from '../../../Components/Row';
import Text from '../../../Components/Text';
import Touchable from '../../../Components/Touchable';
import {useToday} from '../../../hooks/useToday';
import {useSummary} from '../useGarage';
import {useLikelyRange} from '../useLikelyRange';
import {
  forecastText,
  joinFacts,
  nearestLimitText,
  rangeText,
  stateLook,
  whenText,
} from '../wording';
import {BAR_COLORS} from './IntervalMeters';
import ReadingSheet from './ReadingSheet';

function NextService({
  status,
  log,
}: {
  status: IntervalStatus;
  log: ReadingLog;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const range = useLikelyRange(status, log);
  const {id, vehicle_id, service_type, progress_by_miles, progress_by_time} =
    status;
  return (
    <Touchable
      style={styles.next}
      onPress={() =>
        navigation.navigate('Interval', {vehicleId: vehicle_id, intervalId: id})
      }>
      <Row spread gap={8}>
        <Text variant="label" numberOfLines={2} style={styles.fill}>
          {service_type}
        </Text>
        <Pill {...stateLook(status)} />
      </Row>
      <Column aria-hidden>
        <ProgressBar
          label={service_type}
          color={BAR_COLORS[status.state]}
          value={Math.max(progress_by_miles ?? 0, progress_by_time ?? 0)}
        />
      </Column>
      <Text variant="meta">
        {joinFacts(nearestLimitText(status), forecastText(status, today))}
      </Text>
      {range && (
        <Text variant="meta" style={styles.range}>
          {rangeText(range)}
        </Text>
      )}
    </Touchable>
  );
}

function VehicleCard({vehicle}: {vehicle: VehicleData}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {odometer_mi, last_reading_on, intervals} = useSummary(vehicle);
  const [logging, setLogging] = useState(false);
  const [next, ...later] = intervals;
  const alsoDue = later.filter(({state}) => state !== 'ok').length;
  const vehicleId = vehicle.record.id;
  const name = vehicleName(vehicle.record);

  return (
    <Card flush>
      <ListRow
        icon="car-sport-outline"
        title={name}
        titleLines={2}
        subtitle={t('garage.read_when', {
          miles: milesText(odometer_mi),
          when: whenText(last_reading_on, today),
        })}
        onPress={() => navigation.navigate('Vehicle', {vehicleId})}
      />
      <Column gap={10} style={styles.body}>
        {next && <NextService status={next} log={vehicle.months} />}
        {alsoDue > 0 && (
          <Text variant="caption" color="warning">
            {t('garage.also_due', {count: alsoDue})}
          </Text>
        )}
        {!next && (
          <Button
            compact
            icon="construct-outline"
            label={t('intervals.choose')}
            onPress={() => navigation.navigate('Presets', {vehicleId})}
          />
        )}
        <Button
          compact
          kind="secondary"
          icon="speedometer-outline"
          label={t('mileage.log')}
          spokenLabel={t('mileage.log_for', {name})}
          onPress={() => setLogging(true)}
        />
      </Column>
      {logging && (
        <ReadingSheet vehicle={vehicle} onClose={() => setLogging(false)} />
      )}
    </Card>
  );
}

export default memo(VehicleCard);

const styles = StyleSheet.create({
  body: {paddingHorizontal: 14, paddingBottom: 14},
  next: {gap: 6},
  range: {marginTop: -6},
  fill: {flex: 1},
});
