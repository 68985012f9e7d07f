import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadWordDecoder } from './wordDecoder';

const directory = mkdtempSync(path.join(tmpdir(), 'kerbline-corpus-'));

afterAll(() => rmSync(directory, { recursive: true }));

test('names a corpus word that has no pronunciation', async () => {
  writeFileSync(
    path.join(directory, 'speech-corpus-en.txt'),
    'pothole on landstrasse',
  );
  writeFileSync(path.join(directory, 'speech-pronunciations-en.txt'), '');
  await expect(loadWordDecoder(directory)).rejects.toThrow(
    'lacks the corpus words: landstrasse',
  );
});
