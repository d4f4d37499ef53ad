import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { AppText } from '../common/AppText';

interface DiagramNumberProps {
  color: ColorName;
  children: number | string;
}

/** A bar or beat number inside a shape of fixed size, so it ignores the system text size. */
export function DiagramNumber(textProps: DiagramNumberProps): ReactElement {
  return <AppText variant="numeralSmall" maxScale={1} style={styles.number} {...textProps} />;
}

const styles = StyleSheet.create({
  number: { fontSize: 14 },
});
