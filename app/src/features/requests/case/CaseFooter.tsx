import {
  isFinalStatus,
  requestRoutes,
  type ReplyKind,
  type RequestRecord,
} from '@tele/contract/requests';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import { Slot } from '../../../runtime/Slot';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useIsPreloaded } from '../../../runtime/visibility';
import { useRow, useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Layout';
import { shortcuts } from '../../../ui/shortcuts';
import { Text } from '../../../ui/Text';
import { isAwaitingOpinion } from '../list/request-summary';
import { getEnqueueOptions } from '../enqueue-options';
import { CloseDialog } from './CaseDialogs';
import { NextCaseButton } from './NextCaseButton';
import { createEmptyReplyDraft, replyDraftTable, saveReplyDraft } from './reply-drafts';
import { ReplyComposer } from './ReplyComposer';
import { caseStrings } from './strings';
import type { CaseData } from './use-case';
import { useIdsWithQueuedOpinion } from './use-queued-opinions';

/** The main actions of a case, or the reply that is being written. */
export function CaseFooter(caseData: CaseData): ReactElement {
  const { request, record, role } = caseData;
  const session = useSession();
  const strings = useStrings(caseStrings);
  const replyDraft = useRow(replyDraftTable, request.id);
  const composing = useAsyncAction((kind: ReplyKind) =>
    saveReplyDraft(session, request.id, createEmptyReplyDraft(kind)),
  );
  const taking = useAsyncAction(() => {
    const input = { requestId: request.id, previousExpertId: record?.assignedExpert?.id ?? null };
    return session.outbox.enqueueCommand(
      requestRoutes.takeRequest,
      input,
      getEnqueueOptions(request),
    );
  });
  const hasQueuedOpinion = useIdsWithQueuedOpinion().includes(request.id);
  if (replyDraft) return <DeferredComposer caseData={caseData} storedDraft={replyDraft} />;

  const isFinished = record !== undefined && isFinalStatus(record.status);
  return (
    <>
      <Banner tone="danger" message={composing.errorMessage ?? taking.errorMessage} />
      {isFinished && (
        <Text variant="caption" color="muted" isCentered>
          {strings.readOnly}
        </Text>
      )}
      <Row canWrap>
        <Slot name="caseAction" props={caseData} />
        {!isFinished && role === 'requester' && (
          <Button
            label={strings.addInfo}
            shortcut={shortcuts.reply}
            isFlexible
            onPress={() => composing.run('info')}
          />
        )}
        {!isFinished && role === 'expert' && record && (
          <ExpertActions
            hasQueuedOpinion={hasQueuedOpinion}
            record={record}
            onTake={taking.run}
            onCompose={composing.run}
          />
        )}
        {role === 'expert' && record && (hasQueuedOpinion || !isAwaitingOpinion(record.status)) && (
          <NextCaseButton />
        )}
      </Row>
    </>
  );
}

/** The composer takes the focus and saves its draft, so it mounts only once the case is open. */
function DeferredComposer(props: ComponentProps<typeof ReplyComposer>): ReactNode {
  return useIsPreloaded() ? null : <ReplyComposer {...props} />;
}

interface ExpertActionsProps {
  record: RequestRecord;
  hasQueuedOpinion: boolean;
  onTake: () => void;
  onCompose: (kind: ReplyKind) => void;
}

function ExpertActions({
  record,
  hasQueuedOpinion,
  onTake,
  onCompose,
}: ExpertActionsProps): ReactElement {
  const { userId } = useSession();
  const strings = useStrings(caseStrings);
  const [isClosing, setIsClosing] = useState(false);
  const owner = record.assignedExpert;
  if (owner && owner.id !== userId) {
    return (
      <Button
        label={strings.takeOver(owner.displayName)}
        variant="secondary"
        isFlexible
        onPress={onTake}
      />
    );
  }
  if (record.status === 'answered') {
    return (
      <>
        <Button
          label={strings.close}
          variant="secondary"
          isFlexible
          onPress={() => setIsClosing(true)}
        />
        {isClosing && <CloseDialog record={record} onDismiss={() => setIsClosing(false)} />}
      </>
    );
  }
  return (
    <>
      <Button
        label={strings.askQuestion}
        variant="secondary"
        isFlexible
        onPress={() => onCompose('question')}
      />
      <Button
        label={strings.reply}
        variant={owner && !hasQueuedOpinion ? 'primary' : 'secondary'}
        shortcut={shortcuts.reply}
        isFlexible
        onPress={() => onCompose('opinion')}
      />
      {!owner && !hasQueuedOpinion && <Button label={strings.take} isFlexible onPress={onTake} />}
    </>
  );
}
