import { useState, type ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import { BottomSheet, Button, Row, Text } from '../../ui';
import { describeBooking } from '../services';
import { JobFacts } from './JobFacts';
import { summarizeLoad } from './jobText';

/** One line on what to collect, with everything else in a sheet, so that the map stays large. */
export function JobDetailsRow({ job }: { job: Schemas['Booking'] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row justify="space-between" style={{ marginVertical: -spacing.sm }}>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {summarizeLoad(job)}
        </Text>
        <Button variant="link" label="Details" onPress={() => setIsOpen(true)} />
      </Row>
      <BottomSheet visible={isOpen} title={describeBooking(job)} onClose={() => setIsOpen(false)}>
        <JobFacts job={job} />
      </BottomSheet>
    </>
  );
}
