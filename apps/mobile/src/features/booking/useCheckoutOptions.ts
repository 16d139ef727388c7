import { useNavigation } from '@react-navigation/native';
import { useWalletQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { formatAmount, getShortfall, parsePesewas } from '../../lib/money';
import { useIsOnline } from '../../stores/connection';
import { paymentMethods } from '../payments/paymentLabels';
import { useGatewayOptions, type PaymentOption } from '../payments/paymentOptions';

const PAY_LATER: PaymentOption = {
  method: 'cash',
  title: paymentMethods.cash.label,
  subtitle: 'Cash when the job is done',
  isDisabled: false,
};

/** The ways to pay `totalGhs` for a service. Undefined while they load. */
export function useCheckoutOptions(
  service: Schemas['Service'],
  totalGhs: string | undefined,
): PaymentOption[] | undefined {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const walletQuery = useWalletQuery();
  const gatewayOptions = useGatewayOptions();
  if (!totalGhs || !gatewayOptions || walletQuery.isLoading) return undefined;

  const wallet = { method: 'wallet', title: paymentMethods.wallet.label } as const;
  if (parsePesewas(totalGhs) === 0)
    return [{ ...wallet, subtitle: 'Nothing to pay', isDisabled: false }];

  const buildWalletOption = (): PaymentOption => {
    if (!walletQuery.data) {
      const action = { label: 'Retry', onPress: () => void walletQuery.refetch() };
      return { ...wallet, subtitle: 'We couldn’t load your balance', isDisabled: true, action };
    }
    const balance = formatAmount(walletQuery.data.balanceGhs);
    const amountGhs = getShortfall(totalGhs, walletQuery.data.balanceGhs);
    if (!amountGhs) return { ...wallet, subtitle: `Balance ${balance}`, isDisabled: false };

    const canTopUp = isOnline && gatewayOptions.some((option) => !option.isDisabled);
    return {
      ...wallet,
      subtitle: `Balance ${balance}\n${formatAmount(amountGhs)} short`,
      isDisabled: true,
      action: canTopUp
        ? { label: 'Top up', onPress: () => navigation.navigate('TopUp', { amountGhs }) }
        : undefined,
    };
  };
  return [
    buildWalletOption(),
    ...gatewayOptions,
    ...(service === 'contactless' ? [] : [PAY_LATER]),
  ];
}
