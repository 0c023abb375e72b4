import { orderContactSchema, type OrderContact } from '@medunitsa/domain/contract/orders';
import { formatPhone } from '@medunitsa/domain/phones/phoneFormats';
import { useRef, useState } from 'react';
import { type TextInput } from 'react-native';
import { z } from 'zod';
import { useOrderDraftStore } from '../../store/orderDraftStore';
import { useSessionStore } from '../../store/sessionStore';

type FieldName = keyof OrderContact;

interface FieldProps {
  ref: (input: TextInput | null) => void;
  value: string;
  onChangeText: (text: string) => void;
  errorMessage: string | undefined;
}

export interface OrderForm {
  getFieldProps(name: FieldName): FieldProps;
  /** Returns the contact, or null after revealing the errors. */
  validateForm(): OrderContact | null;
  focusInvalidField(): void;
}

export function useOrderForm(): OrderForm {
  const account = useSessionStore((session) => session.account);
  const draft = useOrderDraftStore();
  const [showsErrors, setShowsErrors] = useState(false);
  const inputs = useRef(new Map<PropertyKey, TextInput | null>());
  const values = {
    customerName: draft.customerName ?? account?.name ?? '',
    customerPhone: draft.customerPhone ?? (account ? formatPhone({ number: account.phone }) : ''),
    comment: draft.comment,
  };
  const result = orderContactSchema.safeParse(values);
  const errors = showsErrors && result.error ? z.flattenError(result.error).fieldErrors : {};

  return {
    getFieldProps: (name) => ({
      ref: (input) => {
        inputs.current.set(name, input);
      },
      value: values[name],
      onChangeText: (text) => useOrderDraftStore.setState({ [name]: text }),
      errorMessage: errors[name]?.[0],
    }),
    validateForm() {
      setShowsErrors(!result.success);
      return result.data ?? null;
    },
    focusInvalidField() {
      if (result.error) inputs.current.get(result.error.issues[0].path[0])?.focus();
    },
  };
}
