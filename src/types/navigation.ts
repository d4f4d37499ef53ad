import type { NavigatorScreenParams } from '@react-navigation/native';
import type { CategoryId } from './exercise';

// React Navigation requires type aliases here: an interface has no implicit index signature.

export type PracticeStackParams = {
  Practice: undefined;
  /** Opens at the card of `exerciseId`, or at the first. */
  Category: { categoryId: CategoryId; exerciseId?: string };
};

export type LogStackParams = {
  Log: undefined;
  ExerciseProgress: { exerciseId: string };
};

export type SettingsStackParams = {
  Settings: undefined;
  About: undefined;
};

export type TabParams = {
  MetronomeTab: undefined;
  PracticeTab: NavigatorScreenParams<PracticeStackParams> | undefined;
  LogTab: NavigatorScreenParams<LogStackParams> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsStackParams> | undefined;
};

export type MetronomeSheetName = 'Meter' | 'Training' | 'Poly' | 'Sound';

/** Every route after `Tabs` is a sheet. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Meter: undefined;
  Training: undefined;
  Poly: undefined;
  Sound: undefined;
  Presets: undefined;
  /** Edits `entryId`, or adds an entry for `exerciseId`, or asks for the exercise. */
  LogEntry: { entryId?: string; exerciseId?: string };
};

/** A screen can navigate to the routes of its own stack, to any tab and to any sheet. */
export type AppRouteParams = RootStackParams &
  TabParams &
  PracticeStackParams &
  LogStackParams &
  SettingsStackParams;
