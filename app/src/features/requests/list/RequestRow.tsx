import { formatPatientInitials } from '@tele/contract/patients';
import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { Column, Row } from '../../../ui/Layout';
import { PressableRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { RequestBadges } from '../RequestBadges';
import { requestStrings } from '../strings';
import type { RequestSummary } from './request-summary';
import { listStrings } from './strings';

interface Props {
  summary: RequestSummary;
  today: Date;
  isSelected: boolean;
  onPress: (summary: RequestSummary) => void;
  onPressIn: (requestId: string) => void;
}

/** Summaries are rebuilt when any request changes, so props are compared by value. */
export const RequestRow = memo(function RequestRow({
  summary,
  today,
  isSelected,
  onPress,
  onPressIn,
}: Props): ReactElement {
  const styles = useStyles();
  const strings = useStrings(listStrings);
  const { types } = useStrings(requestStrings);
  const { formatRecentTime } = useDateFormats();
  const { isUnread } = summary;
  return (
    <PressableRow
      isSelected={isSelected}
      onPress={() => onPress(summary)}
      onPressIn={() => onPressIn(summary.id)}
    >
      <Column gap="xs" isFlexible testID="request-row">
        <Row>
          {isUnread && <View role="img" aria-label={strings.unread} style={styles.unreadMark} />}
          <Text variant={isUnread ? 'heading' : 'strong'} style={styles.patient}>
            {formatPatientInitials(summary.patient) || strings.noPatientYet}
          </Text>
          <Text variant="caption" color={isUnread ? 'accent' : 'muted'}>
            {formatRecentTime(summary.updatedAt, today)}
          </Text>
        </Row>
        <Text variant="caption" color="muted" numberOfLines={1}>
          <Text variant="label">{types[summary.type]}</Text>
          {summary.counterpartName && ` · ${summary.counterpartName}`}
        </Text>
        <Row canWrap>
          <RequestBadges
            status={summary.status}
            isUrgent={summary.isUrgent}
            isForExpert={summary.mailbox === 'received'}
          />
          {summary.ownerName !== undefined && (
            <Text variant="caption" color="muted">
              {summary.ownerName}
            </Text>
          )}
        </Row>
      </Column>
    </PressableRow>
  );
}, isEqual);

const useStyles = createStylesHook((colors) => ({
  patient: { flex: 1 },
  unreadMark: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
