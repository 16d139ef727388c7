import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, textStyles, type ColorName } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

// Large type grows less, so that an amount or a long word still fits a 360 dp line.
const MAX_FONT_SCALES: Partial<Record<keyof typeof textStyles, number>> = {
  display: 1.3,
  figure: 1.3,
  title: 1.5,
  header: 1.7,
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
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
