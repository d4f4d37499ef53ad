import { useLayout } from '../../hooks/useLayout';
import { CARD_PADDING } from '../common/Card';
import { SHEET_PADDING } from '../common/SheetScrollView';

/** Returns the width inside a sheet's card, without waiting for a layout pass. */
export function useCardContentWidth(): number {
  return useLayout().sheetWidth - 2 * (SHEET_PADDING + CARD_PADDING);
}
