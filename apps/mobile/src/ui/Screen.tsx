import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { Glow } from './Glow';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list. It then has no padding and shrinks for the keyboard. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

// Leaves room for a field's error message between the caret and the keyboard.
const CARET_CLEARANCE = 56;

export function Screen({
  header,
  footer,
  scroll = true,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const footerBar = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottom)}
      style={[styles.footer, { paddingBottom: bottom + spacing.md }]}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.glow}>
        <Glow />
      </View>
      {header}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + CARET_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: spacing.lg + (footer ? 0 : bottom) },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottom }}>{footerBar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footer ? -bottom : 0}
          style={styles.fill}
        >
          <View style={styles.fill}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 300, pointerEvents: 'none' },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
