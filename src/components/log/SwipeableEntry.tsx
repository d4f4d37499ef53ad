import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useLogActions } from '../../hooks/useLogActions';
import type { LogEntry } from '../../types/userData';
import { SwipeToDelete } from '../presets/SwipeToDelete';

interface SwipeableEntryProps {
  entry: LogEntry;
  children: ReactNode;
}

/** Deletes `entry` on a swipe. The entry's sheet has the equivalent button. */
export function SwipeableEntry({ entry, children }: SwipeableEntryProps): ReactElement {
  const { colors } = useTheme();
  const { deleteEntry } = useLogActions();

  return (
    <SwipeToDelete onDelete={() => deleteEntry(entry)}>
      <View style={{ backgroundColor: colors.surface }}>{children}</View>
    </SwipeToDelete>
  );
}
