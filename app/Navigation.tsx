import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useAppearance, useT } from '@/components/core/appearance';
import type { Routes, TabRoutes } from '@/lib/navigation';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { WelcomeScreen } from '@/screens/welcome/WelcomeScreen';
import { showToast } from '@/store/overlays';
import { journal, useSettings } from '@/store/profile';
import { followChallengeLinks, navigationRef, openWaitingLink } from './challengeLinks';
import { later } from './later';
import { onFirstScreen } from './launch';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

// The default on phones. In a browser it removes inactive tabs from the keyboard focus order.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();

const LATER_TABS = (['Dictionary', 'Stats', 'Badges', 'Leaderboards'] as const).map((name) => (
  <Tab.Screen key={name} name={name} component={later(`${name}Screen`)} />
));

const LATER_PAGES = (
  [
    'ModeSelect',
    'CategoryPicker',
    'Countdown',
    'Results',
    'Answers',
    'Training',
    'WordDetail',
    'ChallengeHub',
    'ShareCode',
    'Matches',
    'Premium',
    'Settings',
    'Privacy',
    'Credits',
  ] as const
).map((name) => <Stack.Screen key={name} name={name} component={later(`${name}Screen`)} />);

const GameScreen = later('GameScreen');
const EnterCodeScreen = later('EnterCodeScreen');

const guarded = ({ children }: { children: ReactElement }) => (
  <ScreenBoundary>{children}</ScreenBoundary>
);

function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={guarded}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      {LATER_TABS}
    </Tab.Navigator>
  );
}

function openingState() {
  const routes = [{ name: 'Tabs' }];
  if (journal.useStore.getState().paused) routes.push({ name: 'Game' });
  else if (!useSettings.getState().welcomed) routes.push({ name: 'Welcome' });
  return { routes, index: routes.length - 1 };
}

export function Navigation() {
  const t = useT();
  const { scheme, colors } = useAppearance().theme;
  const [initialState] = useState(openingState);

  function onReady() {
    onFirstScreen();
    void followChallengeLinks(() => showToast({ message: t('home.linkWaits') }));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.page },
      }}
      documentTitle={{ enabled: false }}
      onReady={onReady}
      onStateChange={openWaitingLink}
    >
      <Stack.Navigator screenLayout={guarded} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="Welcome"
          component={WelcomeScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen
          name="Game"
          component={GameScreen}
          options={{ gestureEnabled: false, animation: 'none' }}
        />
        <Stack.Screen
          name="EnterCode"
          component={EnterCodeScreen}
          getId={({ params }) => params?.link}
        />
        {LATER_PAGES}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
