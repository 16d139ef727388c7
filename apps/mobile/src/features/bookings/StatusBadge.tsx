import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { Badge } from '../../ui';
import { statusLabels, statusTones } from './status';

export function StatusBadge({ status }: { status: Schemas['BookingStatus'] }): ReactElement {
  return <Badge label={statusLabels[status]} tone={statusTones[status]} />;
}
