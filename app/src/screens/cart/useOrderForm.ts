import { orderContactSchema, type OrderContact } from '@medunitsa/domain/contract/orders';
import { formatPhone } from '@medunitsa/domain/phones/phoneFormats';
import { useState } from 'react';
import { z } from 'zod';
import { useOrderDraftStore } from '../../store/orderDraftStore';
import { useSessionStore } from '../../store/sessionStore';

type FieldName = keyof OrderContact;

interface FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  errorMessage: string | undefined;
}

export interface OrderForm {
  getFieldProps(name: FieldName): FieldProps;
  /** Returns the contact, or null after revealing the errors. */
  validateForm(): OrderContact | null;
}

export function useOrderForm(): OrderForm {
  const account = useSessionStore((session) => session.account);
  const draft = useOrderDraftStore();
  const [showsErrors, setShowsErrors] = useState(false);
  const values = {
    customerName: draft.customerName ?? account?.name ?? '',
    customerPhone: draft.customerPhone ?? (account ? formatPhone({ number: account.phone }) : ''),
    comment: draft.comment,
  };
  const result = orderContactSchema.safeParse(values);
  const errors = showsErrors && result.error ? z.flattenError(result.error).fieldErrors : {};

  return {
    getFieldProps: (name) => ({
      value: values[name],
      onChangeText: (text) => useOrderDraftStore.setState({ [name]: text }),
      errorMessage: errors[name]?.[0],
    }),
    validateForm() {
      setShowsErrors(!result.success);
      return result.data ?? null;
    },
  };
}
