import type {OnboardingStep} from '../Screens/Onboarding/StepFrame';
import VehicleStep from '../Screens/Vehicles/VehicleStep';
import CardStep from '../Screens/Wallet/CardStep';

export const onboardingSteps: OnboardingStep[] = [
  // In order. The id is saved on the phone once the step is done or skipped.
  {id: 'vehicle', component: VehicleStep},
  {id: 'card', component: CardStep},
];
