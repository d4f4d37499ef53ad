import { i18n } from '../../i18n';
import { formatBpm } from '../../rhythm/tempo';
import type { Language } from '../../types/language';
import { formatMeter } from '../../utils/formatMeter';
import type { LiveStatusContent } from '../liveStatus/LiveStatus';
import type { PlaybackTimeline } from './ClockReading';
import { getTimelineMeter } from './getTimelineMeter';

/** Later than the end of the slowest build: 380 steps of 128 bars of at most 384 s. */
const FINAL_TEMPO_SECONDS = 2e7;

/** iOS can drop updates from the background, so a changing tempo is shown as its whole range. */
function getTempoText(timeline: PlaybackTimeline, soundingBpm: number): string {
  const firstBpm = timeline.getPosition(0).bpm;
  const finalBpm = timeline.getPosition(FINAL_TEMPO_SECONDS).bpm;
  if (finalBpm === soundingBpm || finalBpm === firstBpm) return formatBpm(soundingBpm);
  return `${formatBpm(firstBpm)} → ${formatBpm(finalBpm)}`;
}

export function getLiveStatusContent(
  timeline: PlaybackTimeline,
  soundingBpm: number,
  language: Language,
): LiveStatusContent {
  const t = i18n.getFixedT(language);
  return {
    title:
      timeline.kind === 'metronome'
        ? t('playback.metronome')
        : timeline.setup.exercise.title[language],
    tempoText: getTempoText(timeline, soundingBpm),
    meterText: formatMeter(getTimelineMeter(timeline)),
    // A count-in reads the same, so the text stays true if the phone is locked during it.
    playStateText: t('playback.playing'),
  };
}
