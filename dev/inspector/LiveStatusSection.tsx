import { type ReactElement, useSyncExternalStore } from 'react';
import type { FakeLiveStatus } from '../fakes/createFakeLiveStatus';
import { InspectorSection } from './InspectorSection';

interface LiveStatusSectionProps {
  liveStatus: FakeLiveStatus;
}

export function LiveStatusSection({ liveStatus }: LiveStatusSectionProps): ReactElement {
  const content = useSyncExternalStore(liveStatus.subscribe, liveStatus.getContent);
  const updates = useSyncExternalStore(liveStatus.subscribe, liveStatus.getUpdates);
  const contentText = content
    ? `${content.title} | ${content.tempoText} BPM | ${content.meterText} | ${content.playStateText}`
    : 'Hidden';

  return (
    <InspectorSection
      title="Live status"
      output={`${contentText}\nUpdates sent: ${updates.length}`}
    />
  );
}
