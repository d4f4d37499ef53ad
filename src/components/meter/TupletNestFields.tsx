import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_NESTED_SUBDIVISION_COUNT, TUPLET_NEST_RANGE } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { isTupletNestValid } from '../../rhythm/subdivision';
import { useAppDispatch } from '../../state/hooks';
import { setTupletNest } from '../../state/slices/metronomeSlice';
import type { TupletNest } from '../../types/metronome';
import { FieldError } from '../common/FieldError';
import { StepperRow } from '../common/StepperRow';

interface TupletNestFieldsProps {
  tupletNest: TupletNest;
}

export function TupletNestFields({ tupletNest }: TupletNestFieldsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [rejectedNest, setRejectedNest] = useState<TupletNest | null>(null);

  function updateNest(changes: Partial<TupletNest>): void {
    const nextNest = { ...tupletNest, ...changes };
    const isValid = isTupletNestValid(nextNest);
    setRejectedNest(isValid ? null : nextNest);
    if (isValid) dispatch(setTupletNest(nextNest));
  }

  return (
    <View style={styles.fields}>
      <StepperRow
        name={t('meter.subdivision.outer')}
        value={tupletNest.outer}
        range={TUPLET_NEST_RANGE}
        onChange={(outer) => updateNest({ outer })}
      />
      <StepperRow
        name={t('meter.subdivision.inner')}
        value={tupletNest.inner}
        range={TUPLET_NEST_RANGE}
        onChange={(inner) => updateNest({ inner })}
      />
      {rejectedNest && (
        <FieldError
          message={t('meter.subdivision.tooManyNotes', {
            ...rejectedNest,
            noteCount: rejectedNest.outer * rejectedNest.inner,
            max: MAX_NESTED_SUBDIVISION_COUNT,
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
});
