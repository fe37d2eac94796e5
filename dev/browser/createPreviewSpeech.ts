import { createSpeechService } from '@/services/speech/createSpeechService';
import type { SpeechService } from '@/services/speech/SpeechService';

const WORD_DURATION_MS = 350;

/** Makes no sound, but reports each utterance at about the pace of a voice. */
function createSilentSpeech(): SpeechService {
  let currentPlayback: AbortController | undefined;
  return {
    async speak(utterances, { rate, onUtteranceStart }) {
      currentPlayback?.abort();
      currentPlayback = new AbortController();
      const { signal } = currentPlayback;
      for (const [index, text] of utterances.entries()) {
        if (signal.aborted) return;
        onUtteranceStart?.(index);
        await new Promise((resolve) => {
          signal.addEventListener('abort', resolve);
          setTimeout(resolve, (text.split(' ').length * WORD_DURATION_MS) / rate);
        });
      }
    },
    stop: () => currentPlayback?.abort(),
  };
}

/** Uses the browser's voices, or silent playback where it has none, as in headless Chromium. */
export function createPreviewSpeech(): SpeechService {
  const audibleSpeech = createSpeechService();
  const silentSpeech = createSilentSpeech();
  // A browser starts loading its voices on the first request for them.
  speechSynthesis.getVoices();
  return {
    speak: (utterances, options) =>
      (speechSynthesis.getVoices().length > 0 ? audibleSpeech : silentSpeech).speak(
        utterances,
        options,
      ),
    stop() {
      audibleSpeech.stop();
      silentSpeech.stop();
    },
  };
}
