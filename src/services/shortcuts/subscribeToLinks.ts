import { Linking } from 'react-native';
import type { Unsubscribe } from '../../types/subscription';
import { logNativeFailure } from '../../utils/logNativeFailure';
import type { ShortcutCommand } from './ShortcutCommand';
import { parseShortcutLink } from './parseShortcutLink';

/** Reports the command of `launchUrl`, and of each link that is opened later. */
export function subscribeToLinks(
  launchUrl: Promise<string | null>,
  listener: (command: ShortcutCommand) => void,
): Unsubscribe {
  let isSubscribed = true;

  function handleLink(url: string | null): void {
    const command = url === null ? null : parseShortcutLink(url);
    if (isSubscribed && command !== null) listener(command);
  }

  const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
  launchUrl.then(handleLink).catch(logNativeFailure);

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
