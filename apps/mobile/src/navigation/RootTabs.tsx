import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useAppSelector } from '../hooks';
import { TabErrorBoundary } from '../screens/crash/TabErrorBoundary';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { InspectionsScreen } from '../screens/inspections/list/InspectionsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { MyRecordsScreen } from '../screens/records/MyRecordsScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { selectHasModule } from '../store';
import type { TabParamList } from './types';
import { useTabOptions } from './useTabOptions';

const Tabs = createBottomTabNavigator<TabParamList>();

export function RootTabs(): ReactElement {
  const getTabOptions = useTabOptions();
  const hasInspections = useAppSelector((state) => selectHasModule(state, 'inspections'));
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => getTabOptions(route.name)}
      screenLayout={({ children }) => <TabErrorBoundary>{children}</TabErrorBoundary>}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Records" component={MyRecordsScreen} />
      {hasInspections && <Tabs.Screen name="Inspections" component={InspectionsScreen} />}
      <Tabs.Screen name="Sync" component={SyncScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
