import type { ReactElement } from 'react';
import { usePaginatedQuery } from '../../api/pagination';
import { useWalletQuery } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { formatDay } from '../../lib/dates';
import { useIsOnline } from '../../stores/connection';
import {
  Column,
  EmptyState,
  Header,
  OfflineBadge,
  PaginatedList,
  Screen,
  useLastUpdatedLabel,
} from '../../ui';
import { NotificationBell } from '../notifications';
import { PendingPaymentBanner } from '../payments/PendingPaymentBanner';
import { BalanceCard } from './BalanceCard';
import { TransactionRow } from './TransactionRow';

export function WalletScreen(): ReactElement {
  const transactionsQuery = usePaginatedQuery<Schemas['WalletTransaction']>(
    queryKeys.walletTransactions,
    '/wallet/transactions',
  );
  return (
    <Screen
      scroll={false}
      header={
        <Header
          title="Wallet"
          subtitle={useLastUpdatedLabel(useWalletQuery())}
          navigationButton="menu"
          trailing={useIsOnline() ? <NotificationBell /> : <OfflineBadge />}
        />
      }
    >
      <PaginatedList
        query={transactionsQuery}
        header={
          <Column>
            <BalanceCard />
            <PendingPaymentBanner />
          </Column>
        }
        renderItem={(transaction) => <TransactionRow transaction={transaction} />}
        getSectionTitle={(transaction) => formatDay(transaction.createdAt)}
        onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.wallet })}
        empty={
          <EmptyState
            icon="wallet"
            title="No transactions yet"
            message="Top up once, then pay in one tap."
          />
        }
      />
    </Screen>
  );
}
