import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactElement } from 'react';
import type { TabParamList } from '../navigation';
import { useTheme } from '../theme';
import { TabBar } from './TabBar';
import { TAB_NAMES, TABS } from './tabs';
import { TabStack } from './TabStack';
import { useDeepLinks } from './useDeepLinks';

const Tabs = createBottomTabNavigator<TabParamList>();

export function Navigation(): ReactElement {
  const { isDark, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<TabParamList>();
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(navigationRef, isReady);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name}>
            {() => <TabStack rootName={TABS[name].rootName} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
