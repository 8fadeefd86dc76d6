import {newVehicle, type NewVehicle} from '@vms/core/api/garageInput';
import type {VehicleRecord} from '@vms/core/garage/records';
import {useForm, type Form} from '../../hooks/useForm';
import {t} from '../../i18n';
import {editGarage} from '../../service/garage/edit';
import {asTyped} from './wording';

export type VehicleValues = Record<
  'make' | 'model' | 'year' | 'odometer_mi' | 'nickname',
  string
>;

/** Adds a vehicle, or changes `record`. Only a new one takes an odometer reading. */
export function useVehicleForm(
  record: VehicleRecord | undefined,
  onSaved: (vehicleId: string) => void,
): Form<VehicleValues> {
  return useForm<VehicleValues, NewVehicle>({
    initialValues: {
      make: record?.make ?? '',
      model: record?.model ?? '',
      year: asTyped(record?.year),
      odometer_mi: '',
      nickname: record?.nickname ?? '',
    },
    numbers: ['year', 'odometer_mi'],
    schema: record
      ? newVehicle.fork('odometer_mi', key => key.optional())
      : newVehicle,
    messages: {year: t('garage.year_invalid')},
    async onSubmit({odometer_mi, ...typed}) {
      const input = {...typed, nickname: typed.nickname || null};
      onSaved(
        record
          ? await editGarage(
              {type: 'change_vehicle', id: record.id, input},
              t('garage.saved'),
            )
          : await editGarage(
              {type: 'add_vehicle', input: {...input, odometer_mi}},
              t('garage.added'),
            ),
      );
    },
  });
}
