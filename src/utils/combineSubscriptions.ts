import type { Unsubscribe } from '../types/subscription';

export function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
