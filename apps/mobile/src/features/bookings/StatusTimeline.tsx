import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { StepProgress } from '../../ui';

const STEP_STATUSES = ['assigned', 'en_route', 'arrived', 'in_progress', 'completed'];
const STEP_LABELS = ['Accepted', 'On the way', 'Arrived', 'Started', 'Done'];

interface StatusTimelineProps {
  status: Schemas['BookingStatus'];
  hideLabels?: boolean;
}

export function StatusTimeline({ status, hideLabels }: StatusTimelineProps): ReactElement {
  return (
    <StepProgress
      step={STEP_STATUSES.indexOf(status) + 1}
      stepCount={STEP_STATUSES.length}
      labels={hideLabels ? undefined : STEP_LABELS}
    />
  );
}
