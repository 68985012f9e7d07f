import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const COMPLETE_CONFIG = JSON.stringify(
  {
    firebase: { apiKey: 'key', appId: '1:1:web:1', projectId: 'roads' },
    functionsRegion: 'europe-west1',
  },
  null,
  2,
);

function runConfigCheck(configText?) {
  const directory = mkdtempSync(path.join(tmpdir(), 'kerbline-config-'));
  if (configText !== undefined) {
    writeFileSync(path.join(directory, 'kerbline.config.json'), configText);
  }
  const result = spawnSync(
    path.resolve('node_modules/.bin/tsx'),
    [path.resolve('scripts/checkReleaseConfig.ts')],
    {
      cwd: directory,
      encoding: 'utf8',
    },
  );
  rmSync(directory, { recursive: true });
  return result;
}

test.each([
  ['no configuration', undefined, 'kerbline.config.json is missing'],
  [
    'the unedited example',
    readFileSync('kerbline.config.example.json'),
    'firebase.apiKey, firebase.appId, firebase.projectId',
  ],
  ['malformed JSON', '{ apiKey: "key" }', 'kerbline.config.json'],
])(
  'stops a release build with %s',
  (_description, configText, expectedMessage) => {
    expect(runConfigCheck(configText)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  },
);

test.each([
  ['plain text', COMPLETE_CONFIG],
  [
    'a byte order mark and CRLF',
    `\uFEFF${COMPLETE_CONFIG.replaceAll('\n', '\r\n')}`,
  ],
])(
  'accepts a complete configuration saved with %s',
  (_description, configText) => {
    expect(runConfigCheck(configText).status).toBe(0);
  },
);
