import {dialMiles} from '@vms/core/garage/dial';
import {findReading, latestReading} from '@vms/core/garage/readingLog';
import type {Reading, VehicleData} from '@vms/core/garage/records';
import {previewReading} from '@vms/core/garage/replicaEdits';
import {milesText} from '@vms/core/garage/wording';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../Components/Button';
import Column from '../../../Components/Column';
import Notice from '../../../Components/Notice';
import type {TextFieldProps} from '../../../Components/TextField';
import {fieldError} from '../../../hooks/useForm';
import {useToday} from '../../../hooks/useToday';
import {formatDay} from '../../../lib/dates';
import {currentMoment} from '../../../service/garage/edit';
import {currentReplica} from '../../../service/garage/sync';
import type {OdometerAction} from '../useOdometerSave';
import {joinFacts, whenText} from '../wording';
import MilesField from './MilesField';

interface Props<Values> extends TextFieldProps<Values> {
  vehicle: VehicleData;
  /** What saving would do with the form as it is typed so far. */
  action: OdometerAction;
  /** Opens the reading that this one conflicts with. */
  onCorrect(reading: Reading): void;
}

/** Says how far the car has gone while the number is typed, so that a slip shows before it is saved. */
export default function OdometerField<Values>({
  vehicle,
  action,
  onCorrect,
  ...field
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const isTyped = action.input.odometer_mi !== undefined;
  const preview = isTyped
    ? previewReading(currentReplica(), action, currentMoment())
    : undefined;
  const problem = preview?.problem;
  const isJump = problem?.code === 'jump_unconfirmed';
  const distance = !problem || isJump ? preview?.distance : undefined;
  const obstacle =
    problem?.reading && !isJump && fieldError(field.form, field.name)
      ? findReading(vehicle.months, problem.reading.id)
      : undefined;

  function hint(): string | undefined {
    const trueMi = preview?.odometer_mi;
    if (distance) {
      return joinFacts(
        t(distance.days === 0 ? 'mileage.since_same_day' : 'mileage.since', {
          miles: milesText(distance.miles),
          day: formatDay(distance.previous.logged_on),
        }),
        trueMi != null &&
          trueMi !== action.input.odometer_mi &&
          t('mileage.in_all', {miles: milesText(trueMi)}),
      );
    }
    const last = latestReading(vehicle.months);
    return (
      last &&
      t('mileage.last_reading', {
        miles: milesText(last.new_dial_mi ?? dialMiles(vehicle.swaps, last)),
        when: whenText(last.logged_on, today),
      })
    );
  }

  return (
    <Column gap={8}>
      <MilesField {...field} hint={hint()} />
      {distance?.is_unusual && (
        <Notice tone="warning" text={t('mileage.unusual')} />
      )}
      {obstacle && (
        <Button
          compact
          kind="secondary"
          icon="create-outline"
          label={t('mileage.correct_other', {
            miles: milesText(obstacle.odometer_mi),
          })}
          onPress={() => onCorrect(obstacle)}
        />
      )}
    </Column>
  );
}
