import type {NewService} from '@vms/core/api/garageInput';
import {vehicleName, type Reading} from '@vms/core/garage/records';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DateField from '../../Components/DateField';
import MoneyField from '../../Components/MoneyField';
import Text from '../../Components/Text';
import TextField from '../../Components/TextField';
import {useForm} from '../../hooks/useForm';
import {useToday} from '../../hooks/useToday';
import {readForm} from '../../lib/readForm';
import type {ScreenProps} from '../../Navigations/routes';
import {undoOffered} from '../../redux/garage';
import {useAppDispatch} from '../../redux/hooks';
import Checklist from './components/Checklist';
import FormScreen from './components/FormScreen';
import OdometerField from './components/OdometerField';
import ReadingSheet from './components/ReadingSheet';
import {
  serviceRules,
  valuesOfNewService,
  valuesOfService,
} from './serviceValues';
import {useOpenedRecord, useSummary} from './useGarage';
import {useOdometerSave, type OdometerAction} from './useOdometerSave';
import {useShortList} from './useShortList';
import {withVehicle, type VehicleScreenProps} from './withVehicle';
import {nearestLimitText} from './wording';

function ServiceFormScreen({
  vehicle,
  route: {params},
  navigation,
}: VehicleScreenProps<'ServiceForm'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  // The list keeps its order while the form is open.
  const [intervals] = useState(useSummary(vehicle).intervals);
  const service = useOpenedRecord(vehicle.services, params.serviceId);
  const {save, jumpDialog} = useOdometerSave();
  const [obstacle, setObstacle] = useState<Reading>();
  const [initialValues] = useState(() =>
    service
      ? valuesOfService(vehicle, service)
      : valuesOfNewService(vehicle, params, today),
  );

  const rules = serviceRules(vehicle, service);
  // One that the server refused is discarded from its notice instead.
  const saved = vehicle.services.find(({id}) => id === service?.id);
  const toAction = (input: NewService): OdometerAction =>
    service
      ? {type: 'change_service', id: service.id, input}
      : {
          type: 'add_service',
          vehicle_id: params.vehicleId,
          input: {...input, payment_id: params.paid?.payment_id},
        };
  const form = useForm({
    ...rules,
    initialValues,
    check: ({service_type}) =>
      service_type ? undefined : {service_type: t('services.say_what')},
    refusalFields: {future_date: 'done_on'},
    async onSubmit(input) {
      const id = await save(toAction(input), t('services.saved'));
      if (!id) return;
      if (!service) dispatch(undoOffered(id));
      navigation.goBack();
    },
  });
  const {done_on, odometer_mi} = readForm(form.values, rules).body;
  const {shown: listed, showMore} = useShortList(
    intervals,
    initialValues.interval_ids,
  );

  return (
    <FormScreen
      title={t(service ? 'services.edit' : 'services.mark_done')}
      form={form}
      saveLabel={t('services.save')}
      removal={
        saved && {
          kind: 'service',
          id: saved.id,
          label: t('services.remove'),
          question: t('services.remove_question'),
          consequence: t('services.remove_text'),
          done: t('services.undone'),
          onRemoved: navigation.goBack,
        }
      }>
      <Text variant="overline">{vehicleName(vehicle.record)}</Text>
      {listed.length > 0 && (
        <Checklist
          form={form}
          name="interval_ids"
          label={t('services.what')}
          options={listed.map(each => ({
            value: each.id,
            title: each.service_type,
            subtitle: nearestLimitText(each),
          }))}
        />
      )}
      {showMore}
      <TextField
        form={form}
        name="service_type"
        label={t(listed.length > 0 ? 'services.other' : 'services.what')}
      />
      <DateField
        form={form}
        name="done_on"
        label={t('garage.date')}
        max={today}
      />
      <OdometerField
        form={form}
        name="odometer_mi"
        label={t('mileage.odometer')}
        vehicle={vehicle}
        action={toAction({
          done_on,
          odometer_mi,
          service_type: t('services.title'),
        })}
        onCorrect={setObstacle}
      />
      <MoneyField form={form} name="cost_cents" label={t('services.cost')} />
      <TextField form={form} name="shop" label={t('services.shop')} />
      <TextField multiline form={form} name="note" label={t('garage.note')} />
      {jumpDialog(form.submit)}
      {obstacle && (
        <ReadingSheet
          vehicle={vehicle}
          reading={obstacle}
          onClose={() => {
            setObstacle(undefined);
            void form.validateForm();
          }}
        />
      )}
    </FormScreen>
  );
}

export default withVehicle<ScreenProps<'ServiceForm'>>(ServiceFormScreen);
