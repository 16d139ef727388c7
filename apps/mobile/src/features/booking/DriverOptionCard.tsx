import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatDistance } from '../../lib/distance';
import { formatAmount } from '../../lib/money';
import { colors } from '../../theme';
import { Avatar, Card, Column, Icon, Row, Text } from '../../ui';
import { DriverRating } from '../services';

interface DriverOptionCardProps {
  driver: Schemas['DriverOption'];
  avatarColor: string | undefined;
  selected: boolean;
  onPress: () => void;
}

export function DriverOptionCard({
  driver,
  avatarColor,
  selected,
  onPress,
}: DriverOptionCardProps): ReactElement {
  return (
    <Card role="radio" aria-checked={selected} selected={selected} onPress={onPress}>
      <Row>
        <Avatar name={driver.name} color={avatarColor} />
        <Column fill gap="none">
          <Row justify="space-between" align="flex-start" gap="sm">
            <Row fill gap="xs">
              <Text variant="bodyStrong" numberOfLines={2}>
                {driver.name}
              </Text>
              <Icon name="shield-checkmark" size={15} color={colors.success} />
            </Row>
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
              {formatAmount(driver.priceGhs)}
            </Text>
          </Row>
          <Row justify="space-between">
            <DriverRating driver={driver} />
            <Text variant="caption" color="textSecondary">
              {formatDistance(driver.distanceMeters)}
            </Text>
          </Row>
          <Text variant="caption" color="textSecondary">
            {[driver.vehicle, driver.numberPlate].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
