import type {ComponentType} from 'react';
import type {Audience} from '../Navigations/routes';
import NameRow from '../Screens/Account/components/NameRow';
import SignOutRow from '../Screens/Account/components/SignOutRow';
import TimeZoneRow from '../Screens/Account/components/TimeZoneRow';
import DeleteDataRow from '../Screens/Deletion/components/DeleteDataRow';
import WarningsRow from '../Screens/Reminders/components/WarningsRow';
import HomeAreaRow from '../Screens/Weather/components/HomeAreaRow';

export interface AccountRow {
  /** Draws a compact `ListRow`, with any sheet or dialog that it opens. */
  component: ComponentType;
  audience: Audience;
  /** A shop that is not approved sees only `leaving`. */
  group: 'profile' | 'settings' | 'leaving';
}

export const accountRows: AccountRow[] = [
  {component: NameRow, audience: 'account', group: 'profile'},
  {component: HomeAreaRow, audience: 'driver', group: 'profile'},
  {component: TimeZoneRow, audience: 'account', group: 'profile'},
  {component: WarningsRow, audience: 'driver', group: 'settings'},
  {component: SignOutRow, audience: 'account', group: 'leaving'},
  {component: DeleteDataRow, audience: 'account', group: 'leaving'},
];
