import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getAdapters } from '../../adapters';
import type { Schemas } from '../../api/types';
import {
  Banner,
  Chip,
  Header,
  MapScreen,
  OfflineBadge,
  showToast,
  useAnnouncement,
} from '../../ui';
import { isLive, LiveRouteMap, statusLabels, StatusTimeline } from '../bookings';
import { CustomerCard } from './CustomerCard';
import { getDestination } from './job';
import { JobAddress } from './JobAddress';
import { JobDetailsRow } from './JobDetailsRow';
import { LocationBanner } from './LocationBanner';
import { OfferActions } from './OfferActions';
import { OfferCountdown } from './OfferCountdown';
import { OfferSummary } from './OfferSummary';
import { StageActions } from './StageActions';
import { useStageQueue } from './stageQueue';
import { nextStages } from './stages';
import { UnsentChangesBanner } from './UnsentChangesBanner';

function openDirections(job: Schemas['Booking']): void {
  getAdapters()
    .system.openDirections(getDestination(job))
    .catch(() => showToast('We couldn’t find a maps app on this phone.', 'error'));
}

/** An offer, or a job up to its completion. */
export function OpenJob({ job }: { job: Schemas['Booking'] }): ReactElement {
  const navigation = useNavigation();
  const refusal = useStageQueue((state) => state.refusal);
  const nextStage = nextStages[job.status];
  useAnnouncement(statusLabels[job.status]);

  return (
    <MapScreen
      map={<LiveRouteMap booking={job} />}
      header={
        <Header
          trailing={<Chip icon="navigate" label="Navigate" onPress={() => openDirections(job)} />}
        />
      }
      mapAction={<OfflineBadge />}
      footer={
        nextStage ? (
          <StageActions job={job} nextStage={nextStage} />
        ) : (
          <OfferActions
            bookingId={job.id}
            onDeclined={() => navigation.isFocused() && navigation.goBack()}
          />
        )
      }
    >
      {nextStage ? <StatusTimeline status={job.status} /> : <OfferCountdown offer={job} />}
      <UnsentChangesBanner bookingId={job.id} />
      {refusal?.bookingId === job.id && <Banner tone="error" message={refusal.message} />}
      {isLive(job.status) && <LocationBanner hasLiveJob />}
      {/* JobAddress gives the distance by road, which the straight-line distance would contradict. */}
      {!nextStage && <OfferSummary offer={{ ...job, driverDistanceMeters: undefined }} />}
      <JobAddress job={job} />
      {(nextStage || job.unreadMessageCount > 0) && <CustomerCard job={job} />}
      <JobDetailsRow job={job} />
    </MapScreen>
  );
}
