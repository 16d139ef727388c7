import type { ReactElement, ReactNode } from 'react';
import { usePricesQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { formatAmount } from '../../lib/money';
import { ListGroup, OptionCard, RadioRow, Row, SectionLabel } from '../../ui';
import { findPriceRule, type Variant } from '../services';

interface VariantPickerProps<Value extends string> {
  label: string;
  service: Schemas['Service'];
  variants: Record<Value, Variant>;
  /** Precedes a value in the name of its price rule. */
  rulePrefix?: string;
  renderGraphic: (value: Value) => ReactNode;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Priced choices: two as cards side by side, more as rows. One without a price rule is unavailable. */
export function VariantPicker<Value extends string>({
  label,
  service,
  variants,
  rulePrefix = '',
  renderGraphic,
  value: selectedValue,
  onChange,
}: VariantPickerProps<Value>): ReactElement {
  const rules = usePricesQuery().data;
  const options = (Object.keys(variants) as Value[]).map((value) => {
    const rule = findPriceRule(rules, service, rulePrefix + value);
    return {
      value,
      price: rules && (rule ? formatAmount(rule.baseGhs) : 'Unavailable'),
      props: {
        title: variants[value].label,
        subtitle: variants[value].unit,
        selected: value === selectedValue,
        disabled: rules !== undefined && !rule,
        onPress: () => onChange(value),
      },
    };
  });
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      {options.length === 2 ? (
        <Row role="radiogroup" aria-label={label} align="stretch">
          {options.map(({ value, price, props }) => (
            <OptionCard key={value} {...props} detail={price} graphic={renderGraphic(value)} />
          ))}
        </Row>
      ) : (
        <ListGroup role="radiogroup" aria-label={label}>
          {options.map(({ value, price, props }) => (
            <RadioRow
              key={value}
              {...props}
              title={price ? `${props.title} · ${price}` : props.title}
              leading={renderGraphic(value)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
