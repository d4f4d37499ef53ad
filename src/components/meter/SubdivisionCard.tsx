import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { useTextStyle } from '../../hooks/useTextStyle';
import { getSubdivisionName } from '../../rhythm/describeSetup';
import { getGrid } from '../../rhythm/grid';
import { getSubdivisionCount } from '../../rhythm/subdivision';
import { useAppDispatch } from '../../state/hooks';
import { setSubdivision } from '../../state/slices/metronomeSlice';
import { SUBDIVISIONS } from '../../types/metronome';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SubdivisionGlyph } from '../notation/SubdivisionGlyph';
import { CellGrid } from '../setup/CellGrid';
import { OptionTile } from '../setup/OptionTile';
import { TupletNestFields } from './TupletNestFields';

/** Fits the longest word of a caption, "quintuplet". */
const MIN_TILE_WIDTH_EM = 5.7;
const GLYPH_WIDTH_EM = 5;
const GLYPH_HEIGHT_EM = 3;

export function SubdivisionCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { fontSize } = useTextStyle('captionBold');
  const beat = useMetronomeSelector(({ subdivision, tupletNest }) => ({ subdivision, tupletNest }));
  // A new denominator engraves all eight glyphs, which must not delay the tapped control.
  const den = useDeferredValue(useMetronomeSelector((state) => state.den));
  const noteCount = useMetronomeSelector((state) => getGrid(state).subdivisionCount);
  const description =
    noteCount === getSubdivisionCount(beat)
      ? t('meter.subdivision.description', { count: noteCount })
      : t('meter.subdivision.descriptionWithFeel', { noteCount });

  return (
    <Card>
      <ListRow
        tile="musical-notes"
        title={t('meter.subdivision.title')}
        description={description}
      />
      <CellGrid
        role="radiogroup"
        aria-label={t('meter.subdivision.title')}
        minCellWidth={MIN_TILE_WIDTH_EM * fontSize}
        gap={6}
      >
        {SUBDIVISIONS.map((subdivision) => {
          const name = getSubdivisionName(subdivision, den, t);
          return (
            <OptionTile
              key={subdivision}
              label={name}
              caption={name}
              isSelected={subdivision === beat.subdivision}
              onPress={() => dispatch(setSubdivision(subdivision))}
              renderGlyph={(color) => (
                <SubdivisionGlyph
                  subdivision={subdivision}
                  tupletNest={subdivision === 'nested' ? beat.tupletNest : null}
                  den={den}
                  width={GLYPH_WIDTH_EM * fontSize}
                  height={GLYPH_HEIGHT_EM * fontSize}
                  color={color}
                />
              )}
            />
          );
        })}
      </CellGrid>
      {beat.tupletNest && <TupletNestFields tupletNest={beat.tupletNest} />}
    </Card>
  );
}
