import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatAmount } from '../../lib/money';
import { Button, Column, Header, HeroCard, Screen, Text, useAnnouncement, Vehicle } from '../../ui';
import { StatusBadge } from '../bookings';
import { getVehicleKind, serviceLabels } from '../services';
import { CustomerCard } from './CustomerCard';
import { isCashJob } from './job';
import { JobFacts } from './JobFacts';
import { endReasonTexts } from './jobText';
import { UnsentChangesBanner } from './UnsentChangesBanner';

function describeOutcome(job: Schemas['Booking']): string {
  if (job.endReason) return endReasonTexts[job.endReason];
  const payment = isCashJob(job) ? 'Paid to you in cash' : 'Prepaid';
  return `${serviceLabels[job.service].completedTitle} · ${payment}`;
}

export function EndedJob({ job }: { job: Schemas['Booking'] }): ReactElement {
  const navigation = useNavigation();
  const outcome = describeOutcome(job);
  useAnnouncement(outcome);
  return (
    <Screen
      header={<Header title="Job summary" />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <UnsentChangesBanner bookingId={job.id} />
      <HeroCard>
        <Column align="center" gap="sm">
          <Vehicle kind={getVehicleKind(job)} width={120} />
          <StatusBadge status={job.status} />
          {job.status === 'completed' && (
            <Text variant="figure" color="accentText">
              {formatAmount(job.totalGhs)}
            </Text>
          )}
          <Text variant="bodyStrong" align="center">
            {outcome}
          </Text>
        </Column>
      </HeroCard>
      <CustomerCard job={job} />
      <JobFacts job={job} />
    </Screen>
  );
}
