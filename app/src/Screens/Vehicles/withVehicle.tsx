import type {VehicleData} from '@vms/core/garage/records';
import type {ComponentType, ReactElement} from 'react';
import type {ScreenProps, StackParams} from '../../Navigations/routes';
import Gone from './components/Gone';
import {useVehicle} from './useGarage';

export type VehicleScreenProps<Name extends keyof StackParams> =
  ScreenProps<Name> & {vehicle: VehicleData};

/** Gives a screen the vehicle that its route names, or says that the vehicle is gone. */
export function withVehicle<
  Props extends {route: {params: {vehicleId: string}}},
>(
  Content: ComponentType<Props & {vehicle: VehicleData}>,
): ComponentType<Props> {
  return function WithVehicle(props: Props): ReactElement {
    const vehicle = useVehicle(props.route.params.vehicleId);
    return vehicle ? (
      <Content key={vehicle.record.id} {...props} vehicle={vehicle} />
    ) : (
      <Gone />
    );
  };
}
