import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, spacing } from '../theme';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Divider } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  ViewProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'aria-label'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  trailing,
  onPress,
  disabled,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile name={icon} color={disabled ? colors.outline : iconColor} /> : leading}
      <Column fill gap="none">
        <Text variant="bodyStrong" color={disabled ? 'textSecondary' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" color={colors.textSecondary} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children, ...props }: Omit<ViewProps, 'style'>): ReactElement {
  return (
    <Card style={styles.group} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  group: { paddingVertical: 2, gap: 0 },
});
