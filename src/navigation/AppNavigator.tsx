import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CameraSessionScreen } from '../screens/cameraSession/CameraSessionScreen';
import { CreditsScreen } from '../screens/credits/CreditsScreen';
import { ManualEntryScreen } from '../screens/manualEntry/ManualEntryScreen';
import { SessionDetailScreen } from '../screens/sessionDetail/SessionDetailScreen';
import { colors } from '../theme';
import type { StackParamList } from '../types';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<StackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.page,
    border: colors.controlFill,
    card: colors.page,
    primary: colors.mint,
  },
};

export function AppNavigator(): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait_up' }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen
          name="CameraSession"
          component={CameraSessionScreen}
          options={{ orientation: 'all' }}
        />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen
          name="ManualEntry"
          component={ManualEntryScreen}
          options={{ animation: 'slide_from_bottom', presentation: 'fullScreenModal' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
