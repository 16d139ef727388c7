import type { UseQueryResult } from '@tanstack/react-query';
import { isTransientError } from '../../api/ApiError';
import type { Schemas } from '../../api/types';
import { updateDraft } from '../../stores/bookingDraft';
import type { BookingPlan } from './bookingPlan';
import { useQuoteQuery } from './queries';

export interface CheckoutQuote {
  /** The quote with the promo code while the code is accepted, otherwise the one without. */
  query: UseQueryResult<Schemas['Quote']>;
  promoError: unknown;
  isApplyingPromo: boolean;
  setPromoCode: (code: string | undefined) => void;
}

export function useCheckoutQuote(plan: BookingPlan): CheckoutQuote {
  const baseQuery = useQuoteQuery(plan);
  const promoQuery = useQuoteQuery(plan, plan.promoCode);
  const hasCode = plan.promoCode !== undefined;
  const isRefused = promoQuery.isError && !isTransientError(promoQuery.error);
  return {
    query: promoQuery.data && !isRefused ? promoQuery : baseQuery,
    promoError: hasCode && promoQuery.error,
    isApplyingPromo: hasCode && promoQuery.isLoading,
    setPromoCode: (promoCode) => {
      if (promoCode === plan.promoCode) void promoQuery.refetch();
      else updateDraft({ promoCode });
    },
  };
}
