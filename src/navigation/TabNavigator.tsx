import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { MetronomeScreen } from '../screens/MetronomeScreen';
import type { TabParams } from '../types/navigation';
import { TabBar } from './TabBar';
import { LogNavigator, PracticeNavigator, SettingsNavigator } from './tabStacks';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const isRail = useLayout().sizeClass === 'phoneLandscape';
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isRail ? 'left' : 'bottom',
        sceneStyle: { paddingBottom: isRail ? insets.bottom : 0 },
      }}
    >
      <Tab.Screen name="MetronomeTab" component={MetronomeScreen} />
      <Tab.Screen name="PracticeTab" component={PracticeNavigator} />
      <Tab.Screen name="LogTab" component={LogNavigator} />
      <Tab.Screen name="SettingsTab" component={SettingsNavigator} />
    </Tab.Navigator>
  );
}
