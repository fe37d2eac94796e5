import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechService } from './SpeechService';

const VOICE_OPTIONS = Platform.select<Speech.SpeechOptions>({
  // Android would use the phone's language, and does not parse a region such as `en-GB`.
  android: { language: 'en' },
  // A system-managed audio session lowers other audio while speaking.
  ios: { useApplicationAudioSession: false },
});

/** `Speech.stop` cannot cancel an utterance that Android queued while its engine was starting. */
async function waitForEngine(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const voices = await Speech.getAvailableVoicesAsync();
  if (voices.length === 0) throw new Error('The text-to-speech engine has no voices');
}

function speakUtterance(text: string, rate: number, playback: AbortController): Promise<void> {
  return new Promise((resolve, reject) => {
    // The callback that follows `Speech.stop` differs by platform, so the signal settles first.
    playback.signal.addEventListener('abort', () => resolve());
    Speech.speak(text, {
      ...VOICE_OPTIONS,
      rate,
      onDone: () => resolve(),
      onStopped: () => playback.abort(),
      onError: reject,
    });
  });
}

export function createSpeechService(): SpeechService {
  let currentPlayback: AbortController | undefined;

  return {
    async speak(utterances, { rate, onUtteranceStart }) {
      currentPlayback?.abort();
      const playback = new AbortController();
      currentPlayback = playback;
      await Speech.stop();
      await waitForEngine();
      for (const [index, text] of utterances.entries()) {
        if (playback.signal.aborted) return;
        onUtteranceStart?.(index);
        await speakUtterance(text, rate, playback);
      }
    },

    stop() {
      currentPlayback?.abort();
      void Speech.stop();
    },
  };
}
