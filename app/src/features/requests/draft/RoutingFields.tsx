import { canGroupReceive, type RequestType } from '@tele/contract/requests';
import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { Button } from '../../../ui/Button';
import { ChoiceField, listChoices } from '../../../ui/ChoiceField';
import { FormChoiceField } from '../../../ui/form';
import { Section } from '../../../ui/Section';
import { listGroupChoices, useExpertGroups } from '../../directory/expert-groups';
import { requestStrings } from '../strings';
import { findDefaultGroupId, type RequestDraft } from './request-draft';
import { draftStrings } from './strings';

/** The type, the target group and the urgency. */
export function RoutingFields(): ReactElement {
  const strings = { ...useStrings(requestStrings), ...useStrings(draftStrings) };
  const groups = useExpertGroups();
  const { values: draft, setValues } = useFormikContext<RequestDraft>();
  const [isShowingAllGroups, setIsShowingAllGroups] = useState(false);
  const eligibleGroups = groups.filter((group) => canGroupReceive(group.specialty, draft.type));
  const visibleGroups = eligibleGroups.filter(
    ({ id, specialty }) =>
      isShowingAllGroups || specialty === draft.type || id === draft.targetGroupId,
  );

  function changeType(type: RequestType): void {
    if (type === draft.type) return;
    void setValues({ ...draft, type, targetGroupId: findDefaultGroupId(groups, type) });
  }

  return (
    <Section>
      <ChoiceField
        label={strings.type}
        choices={listChoices(strings.types)}
        value={draft.type}
        onChange={changeType}
      />
      <FormChoiceField
        name="targetGroupId"
        label={strings.expertGroup}
        hint={eligibleGroups.length === 0 ? strings.noGroup : undefined}
        layout="list"
        choices={listGroupChoices(visibleGroups)}
      />
      {visibleGroups.length < eligibleGroups.length && (
        <Button
          label={strings.showAllGroups}
          variant="plain"
          onPress={() => setIsShowingAllGroups(true)}
        />
      )}
      {draft.type !== 'stroke' && (
        <FormChoiceField
          name="urgency"
          label={strings.urgency}
          choices={listChoices(strings.urgencies)}
        />
      )}
    </Section>
  );
}
