import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import CommunityScreen from '../features/community/screens/CommunityScreen';
import HomeScreen from '../features/home/screens/HomeScreen';
import SettingsScreen from '../features/settings/screens/SettingsScreen';
import StatisticsScreen from '../features/statistics/screens/StatisticsScreen';
import VenuesScreen from '../features/venues/screens/VenuesScreen';
import { guardScreen } from './guardScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const TabsNavigator = () => (
  <Tabs.Navigator
    tabBar={props => <TabBar {...props} />}
    screenLayout={guardScreen}
    screenOptions={{ headerShown: false }}
  >
    <Tabs.Screen name="Home" component={HomeScreen} options={{ icon: 'home' }} />
    <Tabs.Screen name="Venues" component={VenuesScreen} options={{ icon: 'map-marker' }} />
    <Tabs.Screen name="Statistics" component={StatisticsScreen} options={{ icon: 'chart-bar' }} />
    <Tabs.Screen name="Community" component={CommunityScreen} options={{ icon: 'earth' }} />
    <Tabs.Screen name="Settings" component={SettingsScreen} options={{ icon: 'cog' }} />
  </Tabs.Navigator>
);

export default TabsNavigator;
