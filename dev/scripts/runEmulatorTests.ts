import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile } from 'node:fs/promises';
import { buildBackendEnvironment } from '../backend/backendEnvironment';
import { startBackend } from '../backend/startBackend';
import { reportScriptError } from '../backend/startupError';

const FAILURE_LOG_PATH = 'emulators-debug.log';

/** Runs the Jest projects that need a backend. `jestArguments` can select files. */
async function runEmulatorTests(jestArguments: string[]): Promise<void> {
  const backend = await startBackend({ ports: 'free' });
  try {
    const jestProcess = spawn(
      process.execPath,
      [
        require.resolve('jest/bin/jest'),
        '--selectProjects',
        'emulator',
        'acceptance',
        '--runInBand',
        ...jestArguments,
      ],
      {
        env: { ...process.env, ...buildBackendEnvironment(backend.addresses) },
        stdio: 'inherit',
      },
    );
    for (const signal of ['SIGINT', 'SIGTERM'] as const) {
      process.on(signal, () => jestProcess.kill(signal));
    }
    const [exitCode] = await once(jestProcess, 'exit');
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
