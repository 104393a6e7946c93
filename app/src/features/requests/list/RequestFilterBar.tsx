import type { Mailbox } from '@tele/contract/requests';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { Banner } from '../../../ui/Banner';
import { ChoiceField, listChoices } from '../../../ui/ChoiceField';
import { Dialog } from '../../../ui/Dialog';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Layout';
import { SearchField } from '../../../ui/SearchField';
import { spacing } from '../../../ui/tokens';
import { requestStrings } from '../strings';
import type { RequestFilter } from './request-summary';
import { listStrings } from './strings';

export type FilterCriteria = Omit<RequestFilter, 'mailbox'>;

export const NO_CRITERIA: FilterCriteria = { search: '', status: 'all', type: 'all' };

interface Props {
  mailbox: Mailbox;
  criteria: FilterCriteria;
  onChange: (criteria: FilterCriteria) => void;
}

export function RequestFilterBar({ mailbox, criteria, onChange }: Props): ReactElement {
  const strings = useStrings(listStrings);
  const common = useStrings(commonStrings);
  const { statuses, newStatus, types, type: typeLabel } = useStrings(requestStrings);
  const statusLabels = mailbox === 'received' ? { ...statuses, sent: newStatus } : statuses;
  const statusChoices = listChoices({ all: strings.all, ...statusLabels }).filter(
    ({ value }) => mailbox === 'sent' || (value !== 'draft' && value !== 'queued'),
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const activeLabels = [
    criteria.status !== 'all' && statusLabels[criteria.status],
    criteria.type !== 'all' && types[criteria.type],
  ].filter(Boolean);

  return (
    <>
      <Row gap="xs" style={styles.bar}>
        <Column isFlexible>
          <SearchField
            label={strings.search}
            value={criteria.search}
            onChangeText={(search) => onChange({ ...criteria, search })}
          />
        </Column>
        <IconButton
          label={strings.filters}
          icon={ListFilter}
          onPress={() => setIsDialogOpen(true)}
        />
      </Row>
      <Banner
        tone="accent"
        icon={ListFilter}
        message={activeLabels.join(' · ')}
        action={{
          label: common.clear,
          onPress: () => onChange({ ...NO_CRITERIA, search: criteria.search }),
        }}
      />
      {isDialogOpen && (
        <Dialog
          title={strings.filters}
          dismissLabel={common.done}
          onDismiss={() => setIsDialogOpen(false)}
        >
          <ChoiceField
            label={strings.status}
            choices={statusChoices}
            value={criteria.status}
            onChange={(status) => onChange({ ...criteria, status })}
          />
          <ChoiceField
            label={typeLabel}
            choices={listChoices({ all: strings.all, ...types })}
            value={criteria.type}
            onChange={(type) => onChange({ ...criteria, type })}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ bar: { padding: spacing.sm, paddingLeft: spacing.lg } });
