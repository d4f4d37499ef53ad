import { useSyncExternalStore } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { WatchStatus } from '../../services/watch/WatchLink';

export function useWatchStatus(): WatchStatus {
  const { watchLink } = useServices();
  return useSyncExternalStore(watchLink.subscribe, watchLink.getStatus);
}
