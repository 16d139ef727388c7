import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { IconButton } from '../IconButton';

interface FullScreenModalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function FullScreenModal({ label, onClose, children }: FullScreenModalProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View
        style={{ flex: 1, paddingTop: top, paddingBottom: bottom, backgroundColor: colors.canvas }}
      >
        <IconButton
          icon="close"
          label="Close"
          onPress={onClose}
          style={{ marginHorizontal: spacing.lg, marginVertical: spacing.sm }}
        />
        {children}
      </View>
    </Modal>
  );
}
