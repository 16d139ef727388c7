import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { colors, spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      style={[
        { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactElement {
  return <Column align={align} style={[styles.row, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.divider },
});
