import type {ComponentType} from 'react';
import PlanCard from '../Screens/Plan/components/PlanCard';
import BalancePanel from '../Screens/Wallet/components/BalancePanel';
import LatestMoney from '../Screens/Wallet/components/LatestMoney';

/** Round buttons beside the driver's greeting. */
export const homeButtons: ComponentType[] = [];

export const homeSections: ComponentType[] = [
  // From top to bottom. A section with nothing to say returns null.
  BalancePanel,
  PlanCard,
  LatestMoney,
];
