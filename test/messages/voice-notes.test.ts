import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { encodeVoiceNote, messageRoutes, VOICE_SAMPLE_RATE } from '@tele/contract/messages';
import { messageTable } from '../../app/src/features/messages/tables';
import {
  loadVoiceNote,
  readVoiceDraft,
  saveVoiceDraft,
  sendVoiceDraft,
  voiceDraftTable,
} from '../../app/src/features/messages/voice/voice-notes';
import { outboxTable } from '../../app/src/sync/outbox/entry';
import { uploadTable } from '../../app/src/sync/uploads/upload';
import { startHeadlessApp, type HeadlessApp } from '../support/headless-app';
import { createGroup, sendVoiceNote } from '../support/messages';
import { startRegion, type TestRegion } from '../support/region';
import { signIn, type UserClient } from '../support/user-client';
import { waitUntil } from '../support/wait-until';

const TWO_SECOND_TONE = encodeVoiceNote(
  Float32Array.from({ length: 2 * VOICE_SAMPLE_RATE }, (_value, index) => Math.sin(index / 7)),
);

let region: TestRegion;
let gp: UserClient;
let phone: HeadlessApp;
let conversationId: string;

beforeAll(async () => {
  region = await startRegion();
  gp = await signIn(region, 'gp');
  phone = await startHeadlessApp(region, 'nurse');
});
beforeEach(async () => {
  phone.setOffline(false);
  conversationId = (await createGroup(gp, [phone.session])).id;
  await phone.waitUntilSynced();
});
afterAll(async () => {
  await phone.stop();
  await region.stop();
});

async function recordAndSend() {
  await saveVoiceDraft(phone.session, conversationId, TWO_SECOND_TONE);
  await sendVoiceDraft(phone.session, conversationId);
}

function isTone(bytes: Uint8Array) {
  return Buffer.from(bytes).equals(TWO_SECOND_TONE);
}

test('the recipient gets the same sound, with its duration', async () => {
  const messageId = await sendVoiceNote(gp, conversationId, TWO_SECOND_TONE);
  await phone.waitUntilSynced();

  expect(phone.session.store.getRow(messageTable, messageId).content).toEqual({
    kind: 'voice',
    durationMs: 2000,
  });
  expect(isTone(await loadVoiceNote(phone.session, messageId))).toBe(true);
});

test('a recorded note survives a restart before it is sent', async () => {
  await saveVoiceDraft(phone.session, conversationId, TWO_SECOND_TONE);

  await phone.restart();

  expect(isTone(await readVoiceDraft(phone.session, conversationId))).toBe(true);
});

test('a note that waits in the outbox plays offline', async () => {
  phone.setOffline(true);
  await waitUntil(() => phone.session.connection.getStatus() === 'offline');

  await recordAndSend();

  const [{ input }] = phone.session.store.listRows(outboxTable);
  expect(isTone(await loadVoiceNote(phone.session, input.messageId))).toBe(true);
});

test('the device keeps no sound once the server has the note', async () => {
  await recordAndSend();
  await phone.waitUntilSynced();

  expect(phone.session.store.listRows(uploadTable)).toEqual([]);
  expect(await phone.session.store.readBlob(voiceDraftTable, conversationId)).toBeUndefined();
});

test('storage holds the sound only encrypted', async () => {
  await sendVoiceNote(gp, conversationId, TWO_SECOND_TONE);

  const entries = await readdir(region.standIns.storage.bucket.directory, {
    recursive: true,
    withFileTypes: true,
  });
  const objects = await Promise.all(
    entries
      .filter((entry) => entry.isFile() && entry.name.endsWith('voice'))
      .map((entry) => readFile(path.join(entry.parentPath, entry.name))),
  );
  expect(objects).not.toHaveLength(0);
  expect(Buffer.concat(objects).includes(TWO_SECOND_TONE.subarray(0, 32))).toBe(false);
});

test('a duration that the upload does not have is refused', async () => {
  await expect(sendVoiceNote(gp, conversationId, TWO_SECOND_TONE, 5000)).rejects.toMatchObject({
    details: { durationMs: 'the upload lasts 2000 ms' },
  });
});

test('a signed URL stops working when its holder leaves the group', async () => {
  const messageId = await sendVoiceNote(gp, conversationId, TWO_SECOND_TONE);
  const { url } = await gp.callRoute(messageRoutes.getVoiceNoteUrl, { messageId });

  await gp.sendCommand(messageRoutes.removeConversationMember, {
    conversationId,
    memberId: gp.userId,
  });

  expect((await fetch(region.url + url)).status).toBe(404);
});
