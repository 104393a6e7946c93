import { restoresDocumentType } from '@tele/contract/operations';
import { partition } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { useDateFormats } from '../../i18n/dates';
import { useStrings } from '../../i18n/language';
import { useRow, useSession, useSharedDocument } from '../../sync/hooks';
import { putRow, SINGLE_ROW_ID } from '../../sync/tables';
import { Banner } from '../../ui/Banner';
import { ConfirmDialog } from '../../ui/Dialog';
import { Detail } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { isLostActivity, knownActivityTable } from './known-activity';
import { restoreStrings } from './strings';

export function RestoreNotice(): ReactNode {
  const { store } = useSession();
  const strings = useStrings(restoreStrings);
  const { formatDateTime } = useDateFormats();
  const restores = useSharedDocument(restoresDocumentType) ?? [];
  const entries = useRow(knownActivityTable, SINGLE_ROW_ID) ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const [lostEntries, otherEntries] = partition(entries, (entry) =>
    isLostActivity(entry, restores),
  );
  if (lostEntries.length === 0) return null;

  const actionLabels: Partial<Record<string, string>> = strings.actions;
  return (
    <>
      <Banner
        tone="danger"
        message={strings.title}
        action={{ label: strings.review, onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <ConfirmDialog
          title={strings.title}
          dismissLabel={strings.later}
          confirmLabel={strings.acknowledge}
          onConfirm={() => store.write([putRow(knownActivityTable, SINGLE_ROW_ID, otherEntries)])}
          onDismiss={() => setIsOpen(false)}
        >
          <Text>{strings.help}</Text>
          {lostEntries.map(({ subject, action, at }, index) => (
            <Detail
              key={index}
              label={formatDateTime(at)}
              value={`${subject} · ${action === null ? strings.messages : (actionLabels[action] ?? strings.otherChange)}`}
            />
          ))}
        </ConfirmDialog>
      )}
    </>
  );
}
