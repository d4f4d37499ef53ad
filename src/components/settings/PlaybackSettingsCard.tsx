import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNT_IN_BARS_RANGE } from '../../constants/limits';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  selectCountInBars,
  selectKeepAwake,
  setCountInBars,
  setKeepAwake,
} from '../../state/slices/settingsSlice';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { ToggleRow } from '../common/ToggleRow';

export function PlaybackSettingsCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const countInBars = useAppSelector(selectCountInBars);
  const keepAwake = useAppSelector(selectKeepAwake);
  const countInOptions = Array.from({ length: COUNT_IN_BARS_RANGE.max + 1 }, (_, count) => ({
    value: count,
    label: count === 0 ? t('settings.countInOff') : t('settings.countInBars', { count }),
  }));

  return (
    <Card>
      <ListRow
        tile="hourglass"
        title={t('settings.countIn')}
        description={
          countInBars === 0
            ? t('settings.countInOffDescription')
            : t('settings.countInDescription', { count: countInBars })
        }
      />
      <SegmentedControl
        label={t('settings.countIn')}
        options={countInOptions}
        value={countInBars}
        onChange={(barCount) => dispatch(setCountInBars(barCount))}
      />
      <Divider />
      <ToggleRow
        tile="sunny"
        title={t('settings.keepAwake')}
        description={t('settings.keepAwakeDescription')}
        isOn={keepAwake}
        onChange={(isOn) => dispatch(setKeepAwake(isOn))}
      />
    </Card>
  );
}
