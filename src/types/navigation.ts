import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Exercise } from './exercise';
import type { Draft } from './session';

export type TabParamList = {
  Train: undefined;
  History: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `draft` resumes an unsaved set. */
  CameraSession: { exercise: Exercise; draft?: Draft };
  SessionDetail: { sessionId: string };
  /** `sessionId` edits a saved session; otherwise `exercise` is preselected for a new one. */
  ManualEntry: { exercise?: Exercise; sessionId?: string };
  Credits: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;
