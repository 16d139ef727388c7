import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useConfigQuery } from '../../api/queries';
import { useIsOnline } from '../../stores/connection';
import { radii } from '../../theme';
import {
  Banner,
  Button,
  EmptyState,
  Footnote,
  Header,
  OfflineBadge,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
} from '../../ui';
import { useCardsQuery } from './queries';
import { SavedCardItem } from './SavedCardItem';

export function SavedCardsScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const cardsQuery = useCardsQuery();
  const isUnavailable = useConfigQuery().data?.gatewayEnabled === false;
  return (
    <Screen
      header={<Header title="Saved cards" navigationButton="menu" trailing={<OfflineBadge />} />}
      onRefresh={cardsQuery.refetch}
      footer={
        <>
          <OfflineBanner message="You need a connection to make changes." />
          {isUnavailable && <Banner message="Card payments are unavailable right now." />}
          <Button
            label="Top up with a new card"
            icon="add"
            disabled={!isOnline || isUnavailable}
            onPress={() => navigation.navigate('TopUp', { withNewCard: true })}
          />
        </>
      }
    >
      <QueryState
        query={cardsQuery}
        skeleton={
          <View accessible role="progressbar" aria-label="Loading">
            <Skeleton height={172} radius={radii.card} />
          </View>
        }
        empty={
          <EmptyState
            icon="card"
            title="No saved cards"
            message="Save a card when you top up or pay, and next time it takes one tap."
          />
        }
      >
        {(cards) => (
          <>
            {cards.map((card) => (
              <SavedCardItem key={card.id} card={card} />
            ))}
            <Footnote icon="lock-closed">Soako never sees your card number</Footnote>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
