import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { sendJson } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useIsOnline } from '../../stores/connection';
import { Button, Column, ConfirmDialog, ErrorBanner, Row } from '../../ui';
import { CardFace } from './CardFace';
import { formatCard, isCardExpired } from './cardLabels';

function useCardMutation(
  method: 'post' | 'delete',
  path: string,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => sendJson(method, path),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.cards }),
  });
}

export function SavedCardItem({ card }: { card: Schemas['SavedCard'] }): ReactElement {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const defaultChange = useCardMutation('post', `/cards/${card.id}/default`);
  const removal = useCardMutation('delete', `/cards/${card.id}`);
  const name = formatCard(card);
  return (
    <Column gap="none">
      <CardFace card={card} />
      <Row justify="flex-end" gap="xl" wrap>
        {!card.isDefault && !isCardExpired(card) && (
          <Button
            variant="link"
            label="Make default"
            aria-label={`Make default: ${name}`}
            disabled={!isOnline}
            loading={defaultChange.isPending}
            onPress={() => defaultChange.mutate()}
          />
        )}
        <Button
          variant="destructiveLink"
          label="Remove"
          aria-label={`Remove ${name}`}
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <ErrorBanner error={defaultChange.error} />
      <ConfirmDialog
        visible={isConfirming}
        title={`Remove ${name}?`}
        message="To pay with this card again, you will need to enter its details."
        confirmLabel="Remove card"
        cancelLabel="Keep card"
        destructive
        loading={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </Column>
  );
}
