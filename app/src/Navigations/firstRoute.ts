import type {SessionState} from '../redux/session';

export type FirstRoute = 'SignIn' | 'ShopPending' | 'Onboarding' | 'Tabs';

export function firstRoute({
  user,
  signedIn,
  onboarded,
}: SessionState): FirstRoute {
  if (!user || !signedIn) return 'SignIn';
  if (user.role === 'vendor')
    return user.vendor?.status === 'approved' ? 'Tabs' : 'ShopPending';
  return onboarded ? 'Onboarding' : 'Tabs';
}
