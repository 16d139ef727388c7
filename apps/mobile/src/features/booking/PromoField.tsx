import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { formatShortAmount } from '../../lib/money';
import { useIsOnline } from '../../stores/connection';
import { Banner, Button, TextField } from '../../ui';
import type { CheckoutQuote } from './useCheckoutQuote';

function describePromo({ code, percentOff, amountOffGhs }: Schemas['AppliedPromo']): string {
  const amount = amountOffGhs && formatShortAmount(amountOffGhs);
  if (!percentOff) return `${code} · ${amount} off`;
  return `${code} · ${percentOff}% off${amount ? `, up to ${amount}` : ''}`;
}

interface PromoFieldProps {
  /** The code that was last submitted. */
  code: string | undefined;
  quote: CheckoutQuote;
}

export function PromoField({ code, quote }: PromoFieldProps): ReactElement {
  const isOnline = useIsOnline();
  const [text, setText] = useState(code ?? '');
  const typedCode = text.trim().toUpperCase();
  const promo = quote.query.data?.promo;

  const applyCode = (): void => {
    if (typedCode) quote.setPromoCode(typedCode);
  };
  const removeCode = (): void => {
    setText('');
    quote.setPromoCode(undefined);
  };

  if (promo)
    return (
      <Banner
        tone="success"
        icon="pricetag"
        message={describePromo(promo)}
        action={{ label: 'Remove', onPress: removeCode }}
      />
    );
  return (
    <TextField
      label="Promo code"
      hideLabel
      placeholder="Promo code"
      icon="pricetag-outline"
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
      maxLength={60}
      value={text}
      onChangeText={setText}
      onSubmitEditing={applyCode}
      error={quote.promoError && typedCode === code ? getErrorMessage(quote.promoError) : undefined}
      trailing={
        <Button
          variant="link"
          label="Apply"
          disabled={!typedCode || !isOnline}
          loading={quote.isApplyingPromo}
          onPress={applyCode}
        />
      }
    />
  );
}
