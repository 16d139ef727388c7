import type { ReactElement } from 'react';
import { colors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface FootnoteProps {
  icon: IconName;
  iconColor?: string;
  children: string;
}

/** A centred line of reassurance under a screen's content. */
export function Footnote({
  icon,
  iconColor = colors.textSecondary,
  children,
}: FootnoteProps): ReactElement {
  return (
    <Row gap="sm" justify="center">
      <Icon name={icon} size={15} color={iconColor} />
      <Text variant="caption" color="textSecondary">
        {children}
      </Text>
    </Row>
  );
}
