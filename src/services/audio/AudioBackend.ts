import type { SampleId } from '../../types/sound';

export interface SegmentPlayerStatus {
  isLoaded: boolean;
  segmentIndex: number;
  /** The position within that segment. */
  positionSeconds: number;
}

export interface SegmentPlayerListener {
  /** Called when loading ends and about every 100 ms while playing, in the background too. */
  onStatus: () => void;
  /** The player reported an error or played its last segment. It cannot continue. */
  onFailure: (error: Error) => void;
}

/** Plays a queue of PCM segments without gaps. It starts paused, with segment 0 queued. */
export interface SegmentPlayer {
  beginSegment: (segmentIndex: number, frameCount: number) => void;
  appendFrames: (segmentIndex: number, pcm: Int16Array) => void;
  /** Call once all the frames of the segment are appended. */
  queueSegment: (segmentIndex: number) => void;
  deleteSegment: (segmentIndex: number) => void;
  /** Call at most once, after the status is `isLoaded`. */
  play: () => void;
  pause: () => void;
  /** On Android this blocks until the main thread answers. */
  readStatus: () => SegmentPlayerStatus;
  /** Stops the sound and the listener, and frees every segment. No call may follow it. */
  dispose: () => void;
}

/** The audio output and file access below the streaming engine. */
export interface AudioBackend {
  /** Called at launch, and again before a start only if it failed. */
  initialize: () => Promise<void>;
  readSampleFile: (sampleId: SampleId) => Promise<Uint8Array>;
  createSegmentPlayer: (firstSegment: Int16Array, listener: SegmentPlayerListener) => SegmentPlayer;
}

export const STATUS_INTERVAL_MS = 100;
