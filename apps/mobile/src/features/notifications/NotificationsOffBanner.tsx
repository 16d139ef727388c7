import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { getAdapters, type PermissionState } from '../../adapters';
import { Banner } from '../../ui';
import { requestAlertPermission, requestAlertPermissionOnce } from './alertDelivery';

interface NotificationsOffBannerProps {
  /** Says what the user misses. */
  message?: string;
  /** Shows the system's prompt if it has never been answered. */
  asksOnMount?: boolean;
}

/** Renders nothing while notifications are allowed. */
export function NotificationsOffBanner({
  message = 'Notifications are off. We can’t tell you when your driver is near.',
  asksOnMount = false,
}: NotificationsOffBannerProps): ReactElement | null {
  const [permission, setPermission] = useState<PermissionState>();

  useEffect(() => {
    const { notifications } = getAdapters();
    void (asksOnMount ? requestAlertPermissionOnce() : notifications.getPermission()).then(
      setPermission,
    );
    const subscription = AppState.addEventListener(
      'change',
      () => void notifications.getPermission().then(setPermission),
    );
    return () => subscription.remove();
  }, [asksOnMount]);

  if (permission === undefined || permission === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      message={message}
      action={
        permission === 'blocked'
          ? { label: 'Settings', onPress: getAdapters().system.openSettings }
          : { label: 'Turn on', onPress: () => void requestAlertPermission().then(setPermission) }
      }
    />
  );
}
