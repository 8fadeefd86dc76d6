import type {StackEntry} from '../Navigations/routes';
import {authScreens} from '../Screens/Auth/routes';
import {onboardingScreens} from '../Screens/Onboarding/routes';

export const screens: StackEntry[] = [
  // Each area lists its own screens in its routes.ts.
  ...authScreens,
  ...onboardingScreens,
];
