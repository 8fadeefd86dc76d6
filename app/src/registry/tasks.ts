import {useFreshProfile} from '../hooks/useFreshProfile';
import type {Audience} from '../Navigations/routes';
import {useTillRecovery} from '../Screens/Shop/tillRecovery';
import {useWalletWatch} from '../Screens/Wallet/useWalletWatch';

/** Hooks that run for as long as someone is signed in, whatever is on screen. */
export const tasks: {useTask: () => void; audience: Audience}[] = [
  {useTask: useFreshProfile, audience: 'account'},
  {useTask: useWalletWatch, audience: 'driver'},
  {useTask: useTillRecovery, audience: 'vendor'},
];
