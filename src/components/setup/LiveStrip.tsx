import { type ReactElement, useDeferredValue } from 'react';
import { useAppSelector } from '../../state/hooks';
import { selectMetronome } from '../../state/slices/metronomeSlice';
import { selectDisplayBpm } from '../../state/slices/playbackSlice';
import { SubdivisionStrip } from '../notation/SubdivisionStrip';

interface LiveStripProps {
  width: number;
}

/** The current setup, engraved. Engraving is deferred, so the tapped control responds first. */
export function LiveStrip({ width }: LiveStripProps): ReactElement {
  const metronome = useDeferredValue(useAppSelector(selectMetronome));
  const bpm = useAppSelector(selectDisplayBpm);
  return <SubdivisionStrip state={{ ...metronome, bpm }} width={width} />;
}
