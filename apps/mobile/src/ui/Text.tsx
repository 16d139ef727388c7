import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, textStyles, type ColorName } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, styles.text, style]}
      {...props}
    />
  );
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.sectionLabel}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  sectionLabel: { textTransform: 'uppercase', letterSpacing: 0.6, paddingTop: 4, flexShrink: 0 },
});
