import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { FavouritesScreen } from '../screens/favourites/FavouritesScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { AccountScreen } from '../screens/profile/AccountScreen';
import { MedicineSearchScreen } from '../screens/search/MedicineSearchScreen';
import { setTabBarHidden } from '../store/tabBarStore';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenListeners={{ focus: () => setTabBarHidden(false) }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Search" component={MedicineSearchScreen} />
      <Tabs.Screen name="Favourites" component={FavouritesScreen} />
      <Tabs.Screen name="Lists" component={ListsScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
