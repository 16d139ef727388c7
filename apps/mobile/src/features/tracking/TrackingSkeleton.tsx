import type { ReactElement } from 'react';
import { radii, sizes } from '../../theme';
import { Column, Skeleton, SkeletonList } from '../../ui';

export function TrackingSkeleton(): ReactElement {
  return (
    <Column>
      <Skeleton height={280} radius={radii.card} />
      <Skeleton width="50%" height={32} />
      <Skeleton width="70%" />
      <SkeletonList rowCount={1} />
      <Skeleton height={sizes.control} />
    </Column>
  );
}
