import type {ReactElement} from 'react';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {onboardingStepPassed} from '../../redux/session';
import {onboardingSteps} from '../../registry/onboardingSteps';

export default function OnboardingFlow(): ReactElement | null {
  const dispatch = useAppDispatch();
  const passed = useAppSelector(state => state.session.onboarded);
  const last = onboardingSteps.length - 1;
  const next = onboardingSteps.findIndex(({id}) => !passed?.includes(id));
  // An update may have removed the steps that were left.
  const index = next < 0 ? last : next;
  const current = onboardingSteps[index];
  if (!passed || !current) return null;

  const {id, component: Step} = current;
  const finish = (): void =>
    void dispatch(onboardingStepPassed({id, isLast: index === last}));
  return <Step key={id} step={{number: index + 1, total: last + 1, finish}} />;
}
