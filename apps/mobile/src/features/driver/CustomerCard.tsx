import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatAmount } from '../../lib/money';
import { callPhone, Card, Column, IconButton, Row, Text } from '../../ui';
import { isEnded } from '../bookings';
import { describeBooking } from '../services';
import { isCashJob } from './job';

export function CustomerCard({ job }: { job: Schemas['Booking'] }): ReactElement {
  const navigation = useNavigation();
  const { name, phone } = job.customer;
  const isCash = isCashJob(job);
  return (
    <Card>
      <Row gap="sm">
        <Column fill gap="none">
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          {isEnded(job.status) ? (
            <Text variant="caption" color="textSecondary">
              {describeBooking(job)}
            </Text>
          ) : (
            <Text variant="captionStrong" color={isCash ? 'warning' : 'success'}>
              {isCash ? `Collect ${formatAmount(job.totalGhs)} in cash` : 'Paid, collect nothing'}
            </Text>
          )}
        </Column>
        <IconButton
          icon="chatbubble-ellipses-outline"
          label="Chat"
          unreadCount={job.unreadMessageCount}
          onPress={() => navigation.navigate('Chat', { bookingId: job.id })}
        />
        {phone ? (
          <IconButton icon="call-outline" label="Call" onPress={() => callPhone(phone)} />
        ) : null}
      </Row>
    </Card>
  );
}
