import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Column, ListGroup, RadioRow, Row, SectionLabel, SkeletonList } from '../../ui';
import { paymentMethods } from './paymentLabels';
import { PaymentOptionFields } from './PaymentOptionFields';
import type { PaymentOption } from './paymentOptions';
import type { PaymentForm } from './usePaymentForm';

interface PaymentMethodPickerProps {
  options: PaymentOption[] | undefined;
  payment: PaymentForm;
}

export function PaymentMethodPicker({ options, payment }: PaymentMethodPickerProps): ReactElement {
  const renderOption = (option: PaymentOption): ReactElement => (
    <View key={option.savedCardId ?? option.method}>
      <Row>
        <Column fill>
          <RadioRow
            title={option.title}
            subtitle={option.subtitle}
            icon={paymentMethods[option.method].icon}
            iconColor={paymentMethods[option.method].color}
            selected={option === payment.option}
            disabled={option.isDisabled}
            onPress={() => payment.selectOption(option)}
            {...(option.isDisabled && { trailing: false })}
          />
        </Column>
        {option.action && (
          <Button
            variant="link"
            label={option.action.label}
            onPress={() => {
              payment.selectOption(option);
              option.action?.onPress();
            }}
          />
        )}
      </Row>
      {option === payment.option && <PaymentOptionFields payment={payment} />}
    </View>
  );
  return (
    <>
      <SectionLabel>Pay with</SectionLabel>
      {options ? <ListGroup>{options.map(renderOption)}</ListGroup> : <SkeletonList rowCount={3} />}
    </>
  );
}
