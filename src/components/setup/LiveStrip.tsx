import type { ReactElement } from 'react';
import { useAppSelector } from '../../state/hooks';
import { selectMetronome } from '../../state/slices/metronomeSlice';
import { selectDisplayBpm } from '../../state/slices/playbackSlice';
import { SubdivisionStrip } from '../notation/SubdivisionStrip';

interface LiveStripProps {
  width: number;
}

/** The current setup, engraved. It subscribes by itself, so its card does not render on each edit. */
export function LiveStrip({ width }: LiveStripProps): ReactElement {
  const metronome = useAppSelector(selectMetronome);
  const bpm = useAppSelector(selectDisplayBpm);
  return <SubdivisionStrip state={{ ...metronome, bpm }} width={width} />;
}
