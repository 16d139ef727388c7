import { useState, type ReactElement, type ReactNode } from 'react';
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
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;
  return (
    <View style={[styles.panel, { paddingBottom: bottom + spacing.sm }, style]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.scroll}
        {...scrollProps}
        onLayout={(event) => {
          scrollProps.onLayout?.(event);
          setViewportHeight(event.nativeEvent.layout.height);
        }}
      >
        <View
          ref={contentRef}
          onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
          style={styles.content}
        >
          <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
        </View>
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, isOverflowing && styles.footerDivider]}>{footer}</View>
      ) : null}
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
    borderColor: colors.track,
  },
  scroll: { flexGrow: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: 20,
    paddingBottom: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  footerDivider: { borderTopColor: colors.divider },
});
