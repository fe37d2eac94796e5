import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useAppContext } from './useAppStore';
import { useKeepAwakeWhileFocused } from './useKeepAwakeWhileFocused';

export interface ReadAloud {
  /** The index of the utterance being spoken, or `null` when silent. */
  utteranceIndex: number | null;
  hasFailed: boolean;
  /** `rate` defaults to the user's setting. */
  speak: (utterances: readonly string[], rate?: number) => Promise<void>;
  stop: () => void;
}

/** Speech that stops when the screen loses focus or the app leaves the foreground. */
export function useReadAloud(): ReadAloud {
  const { store, services } = useAppContext();
  const { speech } = services;
  const [utteranceIndex, setUtteranceIndex] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const activePlayback = useRef<symbol | null>(null);

  // Auto-lock would send the app to the background in the middle of a reading.
  useKeepAwakeWhileFocused(utteranceIndex !== null);

  const stop = useCallback(() => {
    if (!activePlayback.current) return;
    activePlayback.current = null;
    speech.stop();
    setUtteranceIndex(null);
  }, [speech]);

  async function speak(utterances: readonly string[], rate?: number): Promise<void> {
    const playback = Symbol('playback');
    const playbackRate = rate ?? store.getState().settings.speechRate;
    activePlayback.current = playback;
    setHasFailed(false);
    setUtteranceIndex(0);
    try {
      await speech.speak(utterances, {
        rate: playbackRate,
        onUtteranceStart: (index) => {
          if (activePlayback.current === playback) setUtteranceIndex(index);
        },
      });
    } catch {
      if (activePlayback.current === playback) setHasFailed(true);
    }
    if (activePlayback.current === playback) stop();
  }

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'background') stop();
      });
      return () => {
        subscription.remove();
        stop();
      };
    }, [stop]),
  );

  return { utteranceIndex, hasFailed, speak, stop };
}
