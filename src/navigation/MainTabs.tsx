import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { TabNavigationState } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useButtonPress } from '../hooks/useButtonPress';
import { RecordingOutcomeDialog } from '../components/assess/RecordingOutcomeDialog';
import { useUserServices } from '../hooks/useServices';
import { AssessScreen } from '../screens/main/assess/AssessScreen';
import { UploadsScreen } from '../screens/main/uploads/UploadsScreen';
import { WorkOrdersScreen } from '../screens/main/workOrders/WorkOrdersScreen';
import type { MainTabRoutes, RootScreenProps } from '../types/navigation';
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
      <RecordingOutcomeDialog />
    </>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function MainTabs({
  navigation,
}: RootScreenProps<'Main'>): ReactElement {
  useButtonPress(true, params => navigation.push('WorkOrderEditor', params));
  const insets = useSafeAreaInsets();
  // The tabs mount anew when a recording ends.
  const { recorder } = useUserServices();
  const [initialRouteName] = useState<keyof MainTabRoutes>(() =>
    recorder.store.getState().lastOutcome?.result === 'queued'
      ? 'Uploads'
      : 'Assess',
  );
  return (
    <Tabs.Navigator
      initialRouteName={initialRouteName}
      layout={renderLayout}
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        sceneStyle: { paddingLeft: insets.left, paddingRight: insets.right },
      }}
    >
      <Tabs.Screen name="Assess" component={AssessScreen} />
      <Tabs.Screen name="Uploads" component={UploadsScreen} />
      <Tabs.Screen name="WorkOrders" component={WorkOrdersScreen} />
    </Tabs.Navigator>
  );
}
