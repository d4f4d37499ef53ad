import {
  type SegmentPlayer,
  type SegmentPlayerListener,
  STATUS_INTERVAL_MS,
} from '../AudioBackend';
import { encodeWav, encodeWavData, encodeWavHeader } from '../wav';
import type { ExpoApi, Playlist, PlaylistStatusEvent } from './ExpoApi';
import { deleteDirectory } from './deleteDirectory';

/** Writes each segment to a WAV file in `directoryUri` and plays the files as one playlist. */
export function createExpoSegmentPlayer(
  expo: ExpoApi,
  directoryUri: string,
  firstSegment: Int16Array,
  { onStatus, onFailure }: SegmentPlayerListener,
): SegmentPlayer {
  function getSegmentFile(segmentIndex: number): InstanceType<ExpoApi['File']> {
    return new expo.File(directoryUri, `${segmentIndex}.wav`);
  }

  function createPlaylist(): Playlist {
    try {
      new expo.Directory(directoryUri).create({ intermediates: true });
      const file = getSegmentFile(0);
      file.write(encodeWav(firstSegment));
      return expo.createAudioPlaylist({
        sources: [{ uri: file.uri }],
        updateInterval: STATUS_INTERVAL_MS,
        loop: 'none',
      });
    } catch (error) {
      deleteDirectory(expo, directoryUri);
      throw error;
    }
  }

  // Only the event has `error` and `didJustFinish`. Its position is stale after a JS stall.
  function handleStatusEvent({ error, didJustFinish, currentIndex }: PlaylistStatusEvent): void {
    if (error) {
      onFailure(new Error(`playlist failed with code=${error.code}: ${String(error.message)}`));
    } else if (didJustFinish) {
      onFailure(new Error(`playlist underrun after segmentIndex=${currentIndex}`));
    } else {
      onStatus();
    }
  }

  const playlist = createPlaylist();
  const subscription = playlist.addListener('playlistStatusUpdate', handleStatusEvent);

  return {
    beginSegment: (segmentIndex, frameCount) =>
      getSegmentFile(segmentIndex).write(encodeWavHeader(frameCount)),
    appendFrames: (segmentIndex, pcm) =>
      getSegmentFile(segmentIndex).write(encodeWavData(pcm), { append: true }),
    queueSegment: (segmentIndex) => playlist.add({ uri: getSegmentFile(segmentIndex).uri }),
    // The item stays in the playlist: on iOS, removing it would restart the playing one.
    deleteSegment: (segmentIndex) => getSegmentFile(segmentIndex).delete(),
    play: () => playlist.play(),
    pause: () => playlist.pause(),
    readStatus() {
      const { isLoaded, currentIndex, currentTime } = playlist.currentStatus;
      return { isLoaded, segmentIndex: currentIndex, positionSeconds: currentTime };
    },
    dispose() {
      subscription.remove();
      playlist.pause();
      // `destroy` only unregisters the playlist, which stops it resuming after an interruption.
      playlist.destroy();
      playlist.release();
      deleteDirectory(expo, directoryUri);
    },
  };
}
