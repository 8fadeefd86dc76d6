import type {ComponentType} from 'react';
import HelpCards from '../Screens/Help/components/HelpCards';
import PlanCard from '../Screens/Plan/components/PlanCard';
import Bell from '../Screens/Reminders/components/Bell';
import NextServices from '../Screens/Vehicles/components/NextServices';
import BalancePanel from '../Screens/Wallet/components/BalancePanel';
import LatestMoney from '../Screens/Wallet/components/LatestMoney';
import WeatherCard from '../Screens/Weather/components/WeatherCard';

/** Round buttons beside the driver's greeting. */
export const homeButtons: ComponentType[] = [Bell];

export const homeSections: ComponentType[] = [
  // From top to bottom. A section with nothing to say returns null.
  BalancePanel,
  NextServices,
  PlanCard,
  WeatherCard,
  HelpCards,
  LatestMoney,
];
