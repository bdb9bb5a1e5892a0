import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { AboutScreen } from '@/screens/About/AboutScreen';
import { PlateCounterScreen } from '@/screens/PlateCounter/PlateCounterScreen';
import { ReportCardScreen } from '@/screens/ReportCard/ReportCardScreen';
import { ResultStepsScreen } from '@/screens/ResultSteps/ResultStepsScreen';
import { SampleDetailScreen } from '@/screens/SampleDetail/SampleDetailScreen';
import { EditSampleScreen } from '@/screens/SampleForm/EditSampleScreen';
import { NewSampleScreen } from '@/screens/SampleForm/NewSampleScreen';
import { SampleHistoryScreen } from '@/screens/SampleHistory/SampleHistoryScreen';
import type { StackRoutes } from '@/types/navigation';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export const AppNavigator = (): ReactNode => {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.page },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="NewSample" component={NewSampleScreen} />
        <Stack.Screen name="EditSample" component={EditSampleScreen} />
        <Stack.Screen name="SampleDetail" component={SampleDetailScreen} />
        <Stack.Screen
          name="PlateCounter"
          component={PlateCounterScreen}
          // On iOS, a pan across the photo would otherwise swipe back.
          options={{ gestureEnabled: false, fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="ResultSteps" component={ResultStepsScreen} />
        <Stack.Screen name="ReportCard" component={ReportCardScreen} />
        <Stack.Screen name="SampleHistory" component={SampleHistoryScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
