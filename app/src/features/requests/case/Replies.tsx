import { requestRoutes, type NewReply } from '@tele/contract/requests';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { Slot } from '../../../runtime/Slot';
import { useOutboxEntries } from '../../../sync/hooks';
import { Badge } from '../../../ui/Badge';
import { Column, Row } from '../../../ui/Layout';
import { ScrollAnchor } from '../../../ui/ScrollAnchor';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { DeliveryStatus } from '../../outbox/DeliveryStatus';
import { requestStrings } from '../strings';
import { EditReplyButton } from './EditReplyButton';
import { caseStrings } from './strings';
import type { CaseData } from './use-case';

export function Replies({ request, record, role }: CaseData): ReactNode {
  const strings = useStrings(caseStrings);
  const { formatDateTime } = useDateFormats();
  const replies = record?.replies ?? [];
  const pendingEntries = useOutboxEntries(requestRoutes.addReply).filter(
    ({ input }) =>
      input.requestId === request.id && !replies.some(({ id }) => id === input.reply.id),
  );
  const cards = [
    ...replies.map((reply) => (
      <ReplyCard key={reply.id} requestId={request.id} reply={reply}>
        <Text
          variant="caption"
          color="muted"
        >{`${reply.author.displayName} · ${formatDateTime(reply.createdAt)}`}</Text>
        {reply.isLate && <Badge tone="warning" label={strings.lateReply} />}
      </ReplyCard>
    )),
    ...pendingEntries.map((entry) => (
      <ReplyCard key={entry.input.reply.id} requestId={request.id} reply={entry.input.reply}>
        <DeliveryStatus entry={entry}>
          {entry.state === 'rejected' && <EditReplyButton entry={entry} />}
        </DeliveryStatus>
      </ReplyCard>
    )),
  ];
  // A requester who opens an unread case has come for its last reply. An expert reads from the top.
  const [seenCount] = useState(
    role === 'requester' && record && record.readVersion < record.version ? 0 : cards.length,
  );
  if (cards.length === 0) return null;

  return (
    <Section title={strings.replies}>
      {cards.slice(0, -1)}
      <ScrollAnchor trigger={cards.length} isEnabled={cards.length > seenCount}>
        {cards.at(-1)}
      </ScrollAnchor>
    </Section>
  );
}

function ReplyCard({
  requestId,
  reply,
  children,
}: PropsWithChildren<{ requestId: string; reply: NewReply }>): ReactElement {
  const styles = useStyles();
  const { replyKinds } = useStrings(caseStrings);
  const { conclusions } = useStrings(requestStrings);
  return (
    <Column gap="xs" style={[styles.card, reply.kind === 'opinion' && styles.opinion]}>
      <Row canWrap>
        <Text variant="label">{replyKinds[reply.kind]}</Text>
        {reply.conclusion && (
          <Badge
            tone={reply.conclusion === 'transfer' ? 'warning' : 'success'}
            label={conclusions[reply.conclusion]}
          />
        )}
      </Row>
      <Text selectable>{reply.text}</Text>
      <Slot name="replyContent" props={{ requestId, reply }} />
      {children}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.background },
  opinion: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.surface },
}));
