import { hasOfflineTranscription } from '@kerbline/contract';
import { formatConfidentText } from './confidentText';
import type { SpeechEngine } from './speechEngine';
import { splitIntoUtterances } from './utterances';
import { loadWordDecoder } from './wordDecoder';

export async function loadSoundSwallowerEngine(
  modelDirectory: string,
): Promise<SpeechEngine> {
  const decodeWords = await loadWordDecoder(modelDirectory);
  return {
    async transcribe(samples, language) {
      if (!hasOfflineTranscription(language)) {
        return '';
      }
      return formatConfidentText(splitIntoUtterances(samples).map(decodeWords));
    },
  };
}
