import { useState, type ReactElement } from 'react';
import { ActionButton } from './ActionButton';
import type { PhoneProps } from './PanelCard';

export function HandsFreeControls({ phone }: PhoneProps): ReactElement {
  const { audioRecorder, hardwareKeys, speechRecognizer } = phone.platform;
  const [words, setWords] = useState('Deep pothole in the right lane');

  function pressButton(): string | void {
    hardwareKeys.pressKey();
    if (phone.services.settings.getState().btButtonId === null) {
      return 'The app ignores it until you pair it: Settings, “Pair new”.';
    }
  }

  function speakWords(): string | void {
    if (!speechRecognizer.isListening) {
      return 'The recognizer is not listening. Start a voice note while online.';
    }
    speechRecognizer.speakWords(words);
  }

  async function selectAudio(file: File | undefined): Promise<void> {
    audioRecorder.wavBytes = file
      ? new Uint8Array(await file.arrayBuffer())
      : null;
  }

  return (
    <>
      <ActionButton label="Press the Bluetooth button" onRun={pressButton} />
      <label>
        Speech
        <input value={words} onChange={event => setWords(event.target.value)} />
      </label>
      <ActionButton label="Speak" onRun={speakWords} />
      <label>
        Audio of an offline note (16 kHz mono WAV)
        <input
          type="file"
          accept=".wav"
          onChange={event => selectAudio(event.target.files?.[0])}
        />
      </label>
    </>
  );
}
