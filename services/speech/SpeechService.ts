export interface SpeechOptions {
  rate: number;
  /** Called with the index in `utterances` as each one starts. */
  onUtteranceStart?: (index: number) => void;
}

export interface SpeechService {
  /**
   * Stops any current playback, then speaks `utterances` in order. Resolves when they end or are
   * stopped, and rejects if the phone cannot speak.
   */
  speak(utterances: readonly string[], options: SpeechOptions): Promise<void>;
  stop(): void;
}
