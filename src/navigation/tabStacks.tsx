import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from '../screens/AboutScreen';
import { CategoryScreen } from '../screens/CategoryScreen';
import { ExerciseProgressScreen } from '../screens/ExerciseProgressScreen';
import { LogScreen } from '../screens/LogScreen';
import { PracticeScreen } from '../screens/PracticeScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { LogStackParams, PracticeStackParams, SettingsStackParams } from '../types/navigation';

const PracticeStack = createStackNavigator<PracticeStackParams>();
const LogStack = createStackNavigator<LogStackParams>();
const SettingsStack = createStackNavigator<SettingsStackParams>();

function useStackOptions(): StackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : undefined,
    cardStyle: { flex: 1 },
  };
}

export function PracticeNavigator(): ReactElement {
  return (
    <PracticeStack.Navigator screenOptions={useStackOptions()}>
      <PracticeStack.Screen name="Practice" component={PracticeScreen} />
      <PracticeStack.Screen name="Category" component={CategoryScreen} />
    </PracticeStack.Navigator>
  );
}

export function LogNavigator(): ReactElement {
  return (
    <LogStack.Navigator screenOptions={useStackOptions()}>
      <LogStack.Screen name="Log" component={LogScreen} />
      <LogStack.Screen name="ExerciseProgress" component={ExerciseProgressScreen} />
    </LogStack.Navigator>
  );
}

export function SettingsNavigator(): ReactElement {
  return (
    <SettingsStack.Navigator screenOptions={useStackOptions()}>
      <SettingsStack.Screen name="Settings" component={SettingsScreen} />
      <SettingsStack.Screen name="About" component={AboutScreen} />
    </SettingsStack.Navigator>
  );
}
