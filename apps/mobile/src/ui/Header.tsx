import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { StepProgress, type StepProgressProps } from './StepProgress';
import { Text } from './Text';

const NAVIGATION_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  menu: { icon: 'menu', label: 'Open menu' },
} as const;

interface HeaderProps {
  title?: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Applies to the title and to the subtitle separately. */
  maxLineCount?: number;
  navigationButton?: keyof typeof NAVIGATION_BUTTONS | 'none';
  /** Replaces going back or opening the drawer. */
  onNavigationPress?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  progress?: StepProgressProps;
}

export function Header({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  maxLineCount = 2,
  navigationButton = 'back',
  onNavigationPress,
  leading,
  trailing,
  progress,
}: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const handleNavigationPress = (): void =>
    navigationButton === 'menu'
      ? navigation.dispatch(DrawerActions.openDrawer())
      : navigation.goBack();
  return (
    <Column gap="sm" style={styles.header}>
      <Row style={styles.row}>
        {navigationButton !== 'none' && (
          <IconButton
            {...NAVIGATION_BUTTONS[navigationButton]}
            onPress={onNavigationPress ?? handleNavigationPress}
          />
        )}
        {leading}
        <Column fill gap="none" style={styles.row}>
          {title ? (
            <Text
              role="heading"
              variant="header"
              numberOfLines={maxLineCount}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text
              variant="caption"
              color={subtitleColor}
              numberOfLines={maxLineCount}
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
      {progress && <StepProgress {...progress} />}
    </Column>
  );
}

// The header also floats over maps, which must receive the touches between its controls.
const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, pointerEvents: 'box-none' },
  row: { pointerEvents: 'box-none' },
});
