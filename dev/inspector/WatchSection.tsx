import { lightFormat } from 'date-fns/lightFormat';
import { type ReactElement, useSyncExternalStore } from 'react';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { formatBpm } from '../../src/rhythm/tempo';
import type { WatchMessage, WatchStatus } from '../../src/services/watch/WatchLink';
import type { AccentLevel } from '../../src/types/metronome';
import type { FakeWatchLink } from '../fakes/createFakeWatchLink';
import { InspectorSection } from './InspectorSection';

const VISIBLE_MESSAGE_COUNT = 5;

const STATUS_OPTIONS: { value: WatchStatus; label: string }[] = [
  { value: 'notPaired', label: 'Unpaired' },
  { value: 'appNotInstalled', label: 'No app' },
  { value: 'unreachable', label: 'Unreachable' },
  { value: 'connected', label: 'Connected' },
];

const ACCENT_SYMBOLS: Record<AccentLevel, string> = { accent: '>', normal: 'x', off: '-' };

function formatMessage({ bpm, num, den, accents, startedAt }: WatchMessage): string {
  if (startedAt === null) return 'Stop';
  const accentText = accents.map((level) => ACCENT_SYMBOLS[level]).join('');
  const downbeatText = lightFormat(startedAt, 'HH:mm:ss.SSS');
  return `${formatBpm(bpm)} BPM | ${num}/${den} | ${accentText} | downbeat ${downbeatText}`;
}

interface WatchSectionProps {
  watchLink: FakeWatchLink;
}

export function WatchSection({ watchLink }: WatchSectionProps): ReactElement {
  const status = useSyncExternalStore(watchLink.subscribe, watchLink.getStatus);
  const messages = useSyncExternalStore(watchLink.subscribeToMessages, watchLink.getMessages);
  const messageLines = messages.slice(-VISIBLE_MESSAGE_COUNT).map(formatMessage);

  return (
    <InspectorSection
      title="Watch"
      output={messageLines.join('\n') || 'No messages. Connect, turn on watch haptics and start.'}
    >
      <SegmentedControl
        label="Watch status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={watchLink.setStatus}
        textVariant="captionBold"
      />
    </InspectorSection>
  );
}
