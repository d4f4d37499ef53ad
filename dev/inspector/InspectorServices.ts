import type { Services } from '../../src/services/Services';
import type { FakeAudioSession } from '../fakes/createFakeAudioSession';
import type { FakeLiveStatus } from '../fakes/createFakeLiveStatus';
import type { FakeShortcuts } from '../fakes/createFakeShortcuts';
import type { FakeWatchLink } from '../fakes/createFakeWatchLink';

/** The app's services, with fakes in place of the native extensions. */
export interface InspectorServices extends Services {
  audioSession: FakeAudioSession;
  liveStatus: FakeLiveStatus;
  shortcuts: FakeShortcuts;
  watchLink: FakeWatchLink;
}
