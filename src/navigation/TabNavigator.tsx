import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { SamplesScreen } from '@/screens/Samples/SamplesScreen';
import { SettingsScreen } from '@/screens/Settings/SettingsScreen';
import type { TabRoutes } from '@/types/navigation';

const TAB_BAR_HEIGHT_DP = 60;

const Tab = createBottomTabNavigator<TabRoutes>();

export const TabNavigator = (): ReactNode => {
  const { colors, spacing, textStyles } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: textStyles.overline,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT_DP + insets.bottom,
          paddingTop: spacing.xs,
          borderTopColor: colors.hairline,
          backgroundColor: colors.card,
        },
      }}
    >
      <Tab.Screen
        name="Samples"
        component={SamplesScreen}
        options={{ tabBarIcon: ({ color }) => <TestTubes color={color} /> }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{
          tabBarIcon: ({ color }) => <SlidersHorizontal color={color} />,
        }}
      />
    </Tab.Navigator>
  );
};
