import {cycleKey, cycleStart} from '@vms/core/garage/lastDone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Chips from '../../Components/Chips';
import Field from '../../Components/Field';
import MoneyField from '../../Components/MoneyField';
import Notice from '../../Components/Notice';
import TextField from '../../Components/TextField';
import {space} from '../../constant/theme';
import {formatDay} from '../../lib/dates';
import type {ScreenProps} from '../../Navigations/routes';
import {useAppSelector} from '../../redux/hooks';
import FieldPair from './components/FieldPair';
import FormScreen from './components/FormScreen';
import LastDoneFields from './components/LastDoneFields';
import MilesField from './components/MilesField';
import {untrackedPresets} from './presets';
import {useOpenedRecord} from './useGarage';
import {scheduleValues, useIntervalForm, warningFor} from './useIntervalForm';
import {withVehicle, type VehicleScreenProps} from './withVehicle';

function IntervalFormScreen({
  vehicle,
  route,
  navigation,
}: VehicleScreenProps<'IntervalForm'>): ReactElement {
  const {t} = useTranslation();
  const {intervalId} = route.params;
  const record = useOpenedRecord(vehicle.intervals, intervalId);
  const form = useIntervalForm(vehicle, record, navigation.goBack);
  const milesAhead = useAppSelector(
    state => state.garage.replica.preferences.miles_ahead,
  );
  const presets = record ? [] : untrackedPresets(vehicle);
  const cycle = record && cycleStart(record, vehicle.services).cycle_key;
  const lastService =
    record &&
    vehicle.services.find(({id}) => cycleKey(record.id, id) === cycle);

  // A warning that the driver typed is left alone.
  function followWithWarning(typedMiles: string): void {
    const {warn_mi, every_mi} = form.values;
    if (warn_mi === '' || warn_mi === warningFor(every_mi))
      void form.setValues(values => ({
        ...values,
        every_mi: typedMiles,
        warn_mi: warningFor(typedMiles),
      }));
  }

  function fillFrom(name: string): void {
    const schedule = scheduleValues(
      presets.find(each => each.service_type === name),
    );
    void form.setValues({
      ...form.values,
      ...schedule,
      warn_mi: warningFor(schedule.every_mi),
    });
  }

  return (
    <FormScreen
      title={t(record ? 'intervals.edit' : 'intervals.add')}
      form={form}
      saveLabel={t('intervals.save')}
      removal={
        record && {
          kind: 'interval',
          id: record.id,
          label: t('intervals.delete'),
          question: t('intervals.delete_question', {name: record.service_type}),
          consequence: t('intervals.delete_text'),
          done: t('intervals.deleted'),
          onRemoved: () =>
            navigation.pop(
              navigation.getState().routes.slice(-2)[0]?.name === 'Interval'
                ? 2
                : 1,
            ),
        }
      }>
      {presets.length > 0 && (
        <Field label={t('intervals.start_from')}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.bleed}
            contentContainerStyle={styles.chips}>
            <Chips
              label={t('intervals.start_from')}
              options={presets.map(({service_type}) => ({
                value: service_type,
                label: service_type,
              }))}
              value={form.values.service_type}
              onChange={fillFrom}
            />
          </ScrollView>
        </Field>
      )}
      <TextField form={form} name="service_type" label={t('intervals.name')} />
      <Field hint={t('intervals.every_hint')}>
        <FieldPair>
          <MilesField
            form={form}
            name="every_mi"
            label={t('intervals.every_mi')}
            onChangeText={followWithWarning}
          />
          <TextField
            form={form}
            name="every_months"
            inputMode="numeric"
            label={t('intervals.every_months')}
          />
        </FieldPair>
      </Field>
      <MoneyField
        form={form}
        name="est_cost_cents"
        label={t('intervals.cost')}
        hint={t('intervals.cost_hint')}
      />
      {lastService ? (
        <Notice
          tone="neutral"
          text={t('intervals.from_service', {
            day: formatDay(lastService.done_on),
          })}
        />
      ) : (
        <LastDoneFields
          form={form}
          vehicle={vehicle}
          label={t('intervals.when_last')}
        />
      )}
      {form.values.every_mi !== '' && (
        <MilesField
          form={form}
          name="warn_mi"
          label={t('intervals.warn_mi')}
          placeholder={String(milesAhead)}
          hint={t('intervals.warn_hint')}
        />
      )}
    </FormScreen>
  );
}

export default withVehicle<ScreenProps<'IntervalForm'>>(IntervalFormScreen);

const styles = StyleSheet.create({
  bleed: {marginHorizontal: -space.gutter},
  chips: {paddingHorizontal: space.gutter},
});
