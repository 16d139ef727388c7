import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatDateTime } from '../../lib/dates';
import { formatPhoneNumber } from '../../lib/phone';
import { Card, DetailRow } from '../../ui';
import { formatCard } from '../cards/cardLabels';
import { omitEmptyFields } from '../services';
import { describePaymentMethod } from './paymentLabels';

export function PaymentFacts({ payment }: { payment: Schemas['Payment'] }): ReactElement {
  const { phone, cardBrand: brand, cardLast4: last4 } = payment;
  const fields = omitEmptyFields({
    Method: brand && last4 ? formatCard({ brand, last4 }) : describePaymentMethod(payment),
    Number: phone && formatPhoneNumber(phone),
    Date: formatDateTime(payment.createdAt),
    Reference: payment.reference,
  });
  return (
    <Card>
      {fields.map((field) => (
        <DetailRow key={field.label} {...field} />
      ))}
    </Card>
  );
}
