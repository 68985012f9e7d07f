import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { TabNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WorkOrdersScreen } from '../screens/main/workOrders/WorkOrdersScreen';
import type { MainTabRoutes } from '../types/navigation';
import { MainHeader } from './MainHeader';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<MainTabRoutes>();

function renderLayout({
  state,
  children,
}: {
  state: TabNavigationState<MainTabRoutes>;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <MainHeader tabName={state.routes[state.index].name} />
      {children}
    </>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function MainTabs(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      layout={renderLayout}
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        sceneStyle: { paddingLeft: insets.left, paddingRight: insets.right },
      }}
    >
      <Tabs.Screen name="Assess" component={View} />
      <Tabs.Screen name="Uploads" component={View} />
      <Tabs.Screen name="WorkOrders" component={WorkOrdersScreen} />
    </Tabs.Navigator>
  );
}
