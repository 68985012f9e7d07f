export interface RecognitionHandlers {
  /** The whole text of this utterance so far. */
  onText(text: string): void;
  /** The recognizer ended the utterance by itself, for example at a pause or after silence. */
  onEnd(): void;
  onError(error: Error): void;
}

/** The OS recognizer. It yields no audio and must not run beside the AudioRecorder. */
export interface SpeechRecognizer {
  /** On iOS this asks for the `speechRecognition` permission if the user has not decided yet. */
  isAvailable(): Promise<boolean>;
  /** `locale` is a BCP 47 tag. */
  start(locale: string, handlers: RecognitionHandlers): Promise<void>;
  /** Resolves after the final `onText`; no handler is called afterwards. */
  stop(): Promise<void>;
}
