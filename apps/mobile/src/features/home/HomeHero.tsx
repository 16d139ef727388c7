import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBookingsQuery } from '../../api/bookingQueries';
import { openTab } from '../../navigation/routes';
import { useIsOnline } from '../../stores/connection';
import { colors, radii } from '../../theme';
import {
  Button,
  Column,
  ErrorBanner,
  HeroCard,
  Icon,
  Row,
  Skeleton,
  Text,
  Vehicle,
} from '../../ui';
import { startBooking } from '../booking/startBooking';
import { sortByUrgency } from '../bookings';
import { ActiveBookingHero } from './ActiveBookingHero';

function InvitationHero(): ReactElement {
  return (
    <HeroCard disabled={!useIsOnline()} onPress={() => startBooking('rubbish')}>
      <Row gap="sm">
        <Column fill gap="xs">
          <Text variant="title">Bins full?</Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
            A verified driver collects from your gate.
          </Text>
          <Row gap="xs">
            <Text variant="bodyStrong" color="accentText" maxFontSizeMultiplier={1.3}>
              Book a pickup
            </Text>
            <Icon name="arrow-forward" size={16} color={colors.accentText} />
          </Row>
        </Column>
        <Vehicle kind="rubbish" width={124} />
      </Row>
    </HeroCard>
  );
}

export function HomeHero(): ReactElement {
  const { data: bookings, error, isLoading, refetch } = useBookingsQuery('current');
  if (isLoading)
    return (
      <View accessible role="progressbar" aria-label="Loading">
        <Skeleton height={128} radius={radii.card} />
      </View>
    );
  if (!bookings && error) return <ErrorBanner error={error} onRetry={() => void refetch()} />;

  const featuredBooking = bookings && sortByUrgency(bookings)[0];
  if (!featuredBooking) return <InvitationHero />;
  return (
    <Column gap="none">
      <ActiveBookingHero booking={featuredBooking} />
      {bookings.length > 1 && (
        <Button
          variant="link"
          label="See all current bookings"
          onPress={() => openTab('Bookings')}
        />
      )}
    </Column>
  );
}
