import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { Shell } from '@/components/layout/Shell';
import { TabScene } from '@/components/layout/TabScene';
import { PATHS } from '@/constants/paths';
import { useRightToLeft, useT } from '@/hooks/language/useLanguage';
import { navigationRef } from '@/hooks/shell/navigation';
import { useColors } from '@/hooks/theme/useColors';
import type { Destinations, Routes, TabRoutes } from '@/types/navigation';
import { createLinking } from './createLinking';
import { HomeScreen } from './home/HomeScreen';
import { LazyScreen } from './LazyScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();

const STACK_SCREEN_NAMES = Object.keys(PATHS.screens).filter((name) => name !== 'Tabs') as Exclude<
  keyof Routes,
  'Tabs'
>[];
const SCREEN_OPTIONS = { headerShown: false };

const renderWithErrorBoundary = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

const renderTabScene = (props: { children: ReactElement }) => (
  <TabScene>{renderWithErrorBoundary(props)}</TabScene>
);

// `Shell` renders the dock, because the dock is also visible on most stack screens.
function TabScreens() {
  return (
    <Tabs.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderTabScene}
      tabBar={() => null}
      backBehavior="history"
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Search" component={LazyScreen} />
      <Tabs.Screen name="Inbox" component={LazyScreen} />
      <Tabs.Screen name="Account" component={LazyScreen} />
    </Tabs.Navigator>
  );
}

const screens = (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderWithErrorBoundary}>
    <Stack.Screen name="Tabs" component={TabScreens} />
    {STACK_SCREEN_NAMES.map((name) => (
      <Stack.Screen key={name} name={name} component={LazyScreen} />
    ))}
  </Stack.Navigator>
);

function getCurrentLocation() {
  const [tabs] = navigationRef.getRootState()?.routes ?? [];
  return {
    screen: (navigationRef.getCurrentRoute()?.name ?? 'Home') as keyof Destinations,
    tab: ((tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Home') as keyof TabRoutes,
  };
}

export function Navigator() {
  const t = useT();
  const { page } = useColors();
  const [location, setLocation] = useState<ReturnType<typeof getCurrentLocation>>({
    screen: 'Home',
    tab: 'Home',
  });
  const updateLocation = () => setLocation(getCurrentLocation());

  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  const [linking] = useState(createLinking);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      direction={useRightToLeft() ? 'rtl' : 'ltr'}
      documentTitle={{
        formatter: (options) =>
          [...new Set([options?.title, t('common.appName')])].filter(Boolean).join(' · '),
      }}
      onReady={updateLocation}
      onStateChange={updateLocation}
    >
      <Shell {...location}>{screens}</Shell>
    </NavigationContainer>
  );
}
