import type { ReactElement } from 'react';
import { HeroCard } from './Card';
import { IconTile, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface IntroCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** A hero card that says what its screen is for. */
export function IntroCard({ icon, title, message }: IntroCardProps): ReactElement {
  return (
    <HeroCard>
      <Row gap="lg">
        <IconTile name={icon} size={56} />
        <Column fill gap="xs">
          <Text variant="cardTitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
