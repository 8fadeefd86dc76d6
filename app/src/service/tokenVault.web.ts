import {deviceStorage} from './storage';
import type {tokenVault as keychain} from './tokenVault';

export const tokenVault: typeof keychain = {
  read: () => deviceStorage.getItem('token'),
  write: token => deviceStorage.setItem('token', token),
  erase: () => deviceStorage.removeItem('token'),
};
