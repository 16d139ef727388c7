import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../theme';
import { FocusedFieldContext, useFieldReveal } from './useFieldReveal';

interface PanelProps {
  children?: ReactNode;
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The rounded surface of sheets and map screens. Its content scrolls and its footer stays. */
export function Panel({ children, footer, style }: PanelProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { scrollProps, contentRef, setFocusedField } = useFieldReveal();
  return (
    <View style={[styles.panel, { paddingBottom: bottom + spacing.sm }, style]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.scroll}
        {...scrollProps}
      >
        <View ref={contentRef} style={styles.content}>
          <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
        </View>
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.cardBorder,
  },
  scroll: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 20,
    paddingBottom: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
