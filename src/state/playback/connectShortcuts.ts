import { createSelector } from '@reduxjs/toolkit';
import type { Shortcuts } from '../../services/shortcuts/Shortcuts';
import type { Unsubscribe } from '../../types/subscription';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import type { ToastContent } from '../../utils/showToast';
import { selectPresets } from '../slices/presetsSlice';
import type { AppStore } from '../store';
import { createShortcutHandlers } from './createShortcutHandlers';

const selectRecentPresetNames = createSelector([selectPresets], (presets) =>
  [...presets]
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt))
    .map(({ name }) => name),
);

/** Call once the stored data has loaded: the command that launched the app arrives at once. */
export function connectShortcuts(
  store: AppStore,
  shortcuts: Shortcuts,
  showToast: (content: ToastContent) => void,
): Unsubscribe {
  let publishedNames: string[] | null = null;

  function publishPresetNames(): void {
    const names = selectRecentPresetNames(store.getState());
    if (names === publishedNames) return;
    publishedNames = names;
    shortcuts.setPresetNames(names);
  }

  publishPresetNames();
  return combineSubscriptions([
    store.subscribe(publishPresetNames),
    shortcuts.subscribe(createShortcutHandlers(store, showToast)),
  ]);
}
