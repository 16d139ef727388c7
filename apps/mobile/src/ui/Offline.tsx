import type { ReactElement } from 'react';
import { useIsOnline } from '../stores/connection';
import { Badge } from './Badge';
import { Banner } from './Banner';

export function OfflineBadge(): ReactElement | null {
  return useIsOnline() ? null : <Badge label="Offline" tone="warning" icon="cloud-offline" />;
}

/** While offline, gives the reason for a disabled button. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  return useIsOnline() ? null : <Banner tone="warning" icon="cloud-offline" message={message} />;
}
