import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import FormFailure from '../../Components/FormFailure';
import StepFrame, {type StepProps} from '../Onboarding/StepFrame';
import VehicleFields from './components/VehicleFields';
import {useVehicleForm} from './useVehicleForm';

export default function VehicleStep({step}: StepProps): ReactElement {
  const {t} = useTranslation();
  const form = useVehicleForm(undefined, step.finish);
  return (
    <StepFrame
      step={step}
      icon="car-sport-outline"
      title={t('garage.step_title')}
      text={t('garage.none_text')}
      dirty={form.dirty}
      action={{
        label: t('garage.save'),
        busy: form.isSubmitting,
        onPress: form.submit,
      }}>
      <VehicleFields isNew form={form} />
      <FormFailure form={form} />
    </StepFrame>
  );
}
