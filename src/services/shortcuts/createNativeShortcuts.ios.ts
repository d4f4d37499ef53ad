import { intentsModule } from '../../../modules/intents';
import { logNativeFailure } from '../../utils/logNativeFailure';
import type { Shortcuts } from './Shortcuts';
import { runShortcutCommand } from './runShortcutCommand';
import { subscribeToLinks } from './subscribeToLinks';

/** Each name uses one of Siri's 1,000 phrases. See KizamiShortcuts.swift for the others. */
const MAX_SIRI_PRESET_COUNT = 200;

export function createNativeShortcuts(): Shortcuts {
  return {
    subscribe(handlers) {
      const unsubscribeFromLinks = subscribeToLinks((command) => {
        runShortcutCommand(command, handlers);
      });
      const intentSubscription = intentsModule.addListener('onCommand', (request) => {
        const { isSuccess, message } = runShortcutCommand(request.command, handlers);
        intentsModule.sendReply(request.requestId, isSuccess, message);
      });
      return () => {
        unsubscribeFromLinks();
        intentSubscription.remove();
      };
    },
    setPresetNames(names) {
      intentsModule.setPresetNames(names.slice(0, MAX_SIRI_PRESET_COUNT)).catch(logNativeFailure);
    },
  };
}
