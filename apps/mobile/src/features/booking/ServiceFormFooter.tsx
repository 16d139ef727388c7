import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { isTransientError } from '../../api/ApiError';
import { useIsUploadingPhoto } from '../../api/media';
import { usePlacesQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { formatAmount } from '../../lib/money';
import { useIsOnline } from '../../stores/connection';
import { Button, Column, ErrorBanner, OfflineBanner, Row, Skeleton, Text } from '../../ui';

interface ServiceFormFooterProps {
  quoteQuery: UseQueryResult<Schemas['Quote']>;
  onContinue: () => void;
}

/** The live price beside the button that leads on. */
export function ServiceFormFooter({
  quoteQuery,
  onContinue,
}: ServiceFormFooterProps): ReactElement {
  const { data: quote, error, isLoading, refetch } = quoteQuery;
  const isOnline = useIsOnline();
  const isUploading = useIsUploadingPhoto();
  // Continuing without the default place would ask for a location that is already saved.
  const isLoadingPlaces = usePlacesQuery().isLoading;
  const isRefused = error !== null && !isTransientError(error);
  return (
    <>
      <OfflineBanner message="You need a connection to book. Your details are kept." />
      {isOnline && <ErrorBanner error={error} onRetry={isRefused ? undefined : () => refetch()} />}
      <Row gap="lg">
        {(quote ?? isLoading) && !isRefused && (
          <Column accessible aria-live="polite" gap="none">
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              Price
            </Text>
            {quote ? (
              <Text variant="header" maxFontSizeMultiplier={1.3}>
                {formatAmount(quote.totalGhs)}
              </Text>
            ) : (
              <Skeleton width={96} height={25} />
            )}
          </Column>
        )}
        <Column fill>
          <Button
            label={isUploading ? 'Sending photo' : 'Choose a driver'}
            loading={isUploading || isLoadingPlaces}
            disabled={!isOnline || isRefused}
            onPress={onContinue}
          />
        </Column>
      </Row>
    </>
  );
}
