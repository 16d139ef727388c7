import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { formatTime } from '../../lib/dates';
import { colors, radii, toneColors } from '../../theme';
import { Card, Column, IconTile, Row, Text } from '../../ui';
import { getTypeInfo } from './notificationTypes';
import { openNotification } from './openNotification';

export function NotificationRow({
  notification,
}: {
  notification: Schemas['Notification'];
}): ReactElement {
  const { type, title, body, isRead, createdAt } = notification;
  const { icon, tone } = getTypeInfo(type);
  const time = formatTime(createdAt);
  return (
    <Card
      aria-label={`${isRead ? '' : 'Unread. '}${title}. ${body} ${time}`}
      onPress={() => openNotification(notification)}
      style={!isRead && styles.unread}
    >
      <Row align="flex-start">
        <IconTile name={icon} color={toneColors[tone]} />
        <Column fill gap="xs">
          <Row gap="sm">
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {time}
            </Text>
            {!isRead && <View style={styles.dot} />}
          </Row>
          <Text variant="caption" color="textSecondary">
            {body}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  unread: { backgroundColor: colors.cardSelected },
  title: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
});
