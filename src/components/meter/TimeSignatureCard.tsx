import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { useAppDispatch } from '../../state/hooks';
import { setMeter } from '../../state/slices/metronomeSlice';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { MeterFields } from './MeterFields';

export function TimeSignatureCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const meter = useMetronomeSelector(({ num, den }) => ({ num, den }));

  return (
    <Card>
      <ListRow
        tile="grid"
        title={t('meter.signature.title')}
        description={t('meter.signature.description', {
          count: meter.num,
          note: t(`meter.signature.beatNotes.${meter.den}`),
        })}
      />
      <MeterFields meter={meter} onChange={(nextMeter) => dispatch(setMeter(nextMeter))} />
    </Card>
  );
}
