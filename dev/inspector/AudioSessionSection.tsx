import type { ReactElement } from 'react';
import type { FakeAudioSession } from '../fakes/createFakeAudioSession';
import { InspectorSection } from './InspectorSection';

interface AudioSessionSectionProps {
  audioSession: FakeAudioSession;
}

export function AudioSessionSection({ audioSession }: AudioSessionSectionProps): ReactElement {
  return (
    <InspectorSection
      title="Audio session"
      actions={[
        { label: 'Incoming call', onPress: () => audioSession.emitStop('interruption') },
        { label: 'Output change', onPress: () => audioSession.emitStop('outputChange') },
        { label: 'Media reset', onPress: () => audioSession.emitStop('mediaServicesReset') },
      ]}
    />
  );
}
