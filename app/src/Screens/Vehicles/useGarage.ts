import type {GarageRecord, VehicleData} from '@vms/core/garage/records';
import {findVehicle, listVehicles, waitingIds} from '@vms/core/garage/replica';
import {summarize, type VehicleSummary} from '@vms/core/garage/summary';
import {useMemo, useState} from 'react';
import {useToday} from '../../hooks/useToday';
import {useAppSelector} from '../../redux/hooks';
import {currentReplica} from '../../service/garage/sync';

export function useVehicles(): VehicleData[] {
  const vehicles = useAppSelector(state => state.garage.replica.vehicles);
  return useMemo(() => listVehicles({vehicles}), [vehicles]);
}

export function useVehicle(id: string): VehicleData | undefined {
  return useAppSelector(state => findVehicle(state.garage.replica, id));
}

export function useSummary(vehicle: VehicleData): VehicleSummary {
  const preferences = useAppSelector(state => state.garage.replica.preferences);
  const today = useToday();
  return useMemo(
    () => summarize(vehicle, preferences, today),
    [vehicle, preferences, today],
  );
}

/** The records whose edits are held up. An edit that is simply on its way is not worth a mention. */
export function useWaitingIds(): Set<string> {
  const queue = useAppSelector(({garage, garageActivity, connection}) =>
    connection.offline || garageActivity.syncFailure
      ? garage.replica.queue
      : null,
  );
  return useMemo(() => waitingIds({queue: queue ?? []}), [queue]);
}

/** A record as it was when its form opened. If the server refused an edit of it, that edit. */
export function useOpenedRecord<Kind extends GarageRecord>(
  records: Kind[],
  id: string | undefined,
): Kind | undefined {
  const [record] = useState(() => {
    const refused = currentReplica().corrections.find(
      ({change}) => change.id === id && change.kind !== 'removal',
    );
    return (refused?.change as Kind) ?? records.find(each => each.id === id);
  });
  return record;
}
