import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlacesQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { formatDateTime, formatTime } from '../../lib/dates';
import { formatAmount } from '../../lib/money';
import { useIsOnline } from '../../stores/connection';
import { colors, sizes, spacing } from '../../theme';
import {
  Badge,
  Card,
  Column,
  Divider,
  HeroCard,
  Icon,
  ListRow,
  Row,
  Text,
  Touchable,
  Vehicle,
  type IconName,
} from '../../ui';
import { describeBooking } from '../services';
import { PickupDates } from './PickupDates';
import { describeSchedule, listPickupTimes, parseTimeOfDay } from './schedule';
import type { SubscriptionAction } from './SubscriptionDialog';
import { LowBalanceBanner, ResumePanel } from './SubscriptionFunding';

interface CardActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function CardAction({ icon, label, onPress }: CardActionProps): ReactElement {
  const isOnline = useIsOnline();
  const color = isOnline ? 'text' : 'textSecondary';
  return (
    <Touchable disabled={!isOnline} onPress={onPress} style={styles.action}>
      <Icon name={icon} color={colors[color]} />
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface SubscriptionCardProps {
  subscription: Schemas['Subscription'];
  isHero: boolean;
  onAction: (action: SubscriptionAction) => void;
}

export function SubscriptionCard({
  subscription,
  isHero,
  onAction,
}: SubscriptionCardProps): ReactElement {
  const { id, placeId, size, contactless, priceGhs, upcomingPickup } = subscription;
  const navigation = useNavigation();
  const place = usePlacesQuery().data?.find((candidate) => candidate.id === placeId);
  const isActive = subscription.status === 'active';
  const service = contactless ? 'contactless' : 'rubbish';
  const title = describeSchedule(subscription);
  const Container = isHero ? HeroCard : Card;

  return (
    <Container role="group" aria-label={title} style={styles.card}>
      <Row>
        <Column fill gap="xs">
          <Text variant="header">{title}</Text>
          <Row gap="sm" wrap>
            <Text variant="header" color="accentText">
              {formatTime(parseTimeOfDay(subscription.timeOfDay))}
            </Text>
            <Badge label={isActive ? 'Active' : 'Paused'} tone={isActive ? 'success' : 'warning'} />
          </Row>
        </Column>
        <Vehicle kind={service} width={88} />
      </Row>
      <Column gap="none">
        <Text variant="bodyStrong">
          {describeBooking({ service, details: { size } })}
          {priceGhs ? ` · ${formatAmount(priceGhs)}` : ''}
        </Text>
        {place && (
          <Text variant="caption" color="textSecondary">
            {place.label} · {place.addressText}
          </Text>
        )}
      </Column>
      {isActive ? (
        <>
          <PickupDates times={listPickupTimes(subscription)} />
          <LowBalanceBanner subscription={subscription} />
        </>
      ) : (
        <ResumePanel subscription={subscription} />
      )}
      <Column gap="none">
        {upcomingPickup && (
          <ListRow
            icon="checkmark-circle"
            iconColor={colors.success}
            title="Booked and paid"
            subtitle={formatDateTime(upcomingPickup.scheduledFor)}
            onPress={() =>
              navigation.navigate('BookingDetail', { bookingId: upcomingPickup.bookingId })
            }
          />
        )}
        <Divider />
        <Row gap="none" align="stretch">
          {isActive && (
            <>
              <CardAction
                icon="play-skip-forward-outline"
                label="Skip next"
                onPress={() => onAction('skip')}
              />
              <CardAction icon="pause-outline" label="Pause" onPress={() => onAction('pause')} />
            </>
          )}
          <CardAction
            icon="create-outline"
            label="Edit"
            onPress={() => navigation.navigate('SubscriptionForm', { subscriptionId: id })}
          />
          <CardAction
            icon="close-circle-outline"
            label="Cancel"
            onPress={() => onAction('cancel')}
          />
        </Row>
      </Column>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingBottom: 0 },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
});
