import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../stores/connection';
import { Button, Header, OfflineBanner, QueryState, Screen } from '../../ui';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { isDeletionBlocked, useDeletionPreviewQuery } from './deletion';
import { DeletionBlockedState } from './DeletionBlockedState';
import { DeletionSummary } from './DeletionSummary';

export function DeleteAccountScreen(): ReactElement {
  const query = useDeletionPreviewQuery();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const canDelete = query.data !== undefined && !isDeletionBlocked(query.data);
  return (
    <Screen
      header={<Header title="Delete account" />}
      onRefresh={query.refetch}
      footer={
        canDelete && (
          <>
            <OfflineBanner message="You need a connection to delete your account." />
            <Button
              label="Delete my account"
              variant="destructive"
              disabled={!isOnline}
              onPress={() => setIsConfirming(true)}
            />
          </>
        )
      }
    >
      <QueryState query={query}>
        {(preview) =>
          canDelete ? (
            <DeletionSummary preview={preview} />
          ) : (
            <DeletionBlockedState preview={preview} />
          )
        }
      </QueryState>
      {canDelete && isConfirming && <DeleteAccountDialog onCancel={() => setIsConfirming(false)} />}
    </Screen>
  );
}
