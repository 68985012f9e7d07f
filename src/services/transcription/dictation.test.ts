import { createStore } from 'zustand/vanilla';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { flushPromises, VirtualClock } from '../../../dev/fakes/VirtualClock';
import { createDictation } from './dictation';

function createTarget(workOrderId) {
  const target = {
    workOrderId,
    texts: [],
    voiceNote: null,
    hasAudio: () => target.voiceNote !== null,
    appendText: text => target.texts.push(text),
    attachAudio: voiceNote => Object.assign(target, { voiceNote }),
  };
  return target;
}

function createFixture({ connection = 'cellular', voiceLang = 'en-GB' } = {}) {
  const clock = new VirtualClock();
  const platform = createFakePlatform({ clock });
  platform.network.setState({ connection });
  const settings = createStore(() => ({ voiceLang }));
  const dictation = createDictation(
    { platform, settings },
    async () => 'note.wav',
  );
  return { ...platform, clock, dictation, target: createTarget('order') };
}

describe('online', () => {
  test('shows the text while the user speaks', async () => {
    const { dictation, speechRecognizer, target } = createFixture();
    await dictation.start(target);

    speechRecognizer.speakWords('deep pothole');

    expect(dictation.store.getState().note.partialText).toBe('deep pothole');
  });

  test('listens in the voice language', async () => {
    const { dictation, speechRecognizer, target } = createFixture({
      voiceLang: 'fr-FR',
    });

    await dictation.start(target);

    expect(speechRecognizer.startedLocales).toEqual(['fr-FR']);
  });

  test('a pause in speech does not end the note', async () => {
    const { dictation, speechRecognizer, target } = createFixture();
    await dictation.start(target);
    speechRecognizer.speakWords('deep pothole');
    speechRecognizer.endUtterance();
    await flushPromises();
    speechRecognizer.speakWords('in the bus bay');

    await dictation.stop();

    expect(target.texts).toEqual(['deep pothole', 'in the bus bay']);
  });

  test.each([
    [29_999, true],
    [30_000, false],
  ])('after %d ms, listening is %s', async (elapsedMs, expected) => {
    const { clock, dictation, speechRecognizer, target } = createFixture();
    await dictation.start(target);

    await clock.advanceBy(elapsedMs);

    expect(speechRecognizer.isListening).toBe(expected);
  });

  test('a second note leaves the first its own text', async () => {
    const { dictation, speechRecognizer, target } = createFixture();
    const nextTarget = createTarget('nextOrder');
    await dictation.start(target);
    speechRecognizer.speakWords('pothole');

    await dictation.start(nextTarget);
    speechRecognizer.speakWords('bent sign');
    await dictation.stop();

    expect([target.texts, nextTarget.texts]).toEqual([
      ['pothole'],
      ['bent sign'],
    ]);
  });

  test('keeps the text and records the rest when the recognizer fails', async () => {
    const { clock, dictation, speechRecognizer, target } = createFixture();
    await dictation.start(target);
    speechRecognizer.speakWords('deep pothole');
    await clock.advanceBy(10_000);

    speechRecognizer.failRecognition();
    await flushPromises();
    await clock.advanceBy(20_000);

    expect(target).toMatchObject({
      texts: ['deep pothole'],
      voiceNote: { durationMs: 20_000, transcription: 'pending' },
    });
  });

  test('keeps the text when the app goes to the background', async () => {
    const { dictation, lifecycle, speechRecognizer, target } = createFixture();
    await dictation.start(target);
    speechRecognizer.speakWords('deep pothole');

    lifecycle.setState({ isForeground: false });
    await flushPromises();

    expect(target.texts).toEqual(['deep pothole']);
  });

  test('records when the phone has no recognizer', async () => {
    const { audioRecorder, dictation, speechRecognizer, target } =
      createFixture();
    speechRecognizer.isInstalled = false;

    await dictation.start(target);

    expect(audioRecorder.isRecording).toBe(true);
  });
});

describe('offline', () => {
  test.each([
    ['en-GB', 'pending'],
    ['de-DE', 'none'],
  ])(
    'attaches audio in %s with transcription %s',
    async (language, transcription) => {
      const { clock, dictation, target } = createFixture({
        connection: 'none',
        voiceLang: language,
      });
      await dictation.start(target);
      await clock.advanceBy(4000);

      await dictation.stop();

      expect(target.voiceNote).toEqual({
        key: 'note.wav',
        language,
        durationMs: 4000,
        transcription,
      });
    },
  );

  test('refuses to replace an existing recording', async () => {
    const { dictation, target } = createFixture({ connection: 'none' });
    target.voiceNote = { key: 'earlier.wav' };

    await dictation.start(target);

    expect(dictation.store.getState()).toEqual({
      note: null,
      problem: { workOrderId: 'order', cause: 'hasAudio' },
    });
  });

  test('reports a microphone that does not start', async () => {
    const { audioRecorder, dictation, target } = createFixture({
      connection: 'none',
    });
    audioRecorder.startError = new Error('microphone is in use');

    await dictation.start(target);

    expect(dictation.store.getState()).toEqual({
      note: null,
      problem: { workOrderId: 'order', cause: 'failed' },
    });
  });
});
