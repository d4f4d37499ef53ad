import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransportButton } from '../../hooks/useTransportButton';
import { useAppSelector } from '../../state/hooks';
import { selectIsMetronomePlaying } from '../../state/slices/playbackSlice';
import type { MetronomeSheetName } from '../../types/navigation';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { SheetScrollView } from '../common/SheetScrollView';

interface MetronomeSheetProps {
  name: MetronomeSheetName;
  children: ReactNode;
}

/** A scrolling sheet with Start and Stop in its header, so that a change can be heard at once. */
export function MetronomeSheet({ name, children }: MetronomeSheetProps): ReactElement {
  const { t } = useTranslation();
  const isPlaying = useAppSelector(selectIsMetronomePlaying);
  const transportProps = useTransportButton({ kind: 'metronome' });

  return (
    <Sheet
      title={t(`home.sheets.${name}`)}
      isSourceVisible={isPlaying}
      headerAccessory={<IconButton {...transportProps} />}
    >
      <SheetScrollView>{children}</SheetScrollView>
    </Sheet>
  );
}
