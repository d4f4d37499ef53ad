import { DEFAULT_METRONOME_STATE } from '../../constants/defaultMetronomeState';
import { DEFAULT_TUPLET_NEST } from '../../rhythm/subdivision';
import type { MetronomeState } from '../../types/metronome';
import { getItemAt } from '../../utils/getItemAt';
import type { Layout } from '../drawing/Shape';
import { expandBounds, getUnionBounds } from '../drawing/bounds';
import { engravePassage } from '../engraving/engravePassage';
import { getGridPassages } from './getGridPassages';
import { getMinPassageWidth, getStemLength } from './passageSize';

export type BeatSubdivision = Pick<MetronomeState, 'subdivision' | 'tupletNest' | 'den'>;

/** In points per unit. A nested tuplet is abbreviated where it would be smaller. */
const MIN_READABLE_SCALE = 0.36;
/** A note with one tuplet numeral. Shorter glyphs keep its scale and baseline, to line up in a row. */
const REFERENCE_HEIGHT = 59;
const PREFERRED_NOTE_PITCH = 22;

/** Fits one beat in the given area, centred horizontally and resting on its bottom edge. */
export function layoutSubdivisionGlyph(
  beat: BeatSubdivision,
  widthPoints: number,
  heightPoints: number,
): Layout {
  const tupletNest = beat.tupletNest ?? DEFAULT_TUPLET_NEST;
  const passages = getGridPassages({ ...DEFAULT_METRONOME_STATE, ...beat, tupletNest }).filter(
    ({ isWholeBar }) => !isWholeBar,
  );
  const passage =
    passages.find(
      (candidate) => getMinPassageWidth(candidate) * MIN_READABLE_SCALE <= widthPoints,
    ) ?? getItemAt(passages, -1);

  const referenceScale = heightPoints / REFERENCE_HEIGHT;
  const preferredWidth = Math.min(
    passage.notes.length * PREFERRED_NOTE_PITCH,
    widthPoints / referenceScale,
  );
  const shapes = engravePassage(passage, {
    startX: 0,
    endX: Math.max(preferredWidth, getMinPassageWidth(passage)),
    staffY: 0,
    stemLength: getStemLength(passage),
  });

  const { left, top, right, bottom } = expandBounds(getUnionBounds(shapes), 1);
  const scale = Math.min(
    referenceScale,
    widthPoints / (right - left),
    heightPoints / (bottom - top),
  );
  const marginX = (widthPoints / scale - (right - left)) / 2;
  return {
    shapes,
    viewport: {
      left: left - marginX,
      top: bottom - heightPoints / scale,
      right: right + marginX,
      bottom,
    },
    scale,
  };
}
