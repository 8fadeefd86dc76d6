import {useNavigation} from '@react-navigation/native';
import {vehicleIdOf, vehicleName, type Change} from '@vms/core/garage/records';
import type {Correction} from '@vms/core/garage/replica';
import {milesText} from '@vms/core/garage/wording';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import Card from '../../../Components/Card';
import Column from '../../../Components/Column';
import ConfirmDialog from '../../../Components/ConfirmDialog';
import Row from '../../../Components/Row';
import Text from '../../../Components/Text';
import {formatDay} from '../../../lib/dates';
import {useAppSelector} from '../../../redux/hooks';
import {discardRefused} from '../../../service/garage/edit';
import {useVehicle} from '../useGarage';
import {joinFacts} from '../wording';
import ReadingSheet from './ReadingSheet';

function describe(change: Change): string | undefined {
  if (change.kind === 'reading')
    return joinFacts(
      milesText(change.odometer_mi),
      formatDay(change.logged_on),
    );
  if (change.kind === 'vehicle') return vehicleName(change);
  return 'service_type' in change ? change.service_type : undefined;
}

function RefusedEdit({change, problem}: Correction): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const vehicleId = vehicleIdOf(change) ?? '';
  const vehicle = useVehicle(vehicleId);
  const [open, setOpen] = useState<'reading' | 'discard'>();
  const close = (): void => setOpen(undefined);
  const corrections: Partial<Record<Change['kind'], () => void>> = {
    reading: () => setOpen('reading'),
    service: () =>
      navigation.navigate('ServiceForm', {vehicleId, serviceId: change.id}),
    interval: () =>
      navigation.navigate('IntervalForm', {vehicleId, intervalId: change.id}),
  };
  const correct = vehicle && corrections[change.kind];

  return (
    <Card tone="warning">
      <Column gap={2}>
        <Text variant="strong" tone="warning">
          {t(
            change.kind === 'reading'
              ? 'garage.refused_reading'
              : 'garage.refused',
          )}
        </Text>
        <Text variant="label" tone="warning">
          {joinFacts(vehicle && vehicleName(vehicle.record), describe(change))}
        </Text>
        <Text tone="warning">{problem.message}</Text>
      </Column>
      <Row wrap gap={8}>
        {correct && (
          <Button compact label={t('garage.correct')} onPress={correct} />
        )}
        <Button
          compact
          kind="secondary"
          label={t('common.discard')}
          onPress={() => setOpen('discard')}
        />
      </Row>
      {open === 'reading' && vehicle && change.kind === 'reading' && (
        <ReadingSheet
          isRefused
          vehicle={vehicle}
          reading={change}
          onClose={close}
        />
      )}
      {open === 'discard' && (
        <ConfirmDialog
          destructive
          title={t('garage.discard_title')}
          text={t('garage.discard_text')}
          confirmLabel={t('common.discard')}
          onConfirm={() => discardRefused(change.id)}
          onCancel={close}
        />
      )}
    </Card>
  );
}

/** Edits that the server would not take, of one vehicle or of all. */
export default function RefusedEdits({
  vehicleId,
}: {
  vehicleId?: string;
}): ReactElement[] {
  return useAppSelector(state => state.garage.replica.corrections)
    .filter(({change}) => !vehicleId || vehicleIdOf(change) === vehicleId)
    .map(each => <RefusedEdit key={each.change.id} {...each} />);
}
