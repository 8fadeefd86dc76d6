import type {Day} from '@vms/core/calendar';
import type {StackEntry, TabEntry} from '../../Navigations/routes';
import VehiclesTab from './index';
import IntervalFormScreen from './IntervalFormScreen';
import IntervalScreen from './IntervalScreen';
import PresetsScreen from './PresetsScreen';
import ReadingsScreen from './ReadingsScreen';
import ServiceFormScreen from './ServiceFormScreen';
import ServicesScreen from './ServicesScreen';
import VehicleFormScreen from './VehicleFormScreen';
import VehicleScreen from './VehicleScreen';

/** What a receipt knows about a service. */
export interface PaidService {
  payment_id: string;
  service_type: string;
  shop: string;
  cost_cents: number;
  done_on: Day;
}

declare module '../../Navigations/routes' {
  interface StackParams {
    Vehicle: {vehicleId: string; logMileage?: boolean};
    VehicleForm: {vehicleId?: string};
    Readings: {vehicleId: string};
    Presets: {vehicleId: string};
    Interval: {vehicleId: string; intervalId: string};
    IntervalForm: {vehicleId: string; intervalId?: string};
    Services: {vehicleId: string};
    ServiceForm: {
      vehicleId: string;
      serviceId?: string;
      intervalId?: string;
      paid?: PaidService;
    };
  }
}

export const vehiclesTab: TabEntry = {
  name: 'Vehicles',
  component: VehiclesTab,
  audience: 'driver',
  label: 'garage.title',
  icon: 'car-sport-outline',
  activeIcon: 'car-sport',
};

export const vehicleScreens: StackEntry[] = [
  {name: 'Vehicle', component: VehicleScreen, audience: 'driver'},
  {name: 'VehicleForm', component: VehicleFormScreen, audience: 'driver'},
  {name: 'Readings', component: ReadingsScreen, audience: 'driver'},
  {name: 'Presets', component: PresetsScreen, audience: 'driver'},
  {name: 'Interval', component: IntervalScreen, audience: 'driver'},
  {name: 'IntervalForm', component: IntervalFormScreen, audience: 'driver'},
  {name: 'Services', component: ServicesScreen, audience: 'driver'},
  {name: 'ServiceForm', component: ServiceFormScreen, audience: 'driver'},
];
