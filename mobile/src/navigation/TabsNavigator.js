import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import HomeScreen from '../features/home/screens/HomeScreen';
import { guardScreen } from './guardScreen';
import { laterScreen, laterSheet } from './laterScreen';
import TabBar from './TabBar';
import UnhurriedWhileHidden from './UnhurriedWhileHidden';

const Tabs = createBottomTabNavigator();

const FilterPicker = laterSheet('FilterPicker');
const HomeTab = props => <HomeScreen {...props} FilterPicker={FilterPicker} />;
const VenuesScreen = laterScreen('Venues', { root: true });
const StatisticsScreen = laterScreen('Statistics', { root: true });
const CommunityScreen = laterScreen('Community', { root: true });
const SettingsScreen = laterScreen('Settings', { root: true });

const tabLayout = screen => (
  <UnhurriedWhileHidden navigation={screen.navigation}>{guardScreen(screen)}</UnhurriedWhileHidden>
);

const TabsNavigator = () => (
  <Tabs.Navigator
    tabBar={props => <TabBar {...props} />}
    screenLayout={tabLayout}
    screenOptions={{ headerShown: false }}
  >
    <Tabs.Screen name="Home" component={HomeTab} options={{ icon: 'home' }} />
    <Tabs.Screen name="Venues" component={VenuesScreen} options={{ icon: 'map-marker' }} />
    <Tabs.Screen name="Statistics" component={StatisticsScreen} options={{ icon: 'chart-bar' }} />
    <Tabs.Screen name="Community" component={CommunityScreen} options={{ icon: 'earth' }} />
    <Tabs.Screen name="Settings" component={SettingsScreen} options={{ icon: 'cog' }} />
  </Tabs.Navigator>
);

export default TabsNavigator;
