import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { StepProgress } from '../../ui';
import { JOB_STATUSES } from './status';

const STEP_LABELS = ['Accepted', 'On the way', 'Arrived', 'Started', 'Done'];

interface StatusTimelineProps {
  status: Schemas['BookingStatus'];
  hideLabels?: boolean;
}

export function StatusTimeline({ status, hideLabels }: StatusTimelineProps): ReactElement {
  return (
    <StepProgress
      step={JOB_STATUSES.indexOf(status) + 1}
      stepCount={JOB_STATUSES.length}
      labels={hideLabels ? undefined : STEP_LABELS}
    />
  );
}
