import type {IntervalStatus} from '@vms/core/garage/due';
import {cycleStart} from '@vms/core/garage/lastDone';
import {vehicleName, type VehicleData} from '@vms/core/garage/records';
import type {VehicleSummary} from '@vms/core/garage/summary';
import {milesText} from '@vms/core/garage/wording';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../Components/Button';
import IconButton from '../../Components/IconButton';
import Notice from '../../Components/Notice';
import Screen from '../../Components/Screen';
import Slip, {SlipLine} from '../../Components/Slip';
import Text from '../../Components/Text';
import {formatDay} from '../../lib/dates';
import type {ScreenProps} from '../../Navigations/routes';
import {syncNow} from '../../service/garage/sync';
import AlertPermission from '../Reminders/components/AlertPermission';
import Gone from './components/Gone';
import IntervalCard from './components/IntervalCard';
import LatestServices from './components/LatestServices';
import UndoNotice from './components/UndoNotice';
import {useSummary} from './useGarage';
import {withVehicle, type VehicleScreenProps} from './withVehicle';

interface FactsProps {
  status: IntervalStatus;
  summary: VehicleSummary;
  vehicle: VehicleData;
}

function Facts({status, summary, vehicle}: FactsProps): ReactElement {
  const {t} = useTranslation();
  const {remind_mi, remind_on, est_cost_cents, state} = status;
  const reminder = [
    remind_mi !== null && milesText(remind_mi),
    remind_on && formatDay(remind_on),
  ];
  const record = vehicle.intervals.find(({id}) => id === status.id);
  const known = record && cycleStart(record, vehicle.services);
  // The status fills in whatever is unknown, which is only worth showing where it is counted from.
  const start = [
    (known?.mi != null || status.due_mi !== null) &&
      milesText(status.last_done_mi),
    (known?.on != null || status.due_on !== null) &&
      formatDay(status.last_done_on),
  ];
  const perDay = {
    miles: milesText(Math.round(summary.miles_per_day)),
    day: formatDay(summary.last_reading_on),
  };
  return (
    <>
      <Slip>
        <SlipLine
          label={t(
            status.is_last_done_known
              ? 'intervals.last_done'
              : 'intervals.counted_from',
          )}
          value={start.filter(Boolean).join('\n')}
        />
        {state === 'ok' && (
          <SlipLine
            label={t('intervals.reminder')}
            value={reminder.filter(Boolean).join(`\n${t('intervals.or')} `)}
          />
        )}
        {est_cost_cents > 0 && (
          <SlipLine
            label={t('intervals.cost')}
            value={formatMoney(est_cost_cents)}
          />
        )}
      </Slip>
      {status.mileage_due_on && !status.is_due && (
        <Text variant="meta">
          {t(
            summary.pace.since ? 'intervals.basis' : 'intervals.basis_assumed',
            perDay,
          )}
        </Text>
      )}
    </>
  );
}

function IntervalScreen({
  vehicle,
  route,
  navigation,
}: VehicleScreenProps<'Interval'>): ReactElement {
  const {t} = useTranslation();
  const summary = useSummary(vehicle);
  const {vehicleId, intervalId} = route.params;
  const status = summary.intervals.find(({id}) => id === intervalId);
  if (!status) return <Gone />;
  const edit = (): void => navigation.navigate('IntervalForm', route.params);

  return (
    <Screen
      title={vehicleName(vehicle.record)}
      action={
        <IconButton
          icon="create-outline"
          label={t('intervals.edit')}
          onPress={edit}
        />
      }
      footer={
        <>
          <UndoNotice services={vehicle.services} />
          <Button
            icon="checkmark"
            label={t('services.mark_done')}
            onPress={() => navigation.navigate('ServiceForm', route.params)}
          />
        </>
      }
      onRefresh={syncNow}>
      <IntervalCard isOpen status={status} log={vehicle.months} />
      {!status.is_last_done_known && (
        <Notice
          text={t('intervals.unknown_text')}
          action={{label: t('intervals.enter_last_done'), onPress: edit}}
        />
      )}
      <Facts status={status} summary={summary} vehicle={vehicle} />
      <AlertPermission />
      <LatestServices
        vehicleId={vehicleId}
        services={vehicle.services.filter(({interval_ids}) =>
          interval_ids.includes(intervalId),
        )}
      />
    </Screen>
  );
}

export default withVehicle<ScreenProps<'Interval'>>(IntervalScreen);
