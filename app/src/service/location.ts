import Geolocation from '@react-native-community/geolocation';
import {SECOND_MS} from '@vms/core/duration';
import {Platform} from 'react-native';

export interface Coordinates {
  lat: number;
  lon: number;
}

export type Located = Coordinates | {problem: 'denied' | 'unavailable'};

const PERMISSION_DENIED = 1;

if (Platform.OS !== 'web') {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
}

/** Asks for permission the first time. It never rejects. */
export function locate({
  precise = true,
}: {precise?: boolean} = {}): Promise<Located> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude}),
      ({code}) =>
        resolve({
          problem: code === PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      {
        enableHighAccuracy: precise,
        timeout: 15 * SECOND_MS,
        maximumAge: 30 * SECOND_MS,
      },
    );
  });
}
