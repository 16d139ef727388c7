import type { ReactElement } from 'react';
import { radii } from '../../theme';
import { Skeleton, SkeletonList } from '../../ui';

export function HeroSkeleton({ height }: { height: number }): ReactElement {
  return (
    <>
      <Skeleton height={height} radius={radii.card} />
      <SkeletonList rowCount={3} />
    </>
  );
}
