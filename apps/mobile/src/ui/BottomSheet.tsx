import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Panel } from './Panel';
import { Row } from './Stack';
import { Text } from './Text';

interface BottomSheetProps {
  visible: boolean;
  title: string;
  /** Called by the close button, the backdrop, Android Back and VoiceOver's escape gesture. */
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

export function BottomSheet({
  visible,
  title,
  onClose,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        onAccessibilityEscape={onClose}
        style={styles.backdrop}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={{ flex: 1, minHeight: top + spacing.lg }}
        />
        <Panel footer={footer}>
          <Row justify="space-between">
            <Text role="heading" variant="header">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {children}
        </Panel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1, backgroundColor: colors.scrim } });
