import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';
import { useWalletQuery } from '../../api/queries';
import { formatAmount } from '../../lib/money';
import type { ScreenProps } from '../../navigation/routes';
import { textStyles } from '../../theme';
import { Banner, Chip, FormTextField, Header, HeroCard, Row, Screen } from '../../ui';
import { PaymentFooter } from '../payments/PaymentFooter';
import { PaymentMethodPicker } from '../payments/PaymentMethodPicker';
import { useGatewayOptions } from '../payments/paymentOptions';
import { usePaymentForm } from '../payments/usePaymentForm';
import { suggestTopUpText, topUpAmountSchema } from './topUpAmount';

const QUICK_AMOUNTS = ['20', '50', '100', '200'];
const schema = z.object({ amount: topUpAmountSchema });

export function TopUpScreen({ route }: ScreenProps<'TopUp'>): ReactElement {
  const { amountGhs: suggestedGhs, resumeSubscriptionId, withNewCard } = route.params ?? {};
  const balanceGhs = useWalletQuery().data?.balanceGhs;
  const amountForm = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: suggestedGhs ? suggestTopUpText(suggestedGhs) : '' },
  });
  const amountText = useWatch({ control: amountForm.control, name: 'amount' });
  const amountGhs = topUpAmountSchema.safeParse(amountText).data;

  const options = useGatewayOptions();
  const path = '/wallet/top-ups';
  const payment = usePaymentForm({
    path,
    options,
    initialOption: withNewCard ? { method: 'card' } : undefined,
    buildRequest: (choice) =>
      amountGhs ? { path, body: { amountGhs, payment: choice }, resumeSubscriptionId } : undefined,
  });

  return (
    <Screen
      header={
        <Header title="Top up" subtitle={balanceGhs && `Balance ${formatAmount(balanceGhs)}`} />
      }
      footer={
        <PaymentFooter
          payment={{ ...payment, submit: () => void amountForm.handleSubmit(payment.submit)() }}
          label={amountGhs ? `Top up ${formatAmount(amountGhs)}` : 'Top up'}
        />
      }
    >
      {resumeSubscriptionId ? (
        <Banner icon="repeat" message="Your subscription resumes as soon as this top-up arrives." />
      ) : null}
      <HeroCard>
        <FormTextField
          control={amountForm.control}
          name="amount"
          label="Amount in GH₵"
          placeholder="0.00"
          hint="From GH₵5 to GH₵5,000"
          keyboardType="decimal-pad"
          returnKeyType="done"
          maxLength={20}
          maxFontSizeMultiplier={1.4}
          style={styles.amount}
        />
        <Row role="radiogroup" aria-label="Quick amounts" gap="xs" justify="space-between" wrap>
          {QUICK_AMOUNTS.map((amount) => (
            <Chip
              key={amount}
              label={`₵${amount}`}
              selected={amountGhs === `${amount}.00`}
              onPress={() => amountForm.setValue('amount', amount, { shouldValidate: true })}
            />
          ))}
        </Row>
      </HeroCard>
      <PaymentMethodPicker options={options} payment={payment} />
    </Screen>
  );
}

const styles = StyleSheet.create({ amount: { ...textStyles.figure, textAlign: 'center' } });
