import { useConfigQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import type { Action } from '../../ui';
import { describeExpiry, formatCard, isCardExpired } from '../cards/cardLabels';
import { useCardsQuery } from '../cards/queries';
import { paymentMethods } from './paymentLabels';

export interface PaymentOption {
  method: Schemas['PaymentMethod'];
  savedCardId?: string;
  title: string;
  subtitle: string;
  isDisabled: boolean;
  /** Shown beside a disabled option, to make it available. */
  action?: Action;
}

export type OptionKey = Pick<PaymentOption, 'method' | 'savedCardId'>;

function isSameOption(first: OptionKey, second: OptionKey | undefined): boolean {
  return first.method === second?.method && first.savedCardId === second.savedCardId;
}

export function isNewCard({ method, savedCardId }: OptionKey): boolean {
  return method === 'card' && !savedCardId;
}

/** Mobile money, each saved card and a new card. Undefined while they load. */
export function useGatewayOptions(): PaymentOption[] | undefined {
  const configQuery = useConfigQuery();
  const cardsQuery = useCardsQuery();
  if (configQuery.isLoading || cardsQuery.isLoading) return undefined;

  const cards = cardsQuery.data ?? [];
  const options: PaymentOption[] = [
    {
      method: 'momo',
      title: paymentMethods.momo.label,
      subtitle: 'MTN, Telecel or AT',
      isDisabled: false,
    },
    ...cards.map((card) => ({
      method: 'card' as const,
      savedCardId: card.id,
      title: formatCard(card),
      subtitle: describeExpiry(card),
      isDisabled: isCardExpired(card),
    })),
    { method: 'card', title: 'New card', subtitle: 'Visa or Mastercard', isDisabled: false },
  ];
  return configQuery.data?.gatewayEnabled === false
    ? options.map((option) => ({ ...option, subtitle: 'Unavailable right now', isDisabled: true }))
    : options;
}

/** The preferred option if it is available, else the first available one of its method, else of any method. */
export function chooseOption(
  options: PaymentOption[],
  preferred: OptionKey | undefined,
): PaymentOption | undefined {
  const available = options.filter((option) => !option.isDisabled);
  return (
    available.find((option) => isSameOption(option, preferred)) ??
    available.find((option) => option.method === preferred?.method) ??
    available[0]
  );
}
