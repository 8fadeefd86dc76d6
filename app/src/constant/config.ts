import Config from 'react-native-config';

export const API_URL: string = (Config.API_URL ?? '').replace(/\/+$/, '');

/** Android's map needs it; iOS does not. */
export const MAPS_API_KEY: string = Config.MAPS_API_KEY ?? '';
