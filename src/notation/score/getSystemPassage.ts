import { TICKS_PER_QUARTER } from '../../constants/phrase';
import type { Exercise } from '../../types/exercise';
import type { Passage } from '../engraving/Passage';
import { getTickPoint, type ScoreGeometry } from '../scoreGeometry';

/** Returns the written notes of the system at `startTick`. */
export function getSystemPassage(
  exercise: Exercise,
  geometry: ScoreGeometry,
  startTick: number,
): Passage {
  const { ticksPerSystem, startX, endX } = geometry;
  const isInSystem = (tick: number): boolean =>
    tick >= startTick && tick < startTick + ticksPerSystem;
  const notes = exercise.notes.filter(({ tick }) => isInSystem(tick));
  const countNotesBefore = (endTick: number): number =>
    notes.filter(({ tick }) => tick < endTick).length;
  const eventsByTick = new Map(exercise.events.map((event) => [event.tick, event]));

  return {
    notes: notes.map(({ tick, value, isRest, isDotted, slashCount }) => {
      const event = eventsByTick.get(tick);
      return {
        position: (getTickPoint(geometry, tick).x - startX) / (endX - startX),
        value,
        beamIndex: Math.floor(tick / TICKS_PER_QUARTER),
        isRest,
        isDotted,
        slashCount,
        isAccented: event?.accent,
        isBuzz: event?.type === 'buzz',
        graceCount: event?.graceCount,
      };
    }),
    tupletRows: [
      exercise.tuplets
        .filter((tuplet) => isInSystem(tuplet.startTick))
        .map((tuplet) => ({
          firstIndex: countNotesBefore(tuplet.startTick),
          lastIndex: countNotesBefore(tuplet.endTick) - 1,
          label: String(tuplet.numeral),
        })),
    ],
  };
}
