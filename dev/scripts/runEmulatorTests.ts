import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile } from 'node:fs/promises';
import { buildBackendEnvironment } from '../backend/backendEnvironment';
import { startBackend } from '../backend/startBackend';
import { reportScriptError } from '../backend/startupError';
import { warmUpCallables } from '../backend/warmUpCallables';

const ALL_TESTS_PATTERN = '__tests__/(acceptance|functions|integration|rules)/';
const FAILURE_LOG_PATH = 'emulators-debug.log';

/** Runs the tests that need a backend, or those that `jestArguments` select. */
async function runEmulatorTests(jestArguments: string[]): Promise<void> {
  const backend = await startBackend({ ports: 'free' });
  try {
    const jestProcess = spawn(
      process.execPath,
      [
        require.resolve('jest/bin/jest'),
        '--selectProjects',
        'emulator',
        'native',
        // A write to a collection can corrupt a concurrent reply of the Firestore emulator to a
        // client that listens to it ("Received message larger than max"), so files must not overlap.
        '--runInBand',
        ...(jestArguments.length > 0 ? jestArguments : [ALL_TESTS_PATTERN]),
      ],
      {
        env: { ...process.env, ...buildBackendEnvironment(backend.addresses) },
        stdio: 'inherit',
      },
    );
    for (const signal of ['SIGINT', 'SIGTERM'] as const) {
      process.on(signal, () => jestProcess.kill(signal));
    }
    const warmUp = new AbortController();
    const [[exitCode]] = await Promise.all([
      once(jestProcess, 'exit').finally(() => warmUp.abort()),
      warmUpCallables(backend.addresses, warmUp.signal),
    ]);
    if (exitCode !== 0) {
      process.exitCode = 1;
      await copyFile(backend.logPath, FAILURE_LOG_PATH);
      console.error(`The output of the emulators is in ${FAILURE_LOG_PATH}.`);
    }
  } finally {
    await backend.stop();
  }
}

runEmulatorTests(process.argv.slice(2)).catch(reportScriptError);
