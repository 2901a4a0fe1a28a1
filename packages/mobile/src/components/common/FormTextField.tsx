// A TextField bound to a field of the surrounding react-hook-form provider.

import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  /** The translated text shown when the field fails its schema. */
  invalidMessage: string;
  /** The field that the keyboard's return key moves to. */
  nextFieldName?: string;
  formatOnBlur?: (text: string) => string;
}

export function FormTextField({
  name,
  invalidMessage,
  nextFieldName,
  formatOnBlur,
  ...textFieldProps
}: FormTextFieldProps): ReactElement {
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController<Record<string, string>>({ name });

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.invalid ? invalidMessage : null}
      enterKeyHint={nextFieldName ? 'next' : 'done'}
      submitBehavior={nextFieldName ? 'submit' : 'blurAndSubmit'}
      onChangeText={field.onChange}
      onSubmitEditing={() => nextFieldName && setFocus(nextFieldName)}
      onBlur={() => {
        if (formatOnBlur) field.onChange(formatOnBlur(field.value));
        field.onBlur();
      }}
      {...textFieldProps}
    />
  );
}
