import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ChartIcon,
  ClockIcon,
  SettingsIcon,
  ZapIcon,
  type IconComponent,
} from '../components/icons';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { UndoSnackbar } from '../screens/history/UndoSnackbar';
import { DraftOffer } from '../screens/launch/DraftOffer';
import { UnreadableDataSnackbar } from '../screens/launch/UnreadableDataSnackbar';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TrainScreen } from '../screens/train/TrainScreen';
import { colors, sizes, spacing, textStyles } from '../theme';
import type { StackScreenProps, TabParamList } from '../types';

const Tab = createBottomTabNavigator<TabParamList>();

function createIconOptions(Icon: IconComponent): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Icon color={color} size={22} /> };
}

export function MainTabs({ navigation }: StackScreenProps<'Tabs'>): ReactElement {
  const tabBarHeight = sizes.tabBarHeight + useSafeAreaInsets().bottom;
  return (
    <>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarAllowFontScaling: false,
          tabBarInactiveTintColor: colors.mutedText,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.label,
          tabBarStyle: { height: tabBarHeight },
        }}
      >
        <Tab.Screen name="Train" component={TrainScreen} options={createIconOptions(ZapIcon)} />
        <Tab.Screen
          name="History"
          component={HistoryScreen}
          options={createIconOptions(ClockIcon)}
        />
        <Tab.Screen
          name="Progress"
          component={ProgressScreen}
          options={createIconOptions(ChartIcon)}
        />
        <Tab.Screen
          name="Settings"
          component={SettingsScreen}
          options={createIconOptions(SettingsIcon)}
        />
      </Tab.Navigator>
      <View style={[styles.snackbars, { bottom: tabBarHeight + spacing.sm }]}>
        <UnreadableDataSnackbar />
        <UndoSnackbar />
      </View>
      <DraftOffer
        onResume={draft =>
          navigation.navigate('CameraSession', { exercise: draft.session.exercise, draft })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Resets the navigation theme's weight, since the font family already determines it.
  label: { ...textStyles.tag, fontWeight: 'normal' },
  snackbars: {
    gap: spacing.sm,
    left: spacing.gutter,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.gutter,
  },
});
