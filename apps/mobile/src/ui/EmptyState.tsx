import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/errorMessages';
import { colors, spacing } from '../theme';
import type { Action } from './Banner';
import { Button } from './Button';
import { Glow } from './Glow';
import { IconTile, type IconName } from './Icon';
import { Vehicle, vehicleTints, type VehicleKind } from './illustrations/Vehicle';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Drawn in place of `icon`. */
  vehicle?: VehicleKind;
  icon?: IconName;
  iconColor?: string;
  action?: Action;
}

export function EmptyState({
  title,
  message,
  vehicle,
  icon = 'file-tray',
  iconColor = colors.accentText,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="sm" align="center" justify="center" style={styles.state}>
      <View style={styles.graphic}>
        <Glow origin="center" opacity={0.2} color={vehicle ? vehicleTints[vehicle] : iconColor} />
        {vehicle ? (
          <Vehicle kind={vehicle} width={150} />
        ) : (
          <IconTile name={icon} size={72} color={iconColor} />
        )}
      </View>
      <Text role="heading" variant="header" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  return (
    <EmptyState
      icon="alert-circle"
      iconColor={colors.error}
      title="We couldn’t load this"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, padding: spacing.lg },
  // The glow's faint edge overlaps its neighbours, which keeps the action on a 640 dp screen.
  graphic: {
    width: 180,
    height: 180,
    marginTop: -spacing.xxl,
    marginBottom: -spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  message: { maxWidth: 272 },
  action: { marginTop: spacing.md, minWidth: 200 },
});
