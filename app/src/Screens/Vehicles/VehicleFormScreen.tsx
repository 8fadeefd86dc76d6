import {vehicleName} from '@vms/core/garage/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../Navigations/routes';
import FormScreen from './components/FormScreen';
import VehicleFields from './components/VehicleFields';
import {useOpenedRecord, useVehicles} from './useGarage';
import {useVehicleForm} from './useVehicleForm';

export default function VehicleFormScreen({
  route,
  navigation,
}: ScreenProps<'VehicleForm'>): ReactElement {
  const {t} = useTranslation();
  const records = useVehicles().map(vehicle => vehicle.record);
  const record = useOpenedRecord(records, route.params?.vehicleId);
  const form = useVehicleForm(record, vehicleId =>
    record ? navigation.goBack() : navigation.replace('Vehicle', {vehicleId}),
  );
  return (
    <FormScreen
      title={t(record ? 'garage.edit' : 'garage.add')}
      form={form}
      saveLabel={t('garage.save')}
      removal={
        record && {
          kind: 'vehicle',
          id: record.id,
          label: t('garage.delete'),
          question: t('garage.delete_question', {name: vehicleName(record)}),
          consequence: t('garage.delete_text'),
          done: t('garage.deleted'),
          onRemoved: () => navigation.popToTop(),
        }
      }>
      <VehicleFields form={form} isNew={!record} />
    </FormScreen>
  );
}
