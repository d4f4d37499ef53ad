import type { MetronomeState } from '../../types/metronome';
import { getItemAt } from '../../utils/getItemAt';
import type { Layout, PathShape } from '../drawing/Shape';
import { getUnionBounds } from '../drawing/bounds';
import { drawLine } from '../drawing/primitives';
import { engravePassage } from '../engraving/engravePassage';
import { THIN_LINE_WIDTH } from '../engraving/metrics';
import { getGridPassages, type GridPassage } from './getGridPassages';
import { getMinPassageWidth, getStemLength, PASSAGE_LEFT_MARGIN } from './passageSize';

// Points per unit. A notehead is 7.4 points wide at the largest scale and 6 at the smallest.
const MAX_SCALE = 0.62;
const MIN_READABLE_SCALE = 0.5;

/** Keeps the few notes of a single beat together. */
const MAX_BEAT_NOTE_PITCH = 34;
const VERTICAL_MARGIN = 1;
/** How far a divider stands from one note to the next: past halfway, to clear a flag. */
const DIVIDER_FRACTION = 0.6;
const DIVIDER_TOP = -24;
const DIVIDER_BOTTOM = 6;

function getFittingScale(passage: GridPassage, widthPoints: number): number {
  return Math.min(MAX_SCALE, widthPoints / (PASSAGE_LEFT_MARGIN + getMinPassageWidth(passage)));
}

/** Returns the fullest passage that is readable. One beat has less room, beside its caption. */
export function selectStripPassage(
  state: MetronomeState,
  barWidthPoints: number,
  beatWidthPoints: number,
): GridPassage {
  const passages = getGridPassages(state);
  const isReadable = (passage: GridPassage): boolean =>
    getFittingScale(passage, passage.isWholeBar ? barWidthPoints : beatWidthPoints) >=
    MIN_READABLE_SCALE;
  return passages.find(isReadable) ?? getItemAt(passages, -1);
}

function engraveStrip(passage: GridPassage, width: number): PathShape[] {
  const { notes, isWholeBar, groupStartIndices } = passage;
  const availableWidth = width - PASSAGE_LEFT_MARGIN;
  const maxWidth = isWholeBar ? availableWidth : notes.length * MAX_BEAT_NOTE_PITCH;
  const passageWidth = Math.min(availableWidth, Math.max(maxWidth, getMinPassageWidth(passage)));
  const startX = PASSAGE_LEFT_MARGIN + (availableWidth - passageWidth) / 2;

  const dividers = groupStartIndices.flatMap((index) => {
    const previousPosition = getItemAt(notes, index - 1).position;
    const gap = getItemAt(notes, index).position - previousPosition;
    const x = startX + (previousPosition + DIVIDER_FRACTION * gap) * passageWidth;
    return drawLine('groupDivider', [x, DIVIDER_TOP], [x, DIVIDER_BOTTOM], THIN_LINE_WIDTH);
  });
  return [
    ...drawLine('staffLine', [1, 0], [width - 1, 0], THIN_LINE_WIDTH),
    ...dividers,
    ...engravePassage(passage, {
      startX,
      endX: startX + passageWidth,
      staffY: 0,
      stemLength: getStemLength(passage),
    }),
  ];
}

/** Fits `passage` on a staff line across the given area, centred vertically. */
export function layoutStrip(
  passage: GridPassage,
  widthPoints: number,
  heightPoints: number,
): Layout {
  const getHeight = (shapes: PathShape[]): number => {
    const { top, bottom } = getUnionBounds(shapes);
    return bottom - top + 2 * VERTICAL_MARGIN;
  };

  let scale = getFittingScale(passage, widthPoints);
  let shapes = engraveStrip(passage, widthPoints / scale);
  // The height is known only after engraving, since accents can push the tuplet rows up.
  if (getHeight(shapes) * scale > heightPoints) {
    scale = heightPoints / getHeight(shapes);
    shapes = engraveStrip(passage, widthPoints / scale);
  }

  const height = heightPoints / scale;
  const top = getUnionBounds(shapes).top - VERTICAL_MARGIN - (height - getHeight(shapes)) / 2;
  return {
    shapes,
    viewport: { left: 0, top, right: widthPoints / scale, bottom: top + height },
    scale,
  };
}
