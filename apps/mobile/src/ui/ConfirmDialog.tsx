import type { ReactElement, ReactNode } from 'react';
import { ErrorBanner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  destructive,
  loading,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const handleCancel = (): void => {
    if (!loading) onCancel();
  };
  return (
    <BottomSheet
      visible={visible}
      title={title}
      onClose={handleCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="outline" onPress={handleCancel} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}
