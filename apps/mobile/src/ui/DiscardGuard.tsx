import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

/** While enabled, asks before the screen closes by a button, a swipe or Android Back. */
export function DiscardGuard({ enabled }: { enabled: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(enabled, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      visible={blockedAction !== undefined}
      destructive
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(undefined);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
