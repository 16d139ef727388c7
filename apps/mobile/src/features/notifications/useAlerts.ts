import { useEffect } from 'react';
import { getAdapters } from '../../adapters';
import { useConfigQuery } from '../../api/queries';
import { registerDeviceToken, startAlertDelivery } from './alertDelivery';
import { openNotification } from './openNotification';

/** Call it in the component that renders the signed-in navigator, so that a tap can navigate at once. */
export function useAlerts(): void {
  const isPushEnabled = useConfigQuery().data?.pushEnabled;
  useEffect(() => startAlertDelivery(), []);
  useEffect(() => getAdapters().notifications.subscribeToTaps(openNotification), []);
  useEffect(() => {
    if (isPushEnabled) void registerDeviceToken();
  }, [isPushEnabled]);
}
