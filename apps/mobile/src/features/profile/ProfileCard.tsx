import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { toAccraTime } from '../../lib/dates';
import { formatPhoneNumber } from '../../lib/phone';
import { useUser } from '../../stores/session';
import { Avatar, Button, Column, Divider, HeroCard, Row, Text } from '../../ui';

export function ProfileCard(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <HeroCard style={{ paddingBottom: 4 }}>
      <Row gap="lg">
        <Avatar name={user.name} size={68} />
        <Column fill gap="none">
          <Text variant="header">{user.name}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {user.email}
          </Text>
          <Text variant="caption" color="textSecondary">
            {user.phone ? formatPhoneNumber(user.phone) : 'No phone number yet'}
          </Text>
        </Column>
      </Row>
      <Column gap="xs">
        <Divider />
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="caption" color="textSecondary">
            Joined {toAccraTime(user.createdAt).format('MMMM YYYY')}
          </Text>
          <Button
            label="Edit profile"
            variant="link"
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Row>
      </Column>
    </HeroCard>
  );
}
