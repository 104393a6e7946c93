import { ApiError, type Route } from '@tele/contract/api';
import { collectFieldErrors } from '@tele/contract/common';
import { useState } from 'react';
import * as z from 'zod';
import { useErrorCodeFormatter } from '../../runtime/labels';
import { useAsyncAction } from '../../runtime/use-async-action';
import type { TextFieldProps } from '../../ui/TextField';

type FieldName = 'identifier' | 'password' | 'newPassword' | 'code';

interface AccountForm<Values> {
  values: Values;
  setValue: <Name extends keyof Values>(name: Name, value: Values[Name]) => void;
  submit: () => void;
  isPending: boolean;
  getFieldProps: (name: FieldName & keyof Values) => Omit<TextFieldProps, 'label'>;
  /** A failure that concerns no single field. */
  formError: string | undefined;
}

const FIELDS_BY_ERROR_CODE: Partial<Record<string, FieldName>> = {
  wrongPassword: 'password',
  commonPassword: 'newPassword',
  invalidCode: 'code',
};

/** Validates the values with the schemas of `route`, and assigns the server's refusals to fields. */
export function useAccountForm<Values extends Partial<Record<FieldName, string>>>(
  route: Route,
  initialValues: Values,
  onSubmit: (values: Values) => Promise<unknown>,
): AccountForm<Values> {
  const formatErrorCode = useErrorCodeFormatter();
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const validation = z.object(route.input).safeParse(values);
  const { run, isPending, error, errorMessage } = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (validation.success) await onSubmit(values);
  });
  const refusedField = error instanceof ApiError ? FIELDS_BY_ERROR_CODE[error.code] : undefined;

  function getFieldError(name: FieldName): string | undefined {
    const code = hasSubmitted && collectFieldErrors(validation.error)[name];
    if (code) return formatErrorCode(code);
    return name === refusedField ? errorMessage : undefined;
  }

  // A password manager fills several fields before the next render.
  function setValue(name: keyof Values, value: unknown): void {
    setValues((previousValues) => ({ ...previousValues, [name]: value }));
  }

  return {
    values,
    setValue,
    submit: run,
    isPending,
    formError: refusedField ? undefined : errorMessage,
    getFieldProps: (name) => ({
      value: values[name] ?? '',
      error: getFieldError(name),
      onChangeText: (text) => setValue(name, text),
      onSubmitEditing: () => run(),
    }),
  };
}
