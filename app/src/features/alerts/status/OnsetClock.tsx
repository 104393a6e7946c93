import { SECOND_MS } from '@tele/contract/common';
import type { RequestRecord, StrokeDetails } from '@tele/contract/requests';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { useServerTime } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { formatHoursAndMinutes, formatElapsedTime } from '../../requests/stroke/format-duration';
import { strokeStrings } from '../../requests/stroke/strings';
import { statusStrings } from './strings';

const LATE_ARRIVAL_THRESHOLD_MS = 30 * SECOND_MS;

export function OnsetClock({ stroke }: { stroke: StrokeDetails }): ReactElement {
  const strings = useStrings(statusStrings);
  const now = useServerTime(SECOND_MS);
  return (
    <>
      <Row role="timer" style={styles.clock}>
        <Icon icon={Timer} color="danger" />
        <Text variant="label" style={styles.label}>
          {strings.since[stroke.onsetKind]}
        </Text>
        <Text variant="heading" color="danger" style={styles.digits}>
          {formatElapsedTime(stroke.onsetAt, now)}
        </Text>
      </Row>
      <ClockChangeBanner stroke={stroke} />
    </>
  );
}

export function ClockChangeBanner({ stroke }: { stroke: StrokeDetails }): ReactNode {
  const { clockChanged } = useStrings(strokeStrings);
  return stroke.wasClockChanged && <Banner tone="danger" message={clockChanged} />;
}

export function LateArrivalBanner({ record }: { record: RequestRecord }): ReactNode {
  const strings = useStrings(statusStrings);
  const { formatRecentTime } = useDateFormats();
  const sentAt = record.stroke?.sentAt;
  if (sentAt === undefined) return null;
  const arrival = new Date(record.createdAt);
  const delayMs = arrival.getTime() - Date.parse(sentAt);
  if (delayMs < LATE_ARRIVAL_THRESHOLD_MS) return null;
  return (
    <Banner
      tone="warning"
      message={strings.arrivedLate(
        formatHoursAndMinutes(delayMs),
        formatRecentTime(sentAt, arrival),
      )}
    />
  );
}

const styles = StyleSheet.create({
  clock: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  label: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
