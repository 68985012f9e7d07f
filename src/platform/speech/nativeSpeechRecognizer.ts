import Voice, {
  type SpeechErrorEvent,
  type SpeechResultsEvent,
} from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { createSerialQueue } from '../../utils/serialQueue';
import type { Clock } from '../clock/clock';
import type { RecognitionHandlers, SpeechRecognizer } from './speechRecognizer';

const FINAL_RESULT_TIMEOUT_MS = 2000;
/**
 * Both platforms report silence as an error whose message is "<number>/<text>": Android as
 * ERROR_SPEECH_TIMEOUT or ERROR_NO_MATCH, iOS as "Retry" or "No speech detected".
 */
const ANDROID_SILENCE_PATTERN = /^(6|7)\//;
const IOS_SILENCE_PATTERN = /^(203|1110)\//;

export function createNativeSpeechRecognizer(clock: Clock): SpeechRecognizer {
  const isAndroid = Platform.OS === 'android';
  const silencePattern = isAndroid
    ? ANDROID_SILENCE_PATTERN
    : IOS_SILENCE_PATTERN;
  let handlers: RecognitionHandlers | null = null;
  /** `Voice.destroy` removes the event listeners when it completes, so `Voice.start` must wait for it. */
  const enqueueCall = createSerialQueue();
  let finalResult: Promise<void> | null = null;

  function closeUtterance(): RecognitionHandlers | null {
    const closedHandlers = handlers;
    handlers = null;
    finalResult = null;
    void enqueueCall(() => Voice.destroy());
    return closedHandlers;
  }

  /** Android sends empty partial results, which must not erase the text. */
  function handleText({ value }: SpeechResultsEvent): void {
    if (value?.[0]) {
      handlers?.onText(value[0]);
    }
  }

  function handleError({ error }: SpeechErrorEvent): void {
    const message = error?.message ?? `code ${error?.code}`;
    if (silencePattern.test(message)) {
      closeUtterance()?.onEnd();
    } else {
      closeUtterance()?.onError(
        new Error(`speech recognition failed: ${message}`),
      );
    }
  }

  function requestFinalResult({ onText }: RecognitionHandlers): Promise<void> {
    return new Promise(resolve => {
      const cancelTimeout = clock.setTimeout(
        () => closeUtterance()?.onEnd(),
        FINAL_RESULT_TIMEOUT_MS,
      );
      const finishStop = (): void => {
        cancelTimeout();
        resolve();
      };
      handlers = { onText, onEnd: finishStop, onError: finishStop };
      void enqueueCall(() => Voice.stop());
    });
  }

  Voice.onSpeechError = handleError;
  if (isAndroid) {
    // `onSpeechEnd` precedes the final result, which is the only `onSpeechResults` event.
    Voice.onSpeechPartialResults = handleText;
    Voice.onSpeechResults = event => {
      handleText(event);
      closeUtterance()?.onEnd();
    };
  } else {
    Voice.onSpeechResults = handleText;
    Voice.onSpeechEnd = () => closeUtterance()?.onEnd();
  }

  async function stop(): Promise<void> {
    if (handlers) {
      finalResult ??= requestFinalResult(handlers);
      await finalResult;
    }
    // The microphone is free for the AudioRecorder only after the queued `Voice.destroy`.
    await enqueueCall(async () => {});
  }

  return {
    isAvailable: async () => Boolean(await Voice.isAvailable()),
    async start(locale, utteranceHandlers) {
      if (handlers) {
        await stop();
      }
      handlers = utteranceHandlers;
      try {
        await enqueueCall(() =>
          Voice.start(locale, {
            EXTRA_MAX_RESULTS: 1,
            REQUEST_PERMISSIONS_AUTO: false,
          }),
        );
      } catch (error) {
        // A pending `stop` closes the utterance itself.
        if (handlers === utteranceHandlers) {
          closeUtterance();
        }
        throw error;
      }
    },
    stop,
  };
}
