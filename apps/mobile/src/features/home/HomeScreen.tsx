import type { ReactElement } from 'react';
import { usePlacesQuery, useWalletQuery } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { getAreaName } from '../../lib/address';
import { formatAmount } from '../../lib/money';
import { getFirstName } from '../../lib/names';
import { openTab } from '../../navigation/routes';
import { useUser } from '../../stores/session';
import { Chip, Header, OfflineBanner, Screen, Text } from '../../ui';
import { PendingPaymentBanner } from '../payments/PendingPaymentBanner';
import { BookAgainShortcut } from './BookAgainShortcut';
import { HomeHero } from './HomeHero';
import { ServiceGrid } from './ServiceGrid';
import { SubscriptionShortcut } from './SubscriptionShortcut';

/** "Home · Osu": the whole address does not fit beside the wallet. */
function describePlace({ label, addressText }: Schemas['Place']): string {
  return `${label} · ${getAreaName(addressText)}`;
}

function WalletChip(): ReactElement {
  const { data: wallet } = useWalletQuery();
  const balance = wallet && formatAmount(wallet.balanceGhs);
  return (
    <Chip
      icon="wallet"
      maxFontSizeMultiplier={1.1}
      label={balance ?? 'Wallet'}
      aria-label={balance && `Wallet balance ${balance}`}
      onPress={() => openTab('Wallet')}
    />
  );
}

export function HomeScreen(): ReactElement {
  const { name } = useUser();
  const defaultPlace = usePlacesQuery().data?.find((place) => place.isDefault);
  return (
    <Screen
      header={
        <Header
          navigationButton="menu"
          title={`Hello, ${getFirstName(name)}`}
          subtitle={defaultPlace && describePlace(defaultPlace)}
          trailing={<WalletChip />}
        />
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <OfflineBanner message="You’re offline. Booking is paused until you’re back online." />
      <PendingPaymentBanner />
      <HomeHero />
      <BookAgainShortcut />
      <Text role="heading" variant="cardTitle">
        What do you need?
      </Text>
      <ServiceGrid />
      <SubscriptionShortcut />
    </Screen>
  );
}
