import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { Column, Photo, Row, SectionLabel, Text } from '../../ui';
import { omitEmptyFields } from '../services';

export function BookingPhotos({ booking }: { booking: Schemas['Booking'] }): ReactElement | null {
  const photos = [
    ...omitEmptyFields({
      'Driver’s photo': booking.proofPhotoUrl,
      'House photo': booking.location.photoUrl,
    }),
    ...booking.photos.map((url, index) => ({ label: `Your photo ${index + 1}`, value: url })),
  ];
  if (photos.length === 0) return null;
  return (
    <>
      <SectionLabel>Photos</SectionLabel>
      <Row wrap align="flex-start">
        {photos.map(({ label, value: url }) => (
          <Column key={label} gap="xs" style={styles.item}>
            <Photo url={url} label={label} style={styles.photo} />
            <Text aria-hidden variant="caption" color="textSecondary">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ item: { width: '30.5%' }, photo: { aspectRatio: 1.2 } });
