import { HOUR_MS } from '@tele/contract/common';
import { formatPatientName, type PatientIdentity } from '@tele/contract/patients';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement, ReactNode } from 'react';
import { useDateFormats } from '../../i18n/dates';
import { useStrings } from '../../i18n/language';
import { useServerTime } from '../../sync/hooks';
import { Badge } from '../../ui/Badge';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { patientStrings } from './strings';

type DisplayedPatient = PatientIdentity & { isProvisional?: boolean };

const INFANT_AGE_LIMIT_MONTHS = 24;

/** Returns a function that formats a birth date with the age, such as "14 Mar 1950 (76 years)". */
export function useBirthDateFormatter(): (birthDate: string) => string {
  const strings = useStrings(patientStrings);
  const { formatDate } = useDateFormats();
  const now = useServerTime(HOUR_MS);
  return (birthDate) => {
    const months = Math.max(differenceInMonths(now, parseISO(birthDate)), 0);
    const age =
      months < INFANT_AGE_LIMIT_MONTHS
        ? strings.ageInMonths(months)
        : strings.ageInYears(Math.floor(months / 12));
    return `${formatDate(birthDate)} (${age})`;
  };
}

/** Returns a function that formats the birth date, sex and local ID on one line. */
export function usePatientTraitsFormatter(): (patient: DisplayedPatient) => string {
  const strings = useStrings(patientStrings);
  const formatBirthDate = useBirthDateFormatter();
  const currentYear = useServerTime(HOUR_MS).getFullYear();
  return ({ birthDate, sex, localId, isProvisional }) => {
    const age = isProvisional
      ? strings.estimatedAge(currentYear - parseISO(birthDate).getFullYear())
      : formatBirthDate(birthDate);
    return [age, sex !== 'U' && strings.sexes[sex], localId].filter(Boolean).join(' · ');
  };
}

interface Props {
  patient: DisplayedPatient;
  action?: ReactNode;
}

/** The identity strip that stays in view on every screen about one patient. */
export function PatientBand({ patient, action }: Props): ReactElement {
  const styles = useStyles();
  const strings = useStrings(patientStrings);
  const formatTraits = usePatientTraitsFormatter();
  return (
    <Row style={styles.band}>
      <Column gap="xxs" isFlexible>
        <Text variant="heading" selectable>
          {formatPatientName(patient)}
        </Text>
        <Row canWrap>
          <Text variant="caption" selectable>
            {formatTraits(patient)}
          </Text>
          {patient.isProvisional && <Badge tone="warning" label={strings.provisional} />}
        </Row>
      </Column>
      {action}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  band: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.accentSurface,
  },
}));
