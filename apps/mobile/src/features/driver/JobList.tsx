import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { sizes } from '../../theme';
import { Card, EmptyState, SectionLabel, Touchable, useAnnouncement } from '../../ui';
import { BookingRow } from '../bookings';
import { describeBooking } from '../services';
import { summarizeJob } from './jobText';
import { OfferActions } from './OfferActions';
import { OfferCountdown } from './OfferCountdown';
import { OfferSummary } from './OfferSummary';

type Booking = Schemas['Booking'];

function OfferCard({ offer, onOpen }: { offer: Booking; onOpen: () => void }): ReactElement {
  useAnnouncement(`New offer: ${describeBooking(offer)}`);
  return (
    <Card selected>
      <OfferCountdown offer={offer} />
      <Touchable
        accessibilityHint="Shows the job on the map"
        onPress={onOpen}
        style={styles.summary}
      >
        <OfferSummary offer={offer} />
      </Touchable>
      <OfferActions bookingId={offer.id} onAccepted={offer.scheduledFor ? undefined : onOpen} />
    </Card>
  );
}

interface JobListProps {
  jobs: Booking[];
  driver: Schemas['Driver'];
}

export function JobList({ jobs, driver }: JobListProps): ReactElement {
  const navigation = useNavigation();
  const openJob = (job: Booking): void => navigation.navigate('JobDetail', { bookingId: job.id });
  const offers = jobs.filter((job) => job.status === 'pending');
  const acceptedJobs = jobs.filter((job) => job.status !== 'pending');

  if (jobs.length === 0)
    return (
      <EmptyState
        vehicle={driver.services[0] ?? 'rubbish'}
        title={driver.online ? 'Waiting for offers' : 'No jobs right now'}
        message={
          driver.online
            ? 'We’ll alert you when someone books.'
            : 'Go online when you’re ready to work.'
        }
      />
    );
  return (
    <>
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} onOpen={() => openJob(offer)} />
      ))}
      {acceptedJobs.length > 0 && <SectionLabel>Your jobs</SectionLabel>}
      {acceptedJobs.map((job) => (
        <BookingRow
          key={job.id}
          booking={job}
          subtitle={summarizeJob(job)}
          onPress={() => openJob(job)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
