import type {StackEntry} from '../../Navigations/routes';
import ReceiptScreen from './index';

declare module '../../Navigations/routes' {
  interface StackParams {
    Receipt: {paymentId: string};
  }
}

export const receiptScreens: StackEntry[] = [
  {name: 'Receipt', component: ReceiptScreen, audience: 'account'},
];
