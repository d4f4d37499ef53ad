import type { ReactElement } from 'react';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { chunkItems } from '../../utils/chunkItems';
import { CellGrid } from '../setup/CellGrid';
import { AccentCell } from './AccentCell';

interface AccentGridProps {
  subdivisionCount: number;
}

/** The accent pattern. Rows break between beats, or between the outer parts of a nested tuplet. */
export function AccentGrid({ subdivisionCount }: AccentGridProps): ReactElement {
  const pattern = useMetronomeSelector((state) => state.accentPattern);
  const groupSize = useMetronomeSelector((state) => state.tupletNest?.inner ?? subdivisionCount);
  const cells = pattern.map((isAccented, cellIndex) => (
    <AccentCell
      key={cellIndex}
      cellIndex={cellIndex}
      subdivisionCount={subdivisionCount}
      isAccented={isAccented}
    />
  ));

  return (
    <CellGrid minCellWidth={groupSize * MIN_TARGET_SIZE} gap={4}>
      {chunkItems(cells, groupSize).map((groupCells, groupIndex) => (
        <CellGrid key={groupIndex} minCellWidth={MIN_TARGET_SIZE}>
          {groupCells}
        </CellGrid>
      ))}
    </CellGrid>
  );
}
