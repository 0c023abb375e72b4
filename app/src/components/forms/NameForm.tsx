import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';
import { Button } from '../common/Button';
import { TextField } from '../controls/TextField';
import { useReportUnsavedChanges } from '../modals/unsavedChanges';

interface Props extends Pick<TextInputProps, 'placeholder' | 'autoComplete' | 'autoCapitalize'> {
  label: string;
  schema: z.ZodType<string>;
  initialName?: string;
  submitLabel: string;
  isBusy?: boolean;
  /** Why the last valid name was not saved. */
  submitErrorMessage?: string;
  /** Receives the name as parsed by `schema`. */
  onSubmit: (name: string) => void;
}

/** A form of one text field, for a `Sheet`. */
export function NameForm({
  schema,
  initialName = '',
  submitLabel,
  isBusy,
  submitErrorMessage,
  onSubmit,
  ...fieldProps
}: Props): ReactElement {
  const [name, setName] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  useReportUnsavedChanges(name.trim() !== initialName);
  const result = schema.safeParse(name);
  const validationMessage = wasSubmitted ? result.error?.issues[0].message : undefined;

  function submitForm(): void {
    setWasSubmitted(true);
    if (result.success && !isBusy) onSubmit(result.data);
  }

  return (
    <>
      <TextField
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitForm}
        errorMessage={validationMessage ?? submitErrorMessage}
        {...fieldProps}
      />
      <Button label={submitLabel} isBusy={isBusy} onPress={submitForm} />
    </>
  );
}
