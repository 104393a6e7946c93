import { randomUUID } from 'node:crypto';
import {
  createGroupConversation,
  openPairConversation,
} from '../../server/src/messages/commands/create-conversation';
import { markConversationRead } from '../../server/src/messages/commands/mark-read';
import { sendMessage } from '../../server/src/messages/commands/send-message';
import type { AccountName } from './directory';
import { createSampleWork, type SampleRegion } from './insert-cases';

interface SampleConversation {
  title?: string;
  members: [creator: AccountName, colleague: AccountName, ...others: AccountName[]];
  messages: [sender: AccountName, minutesAgo: number, body: string][];
}

const CREATED_MINUTES_AGO = 3000;

const sampleConversations: SampleConversation[] = [
  {
    members: ['emergency', 'neurologist'],
    messages: [
      ['emergency', 1520, 'Thank you for last night. Did the transfer go well?'],
      ['neurologist', 1490, 'Yes, he arrived at 02:40 and is already walking.'],
      ['emergency', 35, 'Our CT scanner is back in service from today.'],
    ],
  },
  {
    members: ['nurse', 'gp'],
    messages: [
      ['nurse', 200, 'Could you see two more residents on Thursday?'],
      ['gp', 95, 'Of course. I will be there at 14:00.'],
    ],
  },
  {
    members: ['dermatologist', 'nurse'],
    messages: [['dermatologist', 1600, 'For wound photos, a ruler in the frame helps a lot.']],
  },
  {
    title: 'Stroke network',
    members: ['neurologist', 'neurologist2', 'backup', 'emergency'],
    messages: [
      ['neurologist', 2900, 'The case review moves to Friday at 08:30.'],
      ['backup', 2850, 'Noted. I will join from Brémont.'],
      ['neurologist2', 60, 'I can take the Saturday shift if anyone wants to swap.'],
    ],
  },
];

export async function insertSampleMessages(region: SampleRegion): Promise<void> {
  for (const sample of sampleConversations) {
    const { id: conversationId } = await createConversation(region, sample);
    for (const [index, [sender, minutesAgo, body]] of sample.messages.entries()) {
      const work = createSampleWork(region.work, region.ids, sender, minutesAgo);
      await markConversationRead(work, { conversationId, position: index });
      await sendMessage(work, { conversationId, messageId: randomUUID() }, { kind: 'text', body });
    }
  }
}

function createConversation(
  { work, ids }: SampleRegion,
  { title, members }: SampleConversation,
): Promise<{ id: string }> {
  const [creator, colleague] = members;
  const creatorWork = createSampleWork(work, ids, creator, CREATED_MINUTES_AGO);
  if (!title) return openPairConversation(creatorWork, { userId: ids.userIds[colleague] });
  const memberIds = members.map((member) => ids.userIds[member]);
  return createGroupConversation(creatorWork, { conversationId: randomUUID(), title, memberIds });
}
