import { useState, type ReactElement } from 'react';
import { getAdapters } from '../../adapters';
import { useDriverQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { useNow } from '../../lib/useNow';
import { Button, Column, Text } from '../../ui';
import { AbandonJobDialog } from './AbandonJobDialog';
import { CompleteJobSheet } from './CompleteJobSheet';
import { enqueueStageChange } from './stageQueue';
import { getStartError, stageLabels, type Stage } from './stages';
import { useAvailability } from './useAvailability';
import { useJobsQuery } from './useJobs';
import { useLocationConsent } from './useLocationConsent';
import { useTapLock } from './useTapLock';

const CLOCK_INTERVAL_MS = 10_000;

interface StageActionsProps {
  job: Schemas['Booking'];
  nextStage: Stage;
}

export function StageActions({ job, nextStage }: StageActionsProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'complete' | 'abandon'>();
  const isOffDuty = useDriverQuery().data?.online === false;
  const availability = useAvailability();
  const { isLocked, lockTaps } = useTapLock();
  const startError = getStartError(job, useJobsQuery().data ?? [], useNow(CLOCK_INTERVAL_MS));

  const closeSheet = (): void => setOpenSheet(undefined);
  const advanceJob = (proofPhotoUri?: string): void => {
    lockTaps();
    closeSheet();
    getAdapters().system.playHaptic('success');
    enqueueStageChange({ bookingId: job.id, status: nextStage, proofPhotoUri });
  };
  // Positions are shared only while the driver is online, and the customer needs them from here on.
  const { requestConsent, consentDialog } = useLocationConsent(() => {
    if (nextStage !== 'en_route') return;
    if (isOffDuty) availability.mutate(true);
    advanceJob();
  });
  const handleStagePress = (): void => {
    if (nextStage === 'en_route') requestConsent();
    else if (nextStage === 'completed') setOpenSheet('complete');
    else advanceJob();
  };

  const note =
    startError ?? (isOffDuty && nextStage === 'en_route' && 'Setting off puts you online.');
  return (
    <Column gap="xs">
      {note ? (
        <Text variant="caption" color="textSecondary" align="center">
          {note}
        </Text>
      ) : null}
      <Button
        label={stageLabels[nextStage]}
        disabled={startError !== undefined}
        loading={isLocked}
        onPress={handleStagePress}
      />
      <Button
        variant="link"
        label="I can’t complete this job"
        onPress={() => setOpenSheet('abandon')}
      />
      {consentDialog}
      <CompleteJobSheet
        job={job}
        visible={openSheet === 'complete'}
        onClose={closeSheet}
        onComplete={advanceJob}
      />
      <AbandonJobDialog
        bookingId={job.id}
        visible={openSheet === 'abandon'}
        onCancel={closeSheet}
      />
    </Column>
  );
}
