import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useSession } from '../hooks/useSession';
import { CensusScreen } from '../screens/Census/CensusScreen';
import { OutletsScreen } from '../screens/Outlets/OutletsScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { ReviewVisitsScreen } from '../screens/Review/ReviewVisitsScreen';
import { StatisticsScreen } from '../screens/Review/StatisticsScreen';
import { SyncScreen } from '../screens/Sync/SyncScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { user } = useSession();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {user.role === 'worker' ? (
        <>
          <Tab.Screen name="Today" component={TodayScreen} />
          <Tab.Screen name="Outlets" component={OutletsScreen} />
          <Tab.Screen name="Census" component={CensusScreen} />
          <Tab.Screen name="Sync" component={SyncScreen} />
        </>
      ) : (
        <>
          <Tab.Screen name="ReviewVisits" component={ReviewVisitsScreen} />
          <Tab.Screen name="Statistics" component={StatisticsScreen} />
        </>
      )}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
