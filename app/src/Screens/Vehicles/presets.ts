import {PRESETS, type Preset} from '@vms/core/garage/presets';
import type {VehicleData} from '@vms/core/garage/records';

export const isSameService = (a: string, b: string): boolean =>
  a.trim().toLowerCase() === b.trim().toLowerCase();

export function untrackedPresets({intervals}: VehicleData): Preset[] {
  return PRESETS.filter(
    preset =>
      !intervals.some(({service_type}) =>
        isSameService(service_type, preset.service_type),
      ),
  );
}
