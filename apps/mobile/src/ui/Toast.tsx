import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, radii, spacing, type Tone } from '../theme';
import { Banner } from './Banner';

const TOAST_DURATION_MS = 4000;

const useToastStore = create<{ toast: { message: string; tone: Tone } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, tone: Tone = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    toast && (
      <View style={[styles.toast, { top: top + spacing.sm }]}>
        <Banner {...toast} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});
