import type { ReactElement } from 'react';
import { Banner } from '../../ui';
import { flushStageQueue, useStageQueue } from './stageQueue';
import { stageLabels } from './stages';

/** Covers every job unless `bookingId` names one. */
export function UnsentChangesBanner({ bookingId }: { bookingId?: string }): ReactElement | null {
  const { changes, isStalled } = useStageQueue();
  const labels = changes
    .filter((change) => !bookingId || change.bookingId === bookingId)
    .map((change) => stageLabels[change.status]);
  if (!isStalled || labels.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload"
      message={`Not sent yet: ${labels.join(', ')}. We’ll keep trying.`}
      action={{ label: 'Retry', onPress: () => void flushStageQueue() }}
    />
  );
}
