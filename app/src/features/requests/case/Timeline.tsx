import { MINUTE_MS } from '@tele/contract/common';
import type { TimelineEvent } from '@tele/contract/requests';
import type { ReactElement } from 'react';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { useLabels } from '../../../runtime/labels';
import { Column } from '../../../ui/Layout';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { spacing } from '../../../ui/tokens';
import { caseStrings } from './strings';

/** The device's time is shown as well when the action reached the server this much later. */
const NOTABLE_DELAY_MS = 2 * MINUTE_MS;

export function Timeline({ events }: { events: TimelineEvent[] }): ReactElement {
  const styles = useStyles();
  const strings = useStrings(caseStrings);
  const findLabel = useLabels('timeline');
  const { formatDateTime } = useDateFormats();

  function formatCaption({ at, deviceAt, userName }: TimelineEvent): string {
    const wasDelayed =
      deviceAt !== null && Date.parse(at) - Date.parse(deviceAt) > NOTABLE_DELAY_MS;
    const deviceTime = wasDelayed && strings.deviceTime(formatDateTime(deviceAt));
    return [formatDateTime(at), userName, deviceTime].filter(Boolean).join(' · ');
  }

  return (
    <Section title={strings.timeline}>
      <Column role="list" aria-label={strings.timeline} style={styles.list}>
        {events.map((event) => (
          <Column key={event.id} role="listitem" gap="xxs">
            <Text variant="label">{findLabel(event.action, event.details) ?? event.action}</Text>
            <Text variant="caption" color="muted">
              {formatCaption(event)}
            </Text>
          </Column>
        ))}
      </Column>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { paddingLeft: spacing.md, borderLeftWidth: 2, borderColor: colors.divider },
}));
