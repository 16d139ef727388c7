import type { ReactElement } from 'react';
import { useUnreadNotificationCount } from '../../api/queries';
import { openDrawerScreen } from '../../navigation/routes';
import { IconButton } from '../../ui';

export function NotificationBell(): ReactElement {
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      unreadCount={useUnreadNotificationCount()}
      onPress={() => openDrawerScreen('Notifications')}
    />
  );
}
