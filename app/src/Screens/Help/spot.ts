import type {Place} from '@vms/core/api/places';
import type {Position} from '@vms/core/roadside/distance';

/** Where a request will say that the driver is. */
export interface Spot {
  /** Where the pin started: the phone's fix, typed coordinates, or a place that was looked up. */
  origin: Position | Place;
  pin: Position;
  /** A look-up can be miles out, so what was typed needs the driver's yes. */
  isTyped: boolean;
  isConfirmed: boolean;
}

export function spotAt(origin: Position | Place, isTyped: boolean): Spot {
  return {
    origin,
    pin: {lat: origin.lat, lon: origin.lon},
    isTyped,
    isConfirmed: !isTyped,
  };
}
