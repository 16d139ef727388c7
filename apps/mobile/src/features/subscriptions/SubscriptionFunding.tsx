import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWalletQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { formatAmount, getShortfall } from '../../lib/money';
import { useIsOnline } from '../../stores/connection';
import { Banner, Button, ErrorBanner, ListGroup, ListRow, showToast } from '../../ui';
import { resumeSubscription } from './subscriptionRequests';

interface SubscriptionProps {
  subscription: Schemas['Subscription'];
}

/** What the wallet lacks for one pickup. Undefined when it is enough or an amount is unknown. */
function useShortfall({ priceGhs }: Schemas['Subscription']): string | undefined {
  const wallet = useWalletQuery().data;
  return priceGhs && wallet && getShortfall(priceGhs, wallet.balanceGhs);
}

export function WalletRow(): ReactElement {
  const navigation = useNavigation();
  const wallet = useWalletQuery().data;
  return (
    <ListGroup>
      <ListRow
        icon="wallet"
        title={wallet ? `Wallet · ${formatAmount(wallet.balanceGhs)}` : 'Wallet'}
        subtitle="Pays for each pickup a day ahead"
        onPress={() => navigation.navigate('TopUp')}
      />
    </ListGroup>
  );
}

export function LowBalanceBanner({ subscription }: SubscriptionProps): ReactElement | null {
  const navigation = useNavigation();
  const amountGhs = useShortfall(subscription);
  return amountGhs ? (
    <Banner
      tone="warning"
      message="Your wallet won’t cover the next charge."
      action={{ label: 'Top up', onPress: () => navigation.navigate('TopUp', { amountGhs }) }}
    />
  ) : null;
}

/** Says why a subscription is paused, and resumes it, after a top-up if it needs one. */
export function ResumePanel({ subscription }: SubscriptionProps): ReactElement {
  const { id, pauseReason } = subscription;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const amountGhs = useShortfall(subscription);
  const resumption = useMutation({
    mutationFn: () => resumeSubscription(id),
    onSuccess: () => showToast('Subscription resumed'),
  });
  const needsTopUp = pauseReason === 'balance_insufficient' && amountGhs !== undefined;

  return (
    <>
      {pauseReason === 'balance_insufficient' && (
        <Banner tone="warning" message="Paused because your wallet didn’t cover a pickup." />
      )}
      {pauseReason === 'service_unpriced' && (
        <Banner
          tone="warning"
          message="Paused because this size was unavailable. Edit it, then resume."
        />
      )}
      <ErrorBanner error={resumption.error} />
      {needsTopUp ? (
        <Button
          label="Top up and resume"
          disabled={!isOnline}
          onPress={() => navigation.navigate('TopUp', { amountGhs, resumeSubscriptionId: id })}
        />
      ) : (
        <Button
          label="Resume"
          icon="play"
          disabled={!isOnline}
          loading={resumption.isPending}
          onPress={() => resumption.mutate()}
        />
      )}
    </>
  );
}
