import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BAR_COUNT_RANGE } from '../../constants/limits';
import type { StepperProps } from '../common/Stepper';
import { StepperRow } from '../common/StepperRow';

export function BarCountRow(
  props: Pick<StepperProps, 'name' | 'value' | 'onChange'>,
): ReactElement {
  const { t } = useTranslation();
  const unit = t('training.barUnit', { count: props.value });
  return <StepperRow {...props} range={BAR_COUNT_RANGE} unit={unit} />;
}
