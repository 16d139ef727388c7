import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { useNow } from '../../lib/useNow';
import { colors } from '../../theme';
import { Button, Card, Column, Icon, ListGroup, ListRow, Row, Text } from '../../ui';
import { getDriverFirstName } from '../bookings';
import { isReviewEditable, STAR_LABELS } from './review';

/** The review of a completed booking, or the invitation to write one. */
export function ReviewCard({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { id: bookingId, review } = booking;
  const navigation = useNavigation();
  const now = useNow(60_000);
  const openRate = (): void => navigation.navigate('Rate', { bookingId });

  if (!review)
    return (
      <ListGroup>
        <ListRow
          icon="star"
          iconColor={colors.warning}
          title={`Rate ${getDriverFirstName(booking)}`}
          subtitle="Help others choose a good driver"
          onPress={openRate}
        />
      </ListGroup>
    );

  return (
    <Card>
      <Row justify="space-between">
        <Column gap="xs">
          <Text variant="caption" color="textSecondary">
            Your rating · {STAR_LABELS[review.stars - 1]}
          </Text>
          <Row accessible role="img" aria-label={`${review.stars} of 5 stars`} gap="xs">
            {STAR_LABELS.map((label, index) => (
              <Icon
                key={label}
                name={index < review.stars ? 'star' : 'star-outline'}
                color={index < review.stars ? colors.warning : colors.outline}
              />
            ))}
          </Row>
        </Column>
        {isReviewEditable(review, now) && (
          <Button variant="link" label="Edit rating" onPress={openRate} />
        )}
      </Row>
      {review.comment ? <Text>{review.comment}</Text> : null}
    </Card>
  );
}
