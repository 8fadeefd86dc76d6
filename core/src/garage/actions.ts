import type {
  NewInterval,
  NewReading,
  NewService,
  NewVehicle,
  IntervalChange,
  ReadingChange,
  ServiceChange,
  VehicleChange,
} from '../api/garageInput';
import type {GarageRecord, Moment, VehicleData, Warnings} from './records';

/** Something that a driver does. Each `input` is the body of the matching route. */
export type GarageAction =
  | {type: 'add_vehicle'; input: NewVehicle}
  | {type: 'change_vehicle'; id: string; input: VehicleChange}
  | {type: 'add_reading'; vehicle_id: string; input: NewReading}
  | {type: 'change_reading'; id: string; input: ReadingChange}
  | {type: 'add_interval'; vehicle_id: string; input: NewInterval}
  | {type: 'change_interval'; id: string; input: IntervalChange}
  | {type: 'add_service'; vehicle_id: string; input: NewService}
  | {type: 'change_service'; id: string; input: ServiceChange}
  | {type: 'change_preferences'; input: Partial<Warnings>}
  | {
      type: 'remove';
      kind: 'vehicle' | 'reading' | 'interval' | 'service';
      id: string;
    };

export interface ActionContext extends Moment {
  newId(): string;
}

/** What an action works on. */
export interface Target {
  /** The record that `recordIdOf` names, if it exists. */
  old: GarageRecord | undefined;
  /** A version of it that the server refused. Changing it starts from what the driver typed then. */
  refused?: GarageRecord;
  /** Its vehicle, or the one that it is added to. For an odometer swap, with all its history. */
  vehicle: VehicleData | undefined;
}
