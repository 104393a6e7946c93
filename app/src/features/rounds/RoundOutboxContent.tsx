import { formatPatientInitials } from '@tele/contract/patients';
import { roundRoutes } from '@tele/contract/rounds';
import type { ReactNode } from 'react';
import { filterEntriesByRoute, type OutboxEntry } from '../../sync/outbox/entry';
import { Text } from '../../ui/Text';

export function RoundOutboxContent({ entry }: { entry: OutboxEntry }): ReactNode {
  const [save] = filterEntriesByRoute([entry], roundRoutes.saveRoundItem);
  return save && <Text variant="strong">{formatPatientInitials(save.input.item.patient)}</Text>;
}
