import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { useIsOnline } from '../../stores/connection';
import { colors, spacing } from '../../theme';
import {
  Badge,
  Button,
  Card,
  Column,
  Divider,
  HeroCard,
  Icon,
  IconButton,
  IconTile,
  Photo,
  Row,
  showToast,
  Text,
  type IconName,
} from '../../ui';
import { getPlaceIcon } from './placeIcon';
import { setDefaultPlace } from './placeRequests';

const GRAPHIC_SIZE = 56;

function PlaceDetail({ icon, text }: { icon: IconName; text?: string }): ReactElement | null {
  return text ? (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={16} color={colors.textSecondary} />
      <Text variant="caption">{text}</Text>
    </Row>
  ) : null;
}

interface PlaceCardProps {
  place: Schemas['Place'];
  onDelete: () => void;
}

export function PlaceCard({ place, onDelete }: PlaceCardProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const defaultChange = useMutation({
    mutationFn: () => setDefaultPlace(place.id),
    onSuccess: () => showToast(`${place.label} is now your default place`),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  const Container = place.isDefault ? HeroCard : Card;
  return (
    <Container role="group" aria-label={place.label} style={styles.card}>
      <Row>
        {place.photoUrl ? (
          <Photo url={place.photoUrl} label={`Photo of ${place.label}`} style={styles.photo} />
        ) : (
          <IconTile name={getPlaceIcon(place.label)} size={GRAPHIC_SIZE} />
        )}
        <Column fill gap="none">
          <Text variant="cardTitle">{place.label}</Text>
          <Text variant="caption" color="textSecondary">
            {place.addressText}
          </Text>
        </Column>
      </Row>
      <PlaceDetail icon="flag-outline" text={place.landmark} />
      <PlaceDetail icon="grid-outline" text={place.ghanaPostGps} />
      <Column gap="xs">
        <Divider />
        <Row justify="space-between" wrap>
          {place.isDefault ? (
            <Badge label="Default" tone="accent" icon="star" />
          ) : (
            <Button
              label="Make default"
              variant="link"
              disabled={!isOnline}
              loading={defaultChange.isPending}
              onPress={() => defaultChange.mutate()}
            />
          )}
          <Row gap="none" style={styles.actions}>
            <IconButton
              variant="plain"
              icon="create-outline"
              label={`Edit ${place.label}`}
              disabled={!isOnline}
              onPress={() => navigation.navigate('PlaceForm', { placeId: place.id })}
            />
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={`Delete ${place.label}`}
              disabled={!isOnline}
              onPress={onDelete}
            />
          </Row>
        </Row>
      </Column>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingBottom: spacing.xs },
  photo: { width: GRAPHIC_SIZE, height: GRAPHIC_SIZE },
  actions: { marginRight: -spacing.md },
});
