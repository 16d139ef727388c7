import type { ReactElement } from 'react';
import { usePricesQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { formatAmount } from '../../lib/money';
import { serviceTints } from '../../theme';
import { Icon, OptionCard, Row } from '../../ui';
import { rubbishSizes } from '../services';

export function findPriceRule(
  rules: Schemas['PriceRule'][],
  service: Schemas['Service'],
  variant: string,
): Schemas['PriceRule'] | undefined {
  const findRule = (name: Schemas['Service']): Schemas['PriceRule'] | undefined =>
    rules.find((rule) => rule.service === name && rule.variant === variant);
  return findRule(service) ?? findRule('rubbish');
}

interface RubbishSizeOptionsProps {
  service: Schemas['Service'];
  value: Schemas['Size'];
  onChange: (size: Schemas['Size']) => void;
}

export function RubbishSizeOptions({
  service,
  value,
  onChange,
}: RubbishSizeOptionsProps): ReactElement {
  const rules = usePricesQuery().data;
  const bin = <Icon name="trash" size={24} color={serviceTints.rubbish} />;
  return (
    <Row align="stretch" role="radiogroup" aria-label="Size">
      {(['small', 'large'] as const).map((size) => {
        const rule = rules && findPriceRule(rules, service, size);
        return (
          <OptionCard
            key={size}
            title={rubbishSizes[size].label}
            subtitle={rubbishSizes[size].unit}
            detail={rule ? formatAmount(rule.baseGhs) : rules && 'Unavailable'}
            graphic={
              <>
                {bin}
                {size === 'large' && bin}
              </>
            }
            selected={size === value}
            disabled={rules && !rule}
            onPress={() => onChange(size)}
          />
        );
      })}
    </Row>
  );
}
