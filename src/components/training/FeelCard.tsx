import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SWING_PCT_RANGE } from '../../constants/limits';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { isFeelApplicable } from '../../rhythm/grid';
import { useAppDispatch } from '../../state/hooks';
import { setFeel, setSwingPct } from '../../state/slices/metronomeSlice';
import { FEELS } from '../../types/metronome';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { StepperRow } from '../common/StepperRow';
import { Notice } from '../setup/Notice';
import { useCardContentWidth } from '../setup/useCardContentWidth';
import { FeelDiagram } from './FeelDiagram';

/** Below this width, the four Japanese names fit on one line only in the smaller type. */
const MIN_REGULAR_LABEL_WIDTH = 296;

export function FeelCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const width = useCardContentWidth();
  const feel = useMetronomeSelector((state) => state.feel);
  const swingPct = useMetronomeSelector((state) => state.swingPct);
  const isApplicable = useMetronomeSelector((state) => isFeelApplicable(state.subdivision));

  return (
    <Card>
      <ListRow
        tile="pulse"
        title={t('training.feel.title')}
        description={t(`training.feel.descriptions.${feel}`)}
      />
      <SegmentedControl
        label={t('training.feel.title')}
        options={FEELS.map((value) => ({ value, label: t(`training.feel.names.${value}`) }))}
        value={feel}
        onChange={(nextFeel) => dispatch(setFeel(nextFeel))}
        textVariant={width < MIN_REGULAR_LABEL_WIDTH ? 'captionBold' : 'label'}
      />
      {feel !== 'straight' &&
        (isApplicable ? <FeelDiagram /> : <Notice message={t('training.feel.noEffect')} />)}
      {(feel === 'swing' || feel === 'bounce') && (
        <StepperRow
          name={t('training.feel.amount')}
          value={swingPct}
          range={SWING_PCT_RANGE}
          unit="%"
          onChange={(nextPct) => dispatch(setSwingPct(nextPct))}
        />
      )}
    </Card>
  );
}
