import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatAmount } from '../../lib/money';
import { Column, Row, Text, Vehicle } from '../../ui';
import { describeBooking, getVehicleKind } from '../services';
import { summarizeJob } from './jobText';
import { isCashJob } from './stages';

/** What a driver needs to decide on an offer. */
export function JobSummary({ job }: { job: Schemas['Booking'] }): ReactElement {
  const isCash = isCashJob(job);
  return (
    <Row>
      <Vehicle kind={getVehicleKind(job)} width={60} />
      <Column fill gap="none">
        <Text variant="bodyStrong">{describeBooking(job)}</Text>
        <Text variant="caption" color="textSecondary">
          {summarizeJob(job)}
        </Text>
      </Column>
      <Column gap="none" align="flex-end">
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {formatAmount(job.totalGhs)}
        </Text>
        <Text variant="caption" color={isCash ? 'warning' : 'success'} maxFontSizeMultiplier={1.3}>
          {isCash ? 'Cash' : 'Prepaid'}
        </Text>
      </Column>
    </Row>
  );
}
