import { Linking } from 'react-native';
import { intentsModule } from '../../../modules/intents';
import type { Unsubscribe } from '../../types/subscription';
import { combineSubscriptions } from '../../utils/combineSubscriptions';
import { logNativeFailure } from '../../utils/logNativeFailure';
import type { ShortcutHandlers, Shortcuts } from './Shortcuts';
import { runShortcutCommand } from './runShortcutCommand';
import { scheduleAfterSiriDismissal } from './scheduleAfterSiriDismissal';
import { subscribeToLinks } from './subscribeToLinks';

/** Each name uses one of Siri's 1,000 phrases. See KizamiShortcuts.swift for the others. */
const MAX_SIRI_PRESET_COUNT = 200;

function subscribeToIntents(handlers: ShortcutHandlers): Unsubscribe {
  let cancelPendingStart: Unsubscribe | null = null;

  const subscription = intentsModule.addListener('onCommand', ({ requestId, command }) => {
    if (command.type === 'start' || command.type === 'stop') cancelPendingStart?.();
    if (command.type === 'start') {
      // Siri would interrupt playback that starts before the intent has completed.
      intentsModule.sendReply(requestId, true, '');
      cancelPendingStart = scheduleAfterSiriDismissal(() => runShortcutCommand(command, handlers));
    } else {
      const { isSuccess, message } = runShortcutCommand(command, handlers);
      intentsModule.sendReply(requestId, isSuccess, message);
    }
  });

  return () => {
    cancelPendingStart?.();
    subscription.remove();
  };
}

export function createNativeShortcuts(): Shortcuts {
  let isLaunchUrlConsumed = false;

  // When iOS reconnects a discarded scene, the app mounts again with the same initial URL.
  async function consumeLaunchUrl(): Promise<string | null> {
    if (isLaunchUrlConsumed) return null;
    isLaunchUrlConsumed = true;
    return Linking.getInitialURL();
  }

  return {
    subscribe: (handlers) =>
      combineSubscriptions([
        subscribeToLinks(consumeLaunchUrl(), (command) => runShortcutCommand(command, handlers)),
        subscribeToIntents(handlers),
      ]),
    setPresetNames(names) {
      intentsModule.setPresetNames(names.slice(0, MAX_SIRI_PRESET_COUNT)).catch(logNativeFailure);
    },
  };
}
