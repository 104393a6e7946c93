import { ApiError, type Route, type RouteInput } from '@tele/contract/api';
import { collectFieldErrors } from '@tele/contract/common';
import { useState } from 'react';
import * as z from 'zod';
import { useErrorCodeFormatter } from '../../runtime/labels';
import { useAsyncAction } from '../../runtime/use-async-action';

type FieldName = 'identifier' | 'password' | 'newPassword' | 'code';

interface AccountForm {
  submit: () => void;
  isPending: boolean;
  getFieldError: (name: FieldName) => string | undefined;
  /** A failure that concerns no single field. */
  formError: string | undefined;
}

const FIELDS_BY_ERROR_CODE: Partial<Record<string, FieldName>> = {
  wrongPassword: 'password',
  commonPassword: 'newPassword',
  invalidCode: 'code',
};

/** Validates `input` with the schemas of `route`, and assigns the server's refusals to fields. */
export function useAccountForm<R extends Route>(
  route: R,
  input: RouteInput<R>,
  onSubmit: (input: RouteInput<R>) => Promise<unknown>,
): AccountForm {
  const formatErrorCode = useErrorCodeFormatter();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const validation = z.object(route.input).safeParse(input);
  const { run, isPending, error, errorMessage } = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (validation.success) await onSubmit(input);
  });
  const refusedField = error instanceof ApiError ? FIELDS_BY_ERROR_CODE[error.code] : undefined;
  return {
    submit: run,
    isPending,
    formError: refusedField ? undefined : errorMessage,
    getFieldError(name) {
      const code = hasSubmitted && collectFieldErrors(validation.error)[name];
      if (code) return formatErrorCode(code);
      return name === refusedField ? errorMessage : undefined;
    },
  };
}
