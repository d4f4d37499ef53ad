import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { ToggleRow } from '../common/ToggleRow';

interface FeatureCardProps {
  title: string;
  description: string;
  tile: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Illustrates `description`. It stays visible, dimmed, while the feature is off. */
  diagram?: ReactNode;
  /** The controls, shown while the feature is on. */
  children: ReactNode;
}

export function FeatureCard({ diagram, children, ...rowProps }: FeatureCardProps): ReactElement {
  // The switch responds before the controls mount.
  const areControlsMounted = useDeferredValue(rowProps.isOn) && rowProps.isOn;

  return (
    <Card>
      <ToggleRow {...rowProps} />
      {diagram !== undefined && (
        <View aria-hidden style={!rowProps.isOn && styles.dimmed}>
          {diagram}
        </View>
      )}
      {areControlsMounted && <View style={styles.controls}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.5 },
  controls: { gap: SPACING.sm },
});
