import type { Page } from '@playwright/test';
import { findButton, findRequestRow } from './app-page';
import { waitUntil } from './wait-until';

export const MEDIA_PERMISSIONS = { permissions: ['camera', 'microphone'] };

const MEDIA_TIMEOUT_MS = 40_000;

/** Keeps each track and peer connection that a room page creates, for the functions below. */
export function observeCallMedia(page: Page) {
  return page.addInitScript(() => {
    if (!location.pathname.startsWith('/pages/call-room')) return;
    const observed = (parent.observedMedia ??= { tracks: [], connections: [] });
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      observed.tracks.push(...stream.getTracks());
      return stream;
    };
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        observed.connections.push(this);
      }
    };
  });
}

export function findRoom(page: Page) {
  return page.frameLocator('iframe[src*=call-room]');
}

/** Starts a video call from the default test patient's request, and accepts it. */
export async function connectConsultation(requester: Page, expert: Page) {
  await findRequestRow(requester).click();
  await findButton(requester, 'Start video').click();
  await findButton(expert, 'Accept').click();
}

/** Lists each track that the page has captured, such as "video live". */
export function listCapturedTracks(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.observedMedia.tracks.map((track) => `${track.kind} ${track.readyState}`),
  );
}

/** Reads the statistics of the latest peer connection, and whether its elements are playing. */
export function readReceivedMedia(page: Page) {
  return findRoom(page)
    .locator('.peer')
    .last()
    .evaluate(async (tile) => {
      const report = await parent.observedMedia.connections.at(-1)?.getStats();
      const stats = [...(report?.values() ?? [])];
      const inbound = stats.filter(({ type }) => type === 'inbound-rtp');
      const transport = stats.find(({ type }) => type === 'transport');
      const pair = report?.get(transport?.selectedCandidatePairId);
      const audio = tile.querySelector('audio');
      return {
        frameCount: inbound.find(({ kind }) => kind === 'video')?.framesDecoded ?? 0,
        audioEnergy: inbound.find(({ kind }) => kind === 'audio')?.totalAudioEnergy ?? 0,
        isVideoPlaying: !tile.querySelector('video').paused,
        isAudioPlaying: !audio.paused && !audio.muted,
        relayProtocol: report?.get(pair?.localCandidateId)?.relayProtocol,
      };
    });
}

/** Waits until `page` has decoded further frames of its peer's video. */
export function waitForRemoteVideo(page: Page) {
  return waitForIncrease(5, async () => {
    const { frameCount, isVideoPlaying } = await readReceivedMedia(page);
    return isVideoPlaying ? frameCount : 0;
  });
}

/** Waits until `page` has played a further beep of its peer's fake microphone. */
export function waitForRemoteAudio(page: Page) {
  return waitForIncrease(0.001, async () => {
    const { audioEnergy, isAudioPlaying } = await readReceivedMedia(page);
    return isAudioPlaying ? audioEnergy : 0;
  });
}

/** Measures from the lowest value seen, because a reconnection resets the counters. */
function waitForIncrease(increase: number, readCounter: () => Promise<number>) {
  let lowestValue = Infinity;
  return waitUntil(async () => {
    const value = await readCounter();
    lowestValue = Math.min(lowestValue, value);
    return value >= lowestValue + increase;
  }, MEDIA_TIMEOUT_MS);
}
