import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CalculatorScreen } from '../screens/calculator/CalculatorScreen';
import { InspectionListScreen } from '../screens/inspectionList/InspectionListScreen';
import { HomeTabBar } from './HomeTabBar';
import type { HomeTabParamList } from './routes';

const Tab = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <HomeTabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      <Tab.Screen name="Inspections" component={InspectionListScreen} />
      <Tab.Screen name="Calculator" component={CalculatorScreen} />
    </Tab.Navigator>
  );
}
