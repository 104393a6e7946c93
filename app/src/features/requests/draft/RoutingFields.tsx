import { canGroupReceive, type RequestType } from '@tele/contract/requests';
import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ChoiceField, listChoices } from '../../../ui/ChoiceField';
import { FormChoiceField } from '../../../ui/form';
import { Column, Row } from '../../../ui/Layout';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { listGroupChoices, useExpertGroups } from '../../directory/expert-groups';
import { requestStrings } from '../strings';
import { findDefaultStrokeGroupId } from '../stroke/default-group';
import { findDefaultGroupId, type RequestDraft } from './request-draft';
import { draftStrings } from './strings';

/** The type, the target group and the urgency. A stroke alert starts with them collapsed. */
export function RoutingFields(): ReactElement {
  const strings = useStrings(draftStrings);
  const { values: draft } = useFormikContext<RequestDraft>();
  const [isExpanded, setIsExpanded] = useState(draft.type !== 'stroke');
  const targetGroup = useExpertGroups().find((group) => group.id === draft.targetGroupId);
  const [targetChoice] = listGroupChoices(targetGroup ? [targetGroup] : []);
  return (
    <Section>
      {isExpanded || !targetChoice ? (
        <RoutingChoices />
      ) : (
        <Row>
          <Column isFlexible>
            <Row canWrap>
              <Text variant="strong">{targetChoice.label}</Text>
              {targetChoice.accessory}
            </Row>
          </Column>
          <Button label={strings.changeGroup} variant="plain" onPress={() => setIsExpanded(true)} />
        </Row>
      )}
      {draft.type === 'stroke' && targetGroup?.onDuty === false && (
        <Banner
          tone="warning"
          message={
            targetGroup.backupGroupId ? strings.backupWillBeAlerted : strings.offDutyWillBeAlerted
          }
        />
      )}
    </Section>
  );
}

function RoutingChoices(): ReactElement {
  const session = useSession();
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
    const targetGroupId =
      type === 'stroke'
        ? findDefaultStrokeGroupId(session, groups)
        : findDefaultGroupId(groups, type);
    void setValues({ ...draft, type, targetGroupId });
  }

  return (
    <>
      <ChoiceField
        label={strings.type}
        layout="twoColumns"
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
    </>
  );
}
