import { VOICE_SAMPLE_RATE } from '@tele/contract/messages';
import { VoicePlayer } from './voice-player';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createPlayer() {
  const playbacks = [];
  const player = new VoicePlayer({
    startPlayback(samples) {
      const startedAtMs = Date.now();
      const playback = { sampleCount: samples.length, isStopped: false };
      playbacks.push(playback);
      return {
        getElapsedMs: () => Date.now() - startedAtMs,
        stop: () => (playback.isStopped = true),
      };
    },
  });
  return { player, playbacks };
}

function buildNote(id: string) {
  return { id, durationMs: 2000, loadBytes: async () => new Uint8Array(2 * VOICE_SAMPLE_RATE) };
}

test('playing from a position skips the sound before it', async () => {
  const { player, playbacks } = createPlayer();

  await player.playNote(buildNote('first'), 1500);

  expect(playbacks).toMatchObject([{ sampleCount: VOICE_SAMPLE_RATE / 2 }]);
});

test('a note that has ended returns to its start', async () => {
  const { player } = createPlayer();
  await player.playNote(buildNote('first'), 0);

  jest.advanceTimersByTime(3000);

  expect(player.state.getState()).toMatchObject({ status: 'paused', positionMs: 0 });
});

test('starting a note stops the previous one', async () => {
  const { player, playbacks } = createPlayer();

  await player.playNote(buildNote('first'), 0);
  await player.playNote(buildNote('second'), 0);

  expect(playbacks).toMatchObject([{ isStopped: true }, { isStopped: false }]);
});

test('a note that is paused while it downloads does not start', async () => {
  const { player, playbacks } = createPlayer();
  const playing = player.playNote(buildNote('first'), 0);

  player.pausePlayback();
  await playing;

  expect(playbacks).toEqual([]);
});
