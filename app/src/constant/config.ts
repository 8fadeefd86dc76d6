import Config from 'react-native-config';

export const API_URL: string = (Config.API_URL ?? '').replace(/\/+$/, '');
