import type { ShortcutCommand } from './ShortcutCommand';
import type { ShortcutHandlers, ShortcutReply } from './Shortcuts';

export function runShortcutCommand(
  command: ShortcutCommand,
  handlers: ShortcutHandlers,
): ShortcutReply {
  switch (command.type) {
    case 'start':
      return handlers.start(command.bpm ?? null);
    case 'stop':
      return handlers.stop();
    case 'openPreset':
      return handlers.openPreset(command.name);
    case 'rejectLink':
      return handlers.rejectLink();
  }
}
