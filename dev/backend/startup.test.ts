import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { assertPortsFree, listenOnLoopback } from './ports';
import { assertBackendPrerequisites } from './prerequisites';

jest.mock('node:child_process');

test.each([
  ['java', /^Java is not on PATH: .*$/],
  ['firebase', /^The Firebase CLI is not on PATH: .*$/],
])('names a missing %s in one line', (missingCommand, expectedMessage) => {
  (spawnSync as jest.Mock).mockImplementation(command => ({
    status: command.includes(missingCommand) ? 127 : 0,
  }));
  expect(assertBackendPrerequisites).toThrow(expectedMessage);
});

test('names a busy port and its service', async () => {
  const server = createServer().unref();
  const port = await listenOnLoopback(server, 0);
  await expect(assertPortsFree({ firestore: port })).rejects.toThrow(
    `Port ${port} (firestore) is in use`,
  );
  server.close();
});
