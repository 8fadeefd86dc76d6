import type {StackEntry} from '../../Navigations/routes';
import OnboardingFlow from './index';

declare module '../../Navigations/routes' {
  interface StackParams {
    Onboarding: undefined;
  }
}

export const onboardingScreens: StackEntry[] = [
  {name: 'Onboarding', component: OnboardingFlow, audience: 'driver'},
];
