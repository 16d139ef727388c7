import { useEffect, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column, FormTextField, SegmentedControl, SwitchRow } from '../../ui';
import { mobileNetworks, NETWORKS, suggestNetwork } from './mobileNetworks';
import { isNewCard } from './paymentOptions';
import type { PaymentForm } from './usePaymentForm';

const NETWORK_OPTIONS = NETWORKS.map((value) => ({ value, label: mobileNetworks[value].name }));

const PHONE_INPUT = {
  name: 'phone',
  placeholder: '024 123 4567',
  icon: 'call-outline',
  keyboardType: 'phone-pad',
  autoComplete: 'tel',
  returnKeyType: 'done',
  maxLength: 40,
} as const;

/** What the selected option still needs from the customer. */
export function PaymentOptionFields({ payment }: { payment: PaymentForm }): ReactElement | null {
  const { form, option, needsContactPhone } = payment;
  useEffect(
    () =>
      form.subscribe({
        name: 'phone',
        formState: { values: true },
        callback: ({ name, values }) => {
          const network = name === 'phone' && suggestNetwork(values.phone);
          if (network) form.setValue('network', network);
        },
      }),
    [form],
  );

  if (option?.method === 'momo')
    return (
      <Column style={styles.fields}>
        <FormTextField
          control={form.control}
          label="Mobile money number"
          hideLabel
          {...PHONE_INPUT}
        />
        <Controller
          control={form.control}
          name="network"
          render={({ field: { value, onChange } }) => (
            <SegmentedControl
              label="Network"
              options={NETWORK_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Column>
    );
  if (needsContactPhone)
    return (
      <Column style={styles.fields}>
        <FormTextField
          control={form.control}
          label="Your phone number"
          hint="We save it to your profile so the driver can call you."
          {...PHONE_INPUT}
        />
      </Column>
    );
  if (option && isNewCard(option))
    return (
      <Controller
        control={form.control}
        name="saveCard"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            title="Save for next time"
            subtitle="You enter the card on a secure page"
            value={value}
            onValueChange={onChange}
          />
        )}
      />
    );
  return null;
}

const styles = StyleSheet.create({ fields: { paddingBottom: spacing.md } });
