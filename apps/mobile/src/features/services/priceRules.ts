import type { Schemas } from '../../api/types';

export function findPriceRule(
  rules: Schemas['PriceRule'][] | undefined,
  service: Schemas['Service'],
  variant: string,
): Schemas['PriceRule'] | undefined {
  return rules?.find((rule) => rule.service === service && rule.variant === variant);
}
