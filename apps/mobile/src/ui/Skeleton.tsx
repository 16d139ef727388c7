import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, radii } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Stack';

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 16,
  radius = radii.control,
}: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.raised },
        !isMotionReduced && PULSE,
      ]}
    />
  );
}

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={48} height={48} />
            <Column fill gap="sm">
              <Skeleton width="60%" />
              <Skeleton width="40%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
