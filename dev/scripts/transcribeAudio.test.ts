import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  buildWav,
  readVoiceNote,
  VOICE_NOTE_TEXT,
} from '../../__tests__/support/testAudio';

const directory = mkdtempSync(path.join(tmpdir(), 'kerbline-audio-'));
const filePath = path.join(directory, 'note.wav');

afterAll(() => rmSync(directory, { recursive: true }));

function runScript(content) {
  writeFileSync(filePath, content);
  const scriptPath = path.join(__dirname, 'transcribeAudio.ts');
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', scriptPath, filePath],
    { encoding: 'utf8' },
  );
}

test('prints the transcript of a voice note', () => {
  expect(runScript(readVoiceNote())).toMatchObject({
    status: 0,
    stdout: `${VOICE_NOTE_TEXT}\n`,
    stderr: '',
  });
});

test('prints nothing for silence', () => {
  expect(runScript(buildWav(new Int16Array(16_000)))).toMatchObject({
    status: 0,
    stdout: '',
  });
});

test('names a file that is not a WAV', () => {
  expect(runScript('text')).toMatchObject({
    status: 1,
    stderr: `${filePath}: the audio is not a WAV file\n`,
  });
});
