import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../api/errorMessages';
import { getTintStyle, radii, sizes, spacing, toneColors, type Tone } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  message,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  useAnnouncement(message);
  return (
    <Row style={[styles.banner, getTintStyle(toneColors[tone])]}>
      <Icon name={icon} color={toneColors[tone]} />
      <Text role={tone === 'error' ? 'alert' : 'status'} variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}

/** Shows a failed request in the user's words, and nothing when `error` is empty. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactElement | null {
  if (!error) return null;
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
