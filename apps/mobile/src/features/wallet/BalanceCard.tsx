import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWalletQuery } from '../../api/queries';
import { formatAmount } from '../../lib/money';
import { useIsOnline } from '../../stores/connection';
import {
  Button,
  Column,
  ErrorBanner,
  HeroCard,
  OfflineBanner,
  SectionLabel,
  Skeleton,
  Text,
} from '../../ui';

export function BalanceCard(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: wallet, error, isLoading, refetch } = useWalletQuery();
  return (
    <HeroCard>
      <Column gap="xs">
        <SectionLabel>Balance</SectionLabel>
        {isLoading ? (
          <Skeleton width="60%" height={40} />
        ) : (
          <Text
            variant="figure"
            color={wallet ? 'accentText' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {wallet ? formatAmount(wallet.balanceGhs) : 'Unavailable'}
          </Text>
        )}
      </Column>
      {isOnline && <ErrorBanner error={error} onRetry={() => refetch()} />}
      <Button
        label="Top up"
        icon="add"
        disabled={!isOnline}
        onPress={() => navigation.navigate('TopUp')}
      />
      <OfflineBanner message="You need a connection to top up." />
    </HeroCard>
  );
}
