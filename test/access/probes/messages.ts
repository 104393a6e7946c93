import { randomUUID } from 'node:crypto';
import { isCommandRoute } from '@tele/contract/api';
import { directoryRoutes } from '@tele/contract/directory';
import { messageRoutes } from '@tele/contract/messages';
import { createGroup, openPair, sendText, sendVoiceNote } from '../../support/messages';
import { CANARY, type AccessProbe } from '../scenario';

/** The outsider aims `route` at a group of the requester and the expert. */
function probeGroupRoute(route, buildInput = () => ({})): AccessProbe {
  return {
    route,
    expected: 404,
    async callAsOutsider(scenario) {
      const { requester, expert, outsider } = scenario;
      const { id: conversationId } = await createGroup(requester, [expert], CANARY);
      await sendText(requester, conversationId, CANARY);
      const input = { conversationId, ...(await buildInput(scenario, conversationId)) };
      return isCommandRoute(route)
        ? outsider.sendCommand(route, input)
        : outsider.callRoute(route, input);
    },
  };
}

export const probes: AccessProbe[] = [
  probeGroupRoute(messageRoutes.listMessages),
  probeGroupRoute(messageRoutes.sendMessage, () => ({ messageId: randomUUID(), body: 'Hello' })),
  probeGroupRoute(messageRoutes.markConversationRead, () => ({ position: 1 })),
  probeGroupRoute(messageRoutes.addConversationMembers, ({ outsider }) => ({
    memberIds: [outsider.userId],
  })),
  probeGroupRoute(messageRoutes.removeConversationMember, ({ expert }) => ({
    memberId: expert.userId,
  })),
  probeGroupRoute(messageRoutes.createGroupConversation, ({ expert }) => ({
    title: 'Same id',
    memberIds: [expert.userId],
  })),
  probeGroupRoute(messageRoutes.getVoiceNoteUrl, async ({ requester }, conversationId) => ({
    messageId: await sendVoiceNote(requester, conversationId),
  })),
  {
    route: messageRoutes.sendVoiceNote,
    expected: 404,
    callAsOutsider: async ({ requester, expert, outsider }) =>
      sendVoiceNote(outsider, (await openPair(requester, expert)).id),
  },
  {
    route: messageRoutes.downloadVoiceNote,
    expected: 401,
    async callAsOutsider({ requester, expert, outsider }) {
      const foreignId = await sendVoiceNote(requester, (await openPair(requester, expert)).id);
      const ownId = await sendVoiceNote(outsider, (await openPair(outsider, expert)).id);
      const { url } = await outsider.callRoute(messageRoutes.getVoiceNoteUrl, { messageId: ownId });
      return outsider.callRoute(
        messageRoutes.downloadVoiceNote,
        {},
        { url: url.replace(ownId, foreignId) },
      );
    },
  },
  {
    route: messageRoutes.openPairConversation,
    expected: 'ownDataOnly',
    async callAsOutsider({ requester, expert, outsider }) {
      await sendText(requester, (await openPair(requester, expert)).id, CANARY);
      return openPair(outsider, requester);
    },
  },
  {
    route: directoryRoutes.searchDirectory,
    expected: 'ownDataOnly',
    callAsOutsider: ({ outsider }) =>
      outsider.callRoute(directoryRoutes.searchDirectory, { search: CANARY }),
  },
];
