import { Linking } from 'react-native';
import type { Unsubscribe } from '../../types/subscription';
import { logNativeFailure } from '../../utils/logNativeFailure';
import type { ShortcutCommand } from './ShortcutCommand';
import { parseShortcutLink } from './parseShortcutLink';

/** Reports the command of the link that launched the app, and of each later link. */
export function subscribeToLinks(listener: (command: ShortcutCommand) => void): Unsubscribe {
  let isSubscribed = true;

  function handleLink(url: string | null): void {
    const command = url === null ? null : parseShortcutLink(url);
    if (isSubscribed && command !== null) listener(command);
  }

  const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
  Linking.getInitialURL().then(handleLink).catch(logNativeFailure);

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
