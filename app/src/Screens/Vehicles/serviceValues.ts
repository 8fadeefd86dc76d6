import {newService, type NewService} from '@vms/core/api/garageInput';
import type {Day} from '@vms/core/calendar';
import {dialMiles} from '@vms/core/garage/dial';
import {readingsAround} from '@vms/core/garage/readingLog';
import {
  readingOf,
  type ServiceRecord,
  type VehicleData,
} from '@vms/core/garage/records';
import {centsToDecimal} from '@vms/core/money';
import type {FormRules} from '../../lib/readForm';
import {isSameService} from './presets';
import type {PaidService} from './routes';
import {asTyped} from './wording';

export interface ServiceValues extends Record<
  'service_type' | 'done_on' | 'odometer_mi' | 'cost_cents' | 'shop' | 'note',
  string
> {
  interval_ids: string[];
}

function namesOf({intervals}: VehicleData, ids: string[]): string[] {
  return ids.flatMap(
    id => intervals.find(each => each.id === id)?.service_type ?? [],
  );
}

/** A service is named after its intervals. The form's own field holds whatever else was done. */
function otherWorkIn(serviceType: string, names: string[]): string {
  return names
    .reduce(
      (rest, name) => rest.replace(`, ${name}, `, ', '),
      `, ${serviceType}, `,
    )
    .slice(2, -2);
}

export function valuesOfService(
  vehicle: VehicleData,
  service: ServiceRecord,
): ServiceValues {
  const reading = readingOf(service);
  return {
    interval_ids: service.interval_ids,
    service_type: otherWorkIn(
      service.service_type,
      namesOf(vehicle, service.interval_ids),
    ),
    done_on: service.done_on,
    odometer_mi: asTyped(reading && dialMiles(vehicle.swaps, reading)),
    cost_cents:
      service.cost_cents === null ? '' : centsToDecimal(service.cost_cents),
    shop: service.shop ?? '',
    note: service.note ?? '',
  };
}

export function valuesOfNewService(
  vehicle: VehicleData,
  {intervalId, paid}: {intervalId?: string; paid?: PaidService},
  today: Day,
): ServiceValues {
  const done_on = paid?.done_on ?? today;
  // Offering an older reading would record it as today's, and slow every forecast.
  const reading = readingsAround(vehicle.months, done_on).on.pop();
  const interval_ids = vehicle.intervals
    .filter(({id, service_type}) =>
      paid ? isSameService(service_type, paid.service_type) : id === intervalId,
    )
    .map(({id}) => id);
  return {
    interval_ids,
    service_type: paid && interval_ids.length === 0 ? paid.service_type : '',
    done_on,
    odometer_mi: asTyped(
      reading && (reading.new_dial_mi ?? dialMiles(vehicle.swaps, reading)),
    ),
    cost_cents: paid ? centsToDecimal(paid.cost_cents) : '',
    shop: paid?.shop ?? '',
    note: '',
  };
}

const withOptionalOdometer = newService.fork('odometer_mi', key =>
  key.optional(),
);

export function serviceRules(
  vehicle: VehicleData,
  service: ServiceRecord | undefined,
): FormRules<ServiceValues, NewService> {
  const before = service && valuesOfService(vehicle, service);
  return {
    numbers: ['odometer_mi'],
    money: ['cost_cents'],
    // An imported service may have come without its mileage.
    schema: service?.odometer_mi === null ? withOptionalOdometer : newService,
    toBody(fields) {
      const names = namesOf(vehicle, fields.interval_ids as string[]);
      const typedName = [...names, String(fields.service_type).trim()]
        .filter(Boolean)
        .join(', ');
      // An imported service, or one whose interval was renamed, keeps its name until its work is changed.
      const isSameWork =
        String(fields.interval_ids) === String(before?.interval_ids) &&
        fields.service_type === before?.service_type;
      return {
        ...fields,
        service_type: isSameWork
          ? service?.service_type
          : typedName || undefined,
        cost_cents: fields.cost_cents ?? null,
        shop: fields.shop || null,
        note: fields.note || null,
      };
    },
  };
}
