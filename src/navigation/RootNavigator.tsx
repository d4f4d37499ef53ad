import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useTheme } from '../context/ThemeContext';
import { LogEntryScreen } from '../screens/LogEntryScreen';
import { MeterScreen } from '../screens/MeterScreen';
import { PolyScreen } from '../screens/PolyScreen';
import { PresetsScreen } from '../screens/PresetsScreen';
import { SoundScreen } from '../screens/SoundScreen';
import { TrainingScreen } from '../screens/TrainingScreen';
import type { RootStackParams } from '../types/navigation';
import { TabNavigator } from './TabNavigator';
import { useSheetOptions } from './useSheetOptions';

const Stack = createStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const sheetOptions = useSheetOptions();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenOptions={sheetOptions}>
          <Stack.Screen name="Meter" component={MeterScreen} />
          <Stack.Screen name="Training" component={TrainingScreen} />
          <Stack.Screen name="Poly" component={PolyScreen} />
          <Stack.Screen name="Sound" component={SoundScreen} />
          <Stack.Screen name="Presets" component={PresetsScreen} />
          <Stack.Screen name="LogEntry" component={LogEntryScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
