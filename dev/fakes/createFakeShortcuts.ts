import type { ShortcutHandlers, Shortcuts } from '../../src/services/shortcuts/Shortcuts';

/** Each `ShortcutHandlers` method issues that command to the app and returns its reply. */
export interface FakeShortcuts extends Shortcuts, ShortcutHandlers {
  getPresetNames: () => string[];
}

export function createFakeShortcuts(): FakeShortcuts {
  let subscribedHandlers: ShortcutHandlers | null = null;
  let presetNames: string[] = [];

  function getHandlers(): ShortcutHandlers {
    if (subscribedHandlers === null) throw new Error('no ShortcutHandlers are subscribed');
    return subscribedHandlers;
  }

  return {
    subscribe(handlers) {
      subscribedHandlers = handlers;
      return () => {
        if (subscribedHandlers === handlers) subscribedHandlers = null;
      };
    },
    setPresetNames(names) {
      presetNames = names;
    },
    getPresetNames: () => presetNames,
    start: (bpm) => getHandlers().start(bpm),
    stop: () => getHandlers().stop(),
    openPreset: (name) => getHandlers().openPreset(name),
    rejectLink: () => getHandlers().rejectLink(),
  };
}
