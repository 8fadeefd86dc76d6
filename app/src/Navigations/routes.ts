import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  StackNavigationOptions,
  StackScreenProps,
} from '@react-navigation/stack';
import type {Role} from '@vms/core/api/accounts';
import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';
import type {IconName} from '../Components/Icon';

/** Each area adds its screens here from its own `routes.ts`, by module augmentation. */
export interface StackParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

export type TabName = 'Home' | 'Vehicles' | 'Wallet' | 'Help' | 'Account';
export type TabParamList = Record<TabName, undefined>;
export type StackParamList = {[Name in keyof StackParams]: StackParams[Name]};
export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

/** One role, or any signed-in account. */
export type Audience = Role | 'account';

export type StackEntry = {
  [Name in keyof StackParams]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    audience: Audience | 'signedOut';
    options?: StackNavigationOptions;
  };
}[keyof StackParams];

export interface TabEntry {
  name: TabName;
  component: ComponentType;
  audience: Audience;
  label: ParseKeys;
  icon: IconName;
  activeIcon: IconName;
}

export function isFor(
  role: Role | undefined,
): (entry: {audience: Audience | 'signedOut'}) => boolean {
  return ({audience}) =>
    role
      ? audience === role || audience === 'account'
      : audience === 'signedOut';
}
