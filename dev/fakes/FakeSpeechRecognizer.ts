import type {
  RecognitionHandlers,
  SpeechRecognizer,
} from '../../src/platform/speech/speechRecognizer';

export class FakeSpeechRecognizer implements SpeechRecognizer {
  /** False simulates a phone without a recognition service. */
  isInstalled = true;
  /** The locale of each `start` call. */
  readonly startedLocales: string[] = [];

  private handlers: RecognitionHandlers | null = null;
  private utterance = '';

  get isListening(): boolean {
    return this.handlers !== null;
  }

  /** Appends `words` to the current utterance. They are lost while the recognizer is not listening. */
  speakWords(words: string): void {
    this.utterance = `${this.utterance} ${words}`.trim();
    this.handlers?.onText(this.utterance);
  }

  /** Ends the utterance, as Android does at a pause in speech. */
  endUtterance(): void {
    this.takeHandlers()?.onEnd();
  }

  failRecognition(error = new Error('simulated recognizer failure')): void {
    this.takeHandlers()?.onError(error);
  }

  async isAvailable(): Promise<boolean> {
    return this.isInstalled;
  }

  async start(locale: string, handlers: RecognitionHandlers): Promise<void> {
    this.startedLocales.push(locale);
    this.utterance = '';
    this.handlers = handlers;
  }

  async stop(): Promise<void> {
    this.handlers = null;
  }

  private takeHandlers(): RecognitionHandlers | null {
    const { handlers } = this;
    this.handlers = null;
    return handlers;
  }
}
