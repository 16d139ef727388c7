import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { hasErrorCode } from '../../api/ApiError';
import { errorMessages } from '../../api/errorMessages';
import { useSubscriptionsQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { openDrawerScreen } from '../../navigation/routes';
import { ConfirmDialog, showToast } from '../../ui';
import { deletePlace } from './placeRequests';

interface DeletePlaceDialogProps {
  place: Schemas['Place'];
  onClose: () => void;
}

export function DeletePlaceDialog({ place, onClose }: DeletePlaceDialogProps): ReactElement {
  const subscriptions = useSubscriptionsQuery().data;
  const deletion = useMutation({
    mutationFn: () => deletePlace(place.id),
    onSuccess: () => {
      onClose();
      showToast(`${place.label} deleted`);
    },
  });
  const isInUse =
    hasErrorCode(deletion.error, 'place_in_use') ||
    subscriptions?.some(({ placeId }) => placeId === place.id);

  return isInUse ? (
    <ConfirmDialog
      visible
      title={`${place.label} is in use`}
      message={errorMessages.place_in_use}
      confirmLabel="Open subscriptions"
      onConfirm={() => {
        onClose();
        openDrawerScreen('Subscriptions');
      }}
      onCancel={onClose}
    />
  ) : (
    <ConfirmDialog
      visible
      destructive
      title={`Delete ${place.label}?`}
      message="It will leave your saved places. Bookings you already made keep their address."
      confirmLabel="Delete place"
      cancelLabel="Keep it"
      loading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    />
  );
}
