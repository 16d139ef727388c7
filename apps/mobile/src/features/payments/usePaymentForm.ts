import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';
import { errorMessages } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { updateUser } from '../../api/updateUser';
import { formatPhoneNumber, parsePhoneNumber } from '../../lib/phone';
import { useUser } from '../../stores/session';
import { useFormSubmission, type FormSubmission } from '../../ui';
import { CARD_RETURN_URL } from './cardPage';
import { NETWORKS, suggestNetwork } from './mobileNetworks';
import { chooseOption, isNewCard, type OptionKey, type PaymentOption } from './paymentOptions';
import { usePaymentStore, type PaymentRequest } from './paymentStore';
import { sendPayment } from './sendPayment';

const fieldsSchema = z.object({
  phone: z.string(),
  network: z.enum(NETWORKS),
  saveCard: z.boolean(),
});
const fieldsWithPhoneSchema = z.extend(fieldsSchema, {
  phone: z
    .string()
    .check(z.refine((text) => parsePhoneNumber(text) !== null, errorMessages.phone_invalid)),
});

type PaymentFields = z.infer<typeof fieldsSchema>;

export interface PaymentForm extends FormSubmission {
  form: UseFormReturn<PaymentFields>;
  option: PaymentOption | undefined;
  selectOption: (key: OptionKey) => void;
  /** Pay later is selected and the account has no phone number. */
  needsContactPhone: boolean;
}

interface PaymentFormOptions {
  path: PaymentRequest['path'];
  options: PaymentOption[] | undefined;
  initialOption?: OptionKey;
  /** Undefined when another field of the screen is invalid. */
  buildRequest: (payment: Schemas['PaymentChoice']) => PaymentRequest | undefined;
}

function buildChoice(option: OptionKey, fields: PaymentFields): Schemas['PaymentChoice'] {
  const { method, savedCardId } = option;
  if (method === 'momo')
    return { method, phone: parsePhoneNumber(fields.phone) ?? '', network: fields.network };
  if (isNewCard(option)) return { method, saveCard: fields.saveCard, returnUrl: CARD_RETURN_URL };
  return { method, savedCardId };
}

/** The choice of a payment method, preset to the last one, and its submission. */
export function usePaymentForm({
  path,
  options = [],
  initialOption,
  buildRequest,
}: PaymentFormOptions): PaymentForm {
  const user = useUser();
  const { lastChoices } = usePaymentStore();
  const lastChoice = lastChoices[path];
  const lastMobileMoney = [lastChoice, ...Object.values(lastChoices)].find(
    (choice) => choice?.phone,
  );
  const phone = formatPhoneNumber(lastMobileMoney?.phone ?? user.phone ?? '');

  const [selectedKey, selectOption] = useState(initialOption);
  // Once a card has been saved, the default saved card is preset instead of another new one.
  const lastKey = lastChoice?.saveCard ? options.find((other) => other.savedCardId) : undefined;
  const option = chooseOption(options, selectedKey ?? lastKey ?? lastChoice);
  const needsContactPhone = option?.method === 'cash' && !user.phone;

  const form = useForm<PaymentFields>({
    resolver: zodResolver(
      option?.method === 'momo' || needsContactPhone ? fieldsWithPhoneSchema : fieldsSchema,
    ),
    defaultValues: {
      phone,
      network: lastMobileMoney?.network ?? suggestNetwork(phone) ?? 'mtn',
      saveCard: true,
    },
  });
  const submission = useFormSubmission(form, {
    send: async (fields) => {
      const request = option && buildRequest(buildChoice(option, fields));
      if (!request) return;
      if (needsContactPhone) await updateUser({ phone: fields.phone });
      await sendPayment(request);
    },
    errorFields: { phone_invalid: 'phone' },
  });
  return { ...submission, form, option, selectOption, needsContactPhone };
}
