import type {ComponentType} from 'react';
import AssistsUnderWay from '../Screens/Help/components/AssistsUnderWay';
import OnTheRoad from '../Screens/Home/OnTheRoad';
import PlanCard from '../Screens/Plan/components/PlanCard';
import Bell from '../Screens/Reminders/components/Bell';
import NextServices from '../Screens/Vehicles/components/NextServices';
import BalancePanel from '../Screens/Wallet/components/BalancePanel';
import LatestMoney from '../Screens/Wallet/components/LatestMoney';

/** Round buttons beside the driver's greeting. */
export const homeButtons: ComponentType[] = [Bell];

export const homeSections: ComponentType[] = [
  // From top to bottom. A section with nothing to say returns null.
  AssistsUnderWay,
  BalancePanel,
  PlanCard,
  NextServices,
  OnTheRoad,
  LatestMoney,
];
