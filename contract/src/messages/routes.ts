import * as z from 'zod';
import { defineCommand, defineRoute } from '../api';
import { createRequiredTextSchema, idSchema } from '../common';
import { signedUrlInput, signedUrlSchema } from '../media';
import { conversationSchema, MAX_GROUP_MEMBERS } from './conversation';
import { messageSchema } from './message';
import { MAX_VOICE_NOTE_MS, MIN_VOICE_NOTE_MS, VOICE_MEDIA_TYPE } from './voice-note';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_GROUP_TITLE_LENGTH = 80;
export const MESSAGE_PAGE_SIZE = 50;

const invitedIdsSchema = z
  .array(idSchema)
  .min(1, 'required')
  .max(MAX_GROUP_MEMBERS - 1, 'tooManyMembers');

export const messageRoutes = {
  openPairConversation: defineRoute({
    name: 'openPairConversation',
    summary: 'Return the one conversation of the caller with userId, creating it if needed',
    method: 'PUT',
    path: '/api/conversations/pairs/:userId',
    access: 'clinician',
    input: { userId: idSchema },
    output: conversationSchema,
  }),
  createGroupConversation: defineRoute({
    name: 'createGroupConversation',
    summary: 'Create a group of the caller and memberIds; a repeat returns the same group',
    method: 'PUT',
    path: '/api/conversations/groups/:conversationId',
    access: 'clinician',
    hasStrictRateLimit: true,
    input: {
      conversationId: idSchema,
      title: createRequiredTextSchema(MAX_GROUP_TITLE_LENGTH),
      memberIds: invitedIdsSchema,
    },
    output: conversationSchema,
  }),
  addConversationMembers: defineCommand({
    name: 'addConversationMembers',
    summary: 'Add members to a group; they see only the messages from then on',
    path: '/api/conversations/:conversationId/members',
    input: { conversationId: idSchema, memberIds: invitedIdsSchema },
  }),
  removeConversationMember: defineCommand({
    name: 'removeConversationMember',
    summary: 'Remove the caller or another member from a group, which ends their access to it',
    path: '/api/conversations/:conversationId/members/:memberId/remove',
    input: { conversationId: idSchema, memberId: idSchema },
  }),
  listMessages: defineRoute({
    name: 'listMessages',
    summary: 'Read the latest page of messages, or the page before a position, newest first',
    method: 'GET',
    path: '/api/conversations/:conversationId/messages',
    access: 'clinician',
    input: {
      conversationId: idSchema,
      beforePosition: z.coerce.number<number>().pipe(z.int32().min(1)).optional(),
    },
    output: z.object({ messages: z.array(messageSchema) }),
  }),
  sendMessage: defineCommand({
    name: 'sendMessage',
    summary: 'Send a text message',
    path: '/api/conversations/:conversationId/messages',
    input: {
      conversationId: idSchema,
      messageId: idSchema,
      body: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
    },
  }),
  sendVoiceNote: defineCommand({
    name: 'sendVoiceNote',
    summary: `Send a verified upload of ${VOICE_MEDIA_TYPE} as a voice note`,
    path: '/api/conversations/:conversationId/voice-notes',
    input: {
      conversationId: idSchema,
      messageId: idSchema,
      uploadId: idSchema,
      durationMs: z.int().min(MIN_VOICE_NOTE_MS).max(MAX_VOICE_NOTE_MS, 'tooLong'),
    },
  }),
  getVoiceNoteUrl: defineRoute({
    name: 'getVoiceNoteUrl',
    summary: 'Get a short-lived signed URL of a voice note',
    method: 'GET',
    path: '/api/voice-notes/:messageId/url',
    access: 'clinician',
    input: { messageId: idSchema },
    output: signedUrlSchema,
  }),
  downloadVoiceNote: defineRoute({
    name: 'downloadVoiceNote',
    summary: 'Read the sound of a voice note through its signed URL',
    method: 'GET',
    path: '/api/voice-notes/:messageId',
    access: 'credential',
    input: { ...signedUrlInput, messageId: idSchema },
    output: z.unknown(),
    responseMediaType: VOICE_MEDIA_TYPE,
  }),
  markConversationRead: defineCommand({
    name: 'markConversationRead',
    summary: 'Record that the caller had the messages up to position on screen',
    path: '/api/conversations/:conversationId/read',
    input: { conversationId: idSchema, position: z.int32().min(1) },
  }),
};
