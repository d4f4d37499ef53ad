import type { ReactElement } from 'react';
import { AppPressable } from '../common/AppPressable';
import { Icon } from '../common/Icon';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface LinkRowProps extends Omit<ListRowProps, 'trailing'> {
  onPress: () => void;
}

/** A row that leads to a screen or a dialog. */
export function LinkRow({ onPress, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <AppPressable
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={onPress}
    >
      <ListRow
        {...rowProps}
        trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
      />
    </AppPressable>
  );
}
