import type { ReactElement } from 'react';
import { isTransientError } from '../../api/ApiError';
import { Column, ErrorBanner, IconTile, Row, Skeleton, Text, useAnnouncement } from '../../ui';
import type { LocationPin } from './useLocationPin';

/** The address under the pin, with its loading and error states. */
export function PinAddress({ pin }: { pin: LocationPin }): ReactElement {
  const { location, addressError } = pin;
  useAnnouncement(location?.addressText);
  if (!location && addressError)
    return (
      <ErrorBanner
        error={addressError}
        onRetry={isTransientError(addressError) ? pin.retryAddress : undefined}
      />
    );

  const [name, ...areas] = location?.addressText.split(', ') ?? [];
  return (
    <Row accessible>
      <IconTile name="location" />
      {location ? (
        <Column fill gap="none">
          <Text variant="bodyStrong">{name}</Text>
          {areas.length > 0 && (
            <Text variant="caption" color="textSecondary">
              {areas.join(', ')}
            </Text>
          )}
        </Column>
      ) : (
        <Column fill gap="sm" role="progressbar" aria-label="Finding the address">
          <Skeleton width="60%" />
          <Skeleton width="35%" height={12} />
        </Column>
      )}
    </Row>
  );
}
