import {useFreshProfile} from '../hooks/useFreshProfile';
import type {Audience} from '../Navigations/routes';
import {useAssistWatch} from '../Screens/Help/useAssistWatch';
import {useHelperDuty} from '../Screens/Help/useHelperDuty';
import {useAlertWatch} from '../Screens/Reminders/useAlertWatch';
import {useTillRecovery} from '../Screens/Shop/tillRecovery';
import {useGarageWatch} from '../Screens/Vehicles/useGarageWatch';
import {useWalletWatch} from '../Screens/Wallet/useWalletWatch';

/** Hooks that run for as long as someone is signed in, whatever is on screen. */
export const tasks: {useTask: () => void; audience: Audience}[] = [
  {useTask: useFreshProfile, audience: 'account'},
  {useTask: useAlertWatch, audience: 'account'},
  {useTask: useGarageWatch, audience: 'driver'},
  {useTask: useWalletWatch, audience: 'driver'},
  {useTask: useTillRecovery, audience: 'vendor'},
  {useTask: useAssistWatch, audience: 'driver'},
  {useTask: useHelperDuty, audience: 'driver'},
];
