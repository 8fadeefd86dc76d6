import type {Position} from '@vms/core/roadside/distance';

export const MAP_HEIGHT = 240;

export interface PinMapProps {
  label: string;
  centre: Position;
  /** How far from the centre the view reaches. */
  reachMiles: number;
  pin: Position;
  /** Where this phone is. */
  me?: Position;
  /** Lets a tap move the pin. */
  onMove?(to: Position): void;
}
