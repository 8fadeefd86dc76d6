import type {StackEntry} from '../../Navigations/routes';
import EmailCodeScreen from './EmailCodeScreen';
import ShopPendingScreen from './ShopPendingScreen';
import SignInScreen from './SignInScreen';
import SignUpScreen from './SignUpScreen';

declare module '../../Navigations/routes' {
  interface StackParams {
    SignIn: undefined;
    SignUp: {email: string};
    EmailCode: {email: string};
    ShopPending: undefined;
  }
}

export const authScreens: StackEntry[] = [
  {name: 'SignIn', component: SignInScreen, audience: 'signedOut'},
  {name: 'SignUp', component: SignUpScreen, audience: 'signedOut'},
  {name: 'EmailCode', component: EmailCodeScreen, audience: 'signedOut'},
  {name: 'ShopPending', component: ShopPendingScreen, audience: 'vendor'},
];
