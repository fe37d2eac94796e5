import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeechService } from './createSpeechService';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const native = Speech as unknown as Record<keyof typeof Speech, jest.Mock>;
const isAndroid = Platform.OS === 'android';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
const listSpokenTexts = () => native.speak.mock.calls.map(([text]) => text);

async function emitEvent(name: 'onDone' | 'onStopped') {
  await flushPromises();
  native.speak.mock.lastCall[1][name]();
  await flushPromises();
}

beforeEach(() => {
  jest.resetAllMocks();
  native.getAvailableVoicesAsync.mockResolvedValue([{ language: 'en-GB' }]);
});

it('speaks one utterance at a time and reports each index', async () => {
  const onUtteranceStart = jest.fn();
  const playback = createSpeechService().speak(['One', 'Two'], { rate: 1, onUtteranceStart });

  await emitEvent('onDone');
  await emitEvent('onDone');
  await playback;

  expect(listSpokenTexts()).toEqual(['One', 'Two']);
  expect(onUtteranceStart.mock.calls).toEqual([[0], [1]]);
});

it('passes the rate and the platform’s voice options', async () => {
  void createSpeechService().speak(['One'], { rate: 0.8 });
  await flushPromises();

  expect(native.speak.mock.lastCall[1]).toMatchObject({
    rate: 0.8,
    ...(isAndroid ? { language: 'en' } : { useApplicationAudioSession: false }),
  });
});

it('resolves on stop without waiting for a native event', async () => {
  const speech = createSpeechService();
  const playback = speech.speak(['One'], { rate: 1 });
  await flushPromises();
  native.stop.mockClear();

  speech.stop();

  await expect(playback).resolves.toBeUndefined();
  expect(native.stop).toHaveBeenCalledTimes(1);
});

it('does not continue when a stop is reported as done', async () => {
  const speech = createSpeechService();
  void speech.speak(['One', 'Two'], { rate: 1 });
  await flushPromises();

  speech.stop();
  await emitEvent('onDone');

  expect(listSpokenTexts()).toEqual(['One']);
});

it('ends when the system interrupts an utterance', async () => {
  const playback = createSpeechService().speak(['One', 'Two'], { rate: 1 });

  await emitEvent('onStopped');
  await playback;

  expect(listSpokenTexts()).toEqual(['One']);
});

it('speaks once after a double tap', async () => {
  const speech = createSpeechService();

  void speech.speak(['First tap'], { rate: 1 });
  void speech.speak(['Second tap'], { rate: 1 });
  await flushPromises();

  expect(listSpokenTexts()).toEqual(['Second tap']);
});

it('says nothing when stopped before the engine is ready', async () => {
  const speech = createSpeechService();
  const playback = speech.speak(['One'], { rate: 1 });

  speech.stop();
  await playback;

  expect(native.speak).not.toHaveBeenCalled();
});

it('rejects when an utterance fails', async () => {
  native.speak.mockImplementation((_text, { onError }) => onError(new Error('Synthesis failed')));

  await expect(createSpeechService().speak(['One'], { rate: 1 })).rejects.toThrow(
    'Synthesis failed',
  );
});

it('rejects an empty list of voices, on Android only', async () => {
  native.getAvailableVoicesAsync.mockResolvedValue([]);
  native.speak.mockImplementation((_text, { onDone }) => onDone());

  const [result] = await Promise.allSettled([createSpeechService().speak(['One'], { rate: 1 })]);

  expect(result.status).toBe(isAndroid ? 'rejected' : 'fulfilled');
});
