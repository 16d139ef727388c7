import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '../stores/connection';
import { colors } from '../theme';

/** Spins only for a pull by the user, not for background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  if (!onRefresh) return undefined;
  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  // An offline refetch stays paused until the connection returns.
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
