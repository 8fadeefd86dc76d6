import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useUser} from '../hooks/useUser';
import {tabs} from '../registry/tabs';
import {isFor, type TabParamList} from './routes';
import TabStrip from './TabStrip';

const Tab = createBottomTabNavigator<TabParamList>();

export default function MainTabs(): ReactElement {
  const shown = tabs.filter(isFor(useUser().role));
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabStrip {...props} tabs={shown} />}>
      {shown.map(({name, component}) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
