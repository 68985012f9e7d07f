import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { hasErrorCode } from '../../functions/src/validation';
import { getServiceUrl, PROJECT_ID, type BackendAddresses } from './addresses';
import { StartupError } from './startupError';

const POLL_INTERVAL_MS = 100;
const READY_FILE_NAME = 'ready';

/**
 * The CLI runs this command once the emulators are up, and shuts them down when it ends. It ends
 * with its standard input, so the emulators do not outlive this process even if it is killed.
 */
const KEEP_ALIVE_COMMAND = `touch ${READY_FILE_NAME} && cat`;

interface FunctionTrigger {
  name: string;
  region: string;
  labels: Record<string, string>;
}

export interface Emulators {
  logPath: string;
  stop(): Promise<void>;
}

function buildCliEnvironment(projectDirectory: string): NodeJS.ProcessEnv {
  return {
    ...process.env,
    // Each of these stops one request of the CLI or of a library to a host other than loopback.
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    ORT_DISABLE_TELEMETRY: '1',
    npm_config_offline: 'true',
    npm_config_update_notifier: 'false',
    XDG_CONFIG_HOME: projectDirectory,
    // Discovery through a file, in place of a server that listens on all interfaces.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    // The CLI's sockets and locator file are deleted with the project.
    TMPDIR: projectDirectory,
    // Java's optimizing compiler costs the Firestore emulator more CPU time than it saves.
    JDK_JAVA_OPTIONS: '-XX:TieredStopAtLevel=1',
  };
}

/** A negative `pid` names a process group. */
function killProcess(pid: number): void {
  try {
    process.kill(pid, 'SIGKILL');
  } catch (error) {
    if (!hasErrorCode(error, 'ESRCH')) {
      throw error;
    }
  }
}

async function fetchFirestorePid(addresses: BackendAddresses): Promise<number> {
  const response = await fetch(`${getServiceUrl(addresses, 'hub')}/emulators`);
  return (await response.json()).firestore.pid;
}

export async function fetchFunctionTriggers(
  addresses: BackendAddresses,
): Promise<FunctionTrigger[]> {
  const response = await fetch(
    `${getServiceUrl(addresses, 'functions')}/backends`,
  );
  return (await response.json()).backends[0].functionTriggers;
}

export async function startEmulators(
  projectDirectory: string,
  addresses: BackendAddresses,
): Promise<Emulators> {
  const logPath = path.join(projectDirectory, 'emulators.log');
  const logDescriptor = openSync(logPath, 'a');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      KEEP_ALIVE_COMMAND,
    ],
    {
      cwd: projectDirectory,
      env: buildCliEnvironment(projectDirectory),
      stdio: ['pipe', logDescriptor, logDescriptor],
      detached: true,
    },
  );
  closeSync(logDescriptor);
  await once(cli, 'spawn');
  const cliExit = once(cli, 'exit');

  function buildStartupError(summary: string): StartupError {
    return new StartupError(
      `${summary}:\n${readFileSync(logPath, 'utf8').trim()}`,
    );
  }

  while (!existsSync(path.join(projectDirectory, READY_FILE_NAME))) {
    if (cli.exitCode !== null || cli.signalCode !== null) {
      throw buildStartupError('The Firebase emulators did not start');
    }
    await sleep(POLL_INTERVAL_MS);
  }

  // The function workers are in the CLI's process group; the Firestore emulator has its own.
  const processGroupIds = [Number(cli.pid), await fetchFirestorePid(addresses)];

  /** The emulators hold nothing to save, and their own shutdown waits a minute for running tasks. */
  async function stop(): Promise<void> {
    processGroupIds.forEach(groupId => killProcess(-groupId));
    await cliExit;
  }

  if ((await fetchFunctionTriggers(addresses)).length === 0) {
    await stop();
    throw buildStartupError('The functions did not load');
  }
  return { logPath, stop };
}
