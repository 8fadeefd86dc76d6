import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import TextField from '../../../Components/TextField';
import type {Form} from '../../../hooks/useForm';
import type {VehicleValues} from '../useVehicleForm';
import FieldPair from './FieldPair';
import MilesField from './MilesField';

interface Props {
  form: Form<VehicleValues>;
  isNew: boolean;
}

const NAME = {autoCapitalize: 'words', autoCorrect: false} as const;

export default function VehicleFields({form, isNew}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FieldPair>
        <TextField {...NAME} form={form} name="make" label={t('garage.make')} />
        <TextField
          {...NAME}
          form={form}
          name="model"
          label={t('garage.model')}
        />
      </FieldPair>
      <FieldPair>
        <TextField
          form={form}
          name="year"
          inputMode="numeric"
          label={t('garage.year')}
        />
        {isNew && (
          <MilesField
            form={form}
            name="odometer_mi"
            label={t('mileage.odometer')}
          />
        )}
      </FieldPair>
      <TextField
        {...NAME}
        form={form}
        name="nickname"
        label={t('garage.nickname')}
      />
    </>
  );
}
