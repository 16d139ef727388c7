import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { colors } from '../../theme';
import { Icon, Row, Text } from '../../ui';

interface DriverRatingProps {
  driver: Pick<Schemas['BookingDriver'], 'ratingAvg' | 'ratingCount'>;
}

export function DriverRating({ driver }: DriverRatingProps): ReactElement {
  const { ratingAvg, ratingCount } = driver;
  return (
    <Row gap="xs">
      <Icon name="star" size={13} color={colors.warning} />
      <Text variant="caption" color="textSecondary">
        {ratingCount === 0 ? 'New driver' : `${ratingAvg.toFixed(1)} (${ratingCount})`}
      </Text>
    </Row>
  );
}
