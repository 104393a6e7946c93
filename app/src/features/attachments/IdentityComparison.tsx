import {
  findIdentityMismatches,
  type IdentityField,
  type PatientIdentity,
} from '@tele/contract/patients';
import type { ReactElement } from 'react';
import { useDateFormats } from '../../i18n/dates';
import { useStrings } from '../../i18n/language';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { patientStrings } from '../patients/strings';
import { attachmentStrings } from './strings';

const FIELDS: IdentityField[] = ['lastName', 'firstName', 'birthDate', 'sex', 'localId'];

interface Props {
  patient: PatientIdentity;
  /** The identity that the images carry. */
  source: PatientIdentity;
  sourceLabel: string;
}

/** Two identities side by side, with each difference marked by a word and a colour. */
export function IdentityComparison({ patient, source, sourceLabel }: Props): ReactElement {
  const styles = useStyles();
  const strings = { ...useStrings(patientStrings), ...useStrings(attachmentStrings) };
  const { formatDate } = useDateFormats();
  const mismatches = findIdentityMismatches(patient, source);

  function formatField(identity: PatientIdentity, field: IdentityField): string {
    const value = identity[field];
    if (!value) return '—';
    if (field === 'sex') return strings.sexes[identity.sex];
    return field === 'birthDate' ? formatDate(value) : value;
  }

  return (
    <Column gap="xxs">
      <Row style={styles.field}>
        <Text variant="label" style={styles.cell}>
          {strings.inRequest}
        </Text>
        <Text variant="label" style={styles.cell}>
          {sourceLabel}
        </Text>
      </Row>
      {FIELDS.filter((field) => patient[field] || source[field]).map((field) => {
        const isDifferent = mismatches.includes(field);
        const variant = isDifferent ? 'strong' : 'body';
        return (
          <Column key={field} gap="xxs" style={[styles.field, isDifferent && styles.different]}>
            <Text variant="caption" color={isDifferent ? 'danger' : 'muted'}>
              {isDifferent ? `${strings[field]} · ${strings.differs}` : strings[field]}
            </Text>
            <Row>
              <Text variant={variant} style={styles.cell}>
                {formatField(patient, field)}
              </Text>
              <Text variant={variant} style={styles.cell}>
                {formatField(source, field)}
              </Text>
            </Row>
          </Column>
        );
      })}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  different: { backgroundColor: colors.dangerSurface },
  cell: { flex: 1 },
}));
