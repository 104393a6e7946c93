import { expertGroupsDocumentType, type ExpertGroup } from '@tele/contract/directory';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { useSharedDocument } from '../../sync/hooks';
import { Badge } from '../../ui/Badge';
import type { Choice } from '../../ui/ChoiceField';
import { directoryStrings } from './strings';

const NO_GROUPS: ExpertGroup[] = [];

export function useExpertGroups(): ExpertGroup[] {
  return useSharedDocument(expertGroupsDocumentType) ?? NO_GROUPS;
}

export function listGroupChoices(groups: ExpertGroup[]): Choice<string>[] {
  return groups.map((group) => ({
    value: group.id,
    label: group.name,
    accessory: <DutyBadge group={group} />,
  }));
}

function DutyBadge({ group }: { group: ExpertGroup }): ReactElement {
  const strings = useStrings(directoryStrings);
  return group.onDuty ? (
    <Badge tone="success" label={strings.onDuty} />
  ) : (
    <Badge label={strings.nobodyOnDuty} />
  );
}
