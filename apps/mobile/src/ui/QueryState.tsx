import type { ReactElement, ReactNode } from 'react';
import { colors } from '../theme';
import { EmptyState, ErrorState } from './EmptyState';
import { SkeletonList } from './Skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  /** Shown when the data is an empty array. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Cached data takes precedence over every other state, so it stays on screen when a refetch fails. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList />,
  empty,
  children,
}: QueryStateProps<Data>): ReactElement {
  const { data } = query;
  if (data !== undefined)
    return <>{empty && Array.isArray(data) && data.length === 0 ? empty : children(data)}</>;
  if (query.isPaused)
    return (
      <EmptyState
        icon="cloud-offline"
        iconColor={colors.warning}
        title="You’re offline"
        message="This will load as soon as you’re back online."
      />
    );
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <>{skeleton}</>;
}
