import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, spacing, type ColorName } from '../theme';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Divider, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  ViewProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'aria-label'
> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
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
  titleColor,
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
        <Text variant="bodyStrong" color={disabled ? 'textSecondary' : titleColor}>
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
export function ListGroup({ children, style, ...props }: ViewProps): ReactElement {
  return (
    <Card style={[styles.group, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** One line of a breakdown or a summary. A value that does not fit moves under its label. */
export function DetailRow({ label, value, valueColor }: DetailRowProps): ReactElement {
  return (
    <Row accessible wrap gap="none" align="flex-start" style={styles.detail}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong" color={valueColor} align="right" style={styles.detailValue}>
        {value}
      </Text>
    </Row>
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
  detail: { columnGap: spacing.md },
  detailValue: { flexGrow: 1 },
});
