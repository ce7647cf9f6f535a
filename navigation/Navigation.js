import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useIsAnnouncing} from '../data/messages';
import stayLive from '../data/stayLive';
import CreateRoom from '../pages/CreateRoom/CreateRoom';
import Home from '../pages/Home/Home';
import Join from '../pages/Join/Join';
import Meditations from '../pages/Meditations/Meditations';
import Members from '../pages/Members/Members';
import Missions from '../pages/Missions/Missions';
import Progress from '../pages/Progress/Progress';
import Reader from '../pages/Reader/Reader';
import Room from '../pages/Room/Room';
import Settings from '../pages/Settings/Settings';
import {useTheme} from '../styles/theming';
import MessageOverlay from './MessageOverlay';
import TabBar from './TabBar';
import useEntryPoints from './useEntryPoints';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

// Each page draws its own header. Without the flex, a browser mounts every
// row of a list.
const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};

function stackOf(screens) {
  return function ScreenStack() {
    return (
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    );
  };
}

const HomeTab = stackOf({Home, CreateRoom, Join, Room, Members, Missions});
const ProgressTab = stackOf({Progress});
const SettingsTab = stackOf({Settings});

const renderTabBar = (props) => <TabBar {...props} />;

function TabScreens() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <Tabs.Screen name="home" component={HomeTab} />
      <Tabs.Screen name="progress" component={ProgressTab} />
      <Tabs.Screen name="settings" component={SettingsTab} />
    </Tabs.Navigator>
  );
}

// Reading and writing take the whole screen, above the tabs.
const RootStack = stackOf({Tabs: TabScreens, Reader, Meditations});

export default function Navigation() {
  const {page} = useTheme();
  const announcing = useIsAnnouncing();
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: page},
    }),
    [page],
  );

  useEffect(stayLive, []);
  useEntryPoints(ready ? navigation : null);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      onReady={() => setReady(true)}>
      <View aria-hidden={announcing} style={SCREEN_OPTIONS.cardStyle}>
        <RootStack />
      </View>
      <MessageOverlay />
    </NavigationContainer>
  );
}
