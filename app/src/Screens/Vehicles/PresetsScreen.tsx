import {intervalChange, type IntervalChange} from '@vms/core/api/garageInput';
import {formatMoney} from '@vms/core/money';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../Components/EmptyState';
import Screen from '../../Components/Screen';
import Text from '../../Components/Text';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../Navigations/routes';
import {askForAlerts} from '../../service/alerts';
import {PlainError} from '../../service/apiError';
import {editGarage} from '../../service/garage/edit';
import Checklist from './components/Checklist';
import FormScreen from './components/FormScreen';
import LastDoneFields, {
  lastDoneOf,
  type LastDoneValues,
} from './components/LastDoneFields';
import {untrackedPresets} from './presets';
import {withVehicle, type VehicleScreenProps} from './withVehicle';
import {everyText, joinFacts} from './wording';

/** The presets start with the jobs that nearly every car needs. */
const TICKED_FOR_A_NEW_CAR = 5;

function PresetsScreen({
  vehicle,
  route,
  navigation,
}: VehicleScreenProps<'Presets'>): ReactElement {
  const {t} = useTranslation();
  const [presets] = useState(() => untrackedPresets(vehicle));
  const [suggested] = useState(() =>
    vehicle.intervals.length === 0
      ? presets.slice(0, TICKED_FOR_A_NEW_CAR).map(each => each.service_type)
      : [],
  );
  const form = useForm<LastDoneValues & {names: string[]}, IntervalChange>({
    initialValues: {
      names: suggested,
      last_done: 'unknown',
      last_done_on: '',
      last_done_mi: '',
    },
    numbers: ['last_done_mi'],
    schema: intervalChange,
    toBody: lastDoneOf,
    async onSubmit(lastDone, {names}) {
      if (names.length === 0) throw new PlainError(t('intervals.tick_one'));
      await editGarage(
        presets
          .filter(({service_type}) => names.includes(service_type))
          .map(preset => ({
            type: 'add_interval',
            vehicle_id: vehicle.record.id,
            input: {...preset, ...lastDone},
          })),
        t('intervals.tracking', {count: names.length}),
      );
      navigation.goBack();
      void askForAlerts();
    },
  });

  if (presets.length === 0) {
    return (
      <Screen title={t('intervals.common')}>
        <EmptyState
          page
          icon="checkmark-done-outline"
          title={t('intervals.all_tracked')}
          text={t('intervals.all_tracked_text')}
          action={{
            label: t('intervals.add'),
            onPress: () => navigation.replace('IntervalForm', route.params),
          }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('intervals.common')}
      form={form}
      saveLabel={t('intervals.track', {count: form.values.names.length})}>
      <Text color="secondary">{t('intervals.presets_text')}</Text>
      <LastDoneFields
        form={form}
        vehicle={vehicle}
        label={t('intervals.when_last_all')}
      />
      <Checklist
        form={form}
        name="names"
        label={t('intervals.to_track')}
        options={presets.map(preset => ({
          value: preset.service_type,
          title: preset.service_type,
          subtitle: joinFacts(
            everyText(preset),
            formatMoney(preset.est_cost_cents),
          ),
        }))}
      />
    </FormScreen>
  );
}

export default withVehicle<ScreenProps<'Presets'>>(PresetsScreen);
