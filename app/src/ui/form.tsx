import type { FieldErrors } from '@tele/contract/common';
import { setIn, useField, useFormikContext, type FormikErrors } from 'formik';
import type { ReactElement } from 'react';
import { useErrorCodeFormatter } from '../runtime/labels';
import { ChoiceField, type ChoiceFieldProps, type ChoiceValue } from './ChoiceField';
import { ScrollAnchor } from './ScrollAnchor';
import { TextField, type TextFieldProps } from './TextField';

/** Converts validation codes by dotted path into the nested object that Formik expects. */
export function convertToFormikErrors<Values>(errors: FieldErrors): FormikErrors<Values> {
  return Object.entries(errors).reduce<FormikErrors<Values>>(
    (nestedErrors, [path, code]) => setIn(nestedErrors, path, code) as FormikErrors<Values>,
    {},
  );
}

/** The error of field `name`, once the user has left the field or tried to submit. */
export function useFieldError(name: string, isValidatedWhileTyping = false): string | undefined {
  const [{ value }, { error, touched, initialValue }] = useField<unknown>(name);
  const { submitCount } = useFormikContext();
  const formatErrorCode = useErrorCodeFormatter();
  const isComplete = touched || isValidatedWhileTyping || value === initialValue;
  const isVisible = submitCount > 0 || (Boolean(value) && isComplete);
  return error && isVisible ? formatErrorCode(error) : undefined;
}

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  name: string;
  isValidatedWhileTyping?: boolean;
}

export function FormTextField({
  name,
  isValidatedWhileTyping,
  ...props
}: FormTextFieldProps): ReactElement {
  const [{ value }, , helpers] = useField<string>(name);
  const error = useFieldError(name, isValidatedWhileTyping);
  return (
    <InvalidFieldAnchor isInvalid={error !== undefined}>
      <TextField
        {...props}
        value={value}
        error={error}
        onChangeText={(text) => void helpers.setValue(text)}
        onBlur={() => void helpers.setTouched(true, false)}
      />
    </InvalidFieldAnchor>
  );
}

type FormChoiceFieldProps<Value extends ChoiceValue> = { name: string } & Omit<
  ChoiceFieldProps<Value>,
  'value' | 'onChange'
>;

export function FormChoiceField<Value extends ChoiceValue>({
  name,
  ...props
}: FormChoiceFieldProps<Value>): ReactElement {
  const [{ value }, , helpers] = useField<Value | null>(name);
  const error = useFieldError(name);
  return (
    <InvalidFieldAnchor isInvalid={error !== undefined}>
      <ChoiceField
        {...props}
        value={value}
        error={error}
        onChange={(choice) => void helpers.setValue(choice)}
      />
    </InvalidFieldAnchor>
  );
}

/** After each refused submit, the screen scrolls to the first anchor that `isInvalid`. */
export function InvalidFieldAnchor(props: {
  isInvalid: boolean;
  children: ReactElement;
}): ReactElement {
  const { submitCount } = useFormikContext();
  return (
    <ScrollAnchor trigger={submitCount} isEnabled={props.isInvalid}>
      {props.children}
    </ScrollAnchor>
  );
}
