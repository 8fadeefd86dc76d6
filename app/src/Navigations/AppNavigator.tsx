import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo, type ComponentType, type ReactElement} from 'react';
import {useTheme} from '../context/theme';
import {useAppSelector} from '../redux/hooks';
import type {RootState} from '../redux/store';
import {screens} from '../registry/screens';
import {useDeletionWatch} from '../Screens/Deletion/useDeletionWatch';
import {firstRoute, type FirstRoute} from './firstRoute';
import MainTabs from './MainTabs';
import {navigationRef} from './navigationRef';
import {isFor, type StackEntry} from './routes';

const Stack = createStackNavigator();

const everyScreen: StackEntry[] = [
  {name: 'Tabs', component: MainTabs, audience: 'account'},
  ...screens,
];
const FIRST_ROUTES: string[] = [
  'SignIn',
  'Farewell',
  'ShopPending',
  'Onboarding',
  'Tabs',
];

/** The outcome of a deletion comes before the sign-in page. */
function openingRoute(state: RootState): FirstRoute | 'Farewell' {
  const route = firstRoute(state.session);
  const isLeaving = state.farewell.outcome || state.deletionAttempt.isOpen;
  return route === 'SignIn' && isLeaving ? 'Farewell' : route;
}

export default function AppNavigator(): ReactElement {
  const {dark, colors} = useTheme();
  const first = useAppSelector(openingRoute);
  useDeletionWatch();
  const user = useAppSelector(({session}) =>
    session.signedIn ? session.user : null,
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.link,
        background: colors.page,
        card: colors.card,
        text: colors.heading,
        border: colors.border,
      },
    }),
    [dark, colors],
  );
  const reachable = everyScreen
    .filter(isFor(user?.role))
    .filter(({name}) => name === first || !FIRST_ROUTES.includes(name));

  return (
    // The key starts a fresh history whenever the account or its stage changes.
    <NavigationContainer
      key={`${user?.id} ${first}`}
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        initialRouteName={first}
        screenOptions={{headerShown: false, cardStyle: {flex: 1}}}>
        {reachable.map(({name, component, options}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
