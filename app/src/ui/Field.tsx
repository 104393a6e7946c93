import type { PropsWithChildren, ReactElement } from 'react';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/language';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** The label is then only the accessible name, as in a search box or a message composer. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function Field(props: PropsWithChildren<FieldProps>): ReactElement {
  const { label, isLabelHidden, isOptional, hint, error, children } = props;
  const strings = useStrings(commonStrings);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="label">
          {label}
          {isOptional && <Text variant="caption" color="muted">{` (${strings.optional})`}</Text>}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
