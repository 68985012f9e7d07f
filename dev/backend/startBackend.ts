import {
  DEFAULT_PORTS,
  LOOPBACK_HOST,
  type BackendAddresses,
} from './addresses';
import { createEmulatorProject } from './emulatorProject';
import { startEmulators } from './emulators';
import { startMailCatcher } from './mailCatcher';
import { startObjectStoreServer } from './objectStore/objectStoreServer';
import { assertPortsFree, findFreePorts } from './ports';
import { assertBackendPrerequisites } from './prerequisites';

export interface BackendOptions {
  /** A phone's debug build expects the `default` ports; `free` lets several backends run at once. */
  ports: 'default' | 'free';
  /** Rebuilds and reloads the functions when a source file changes. */
  shouldWatch?: boolean;
}

export interface Backend {
  addresses: BackendAddresses;
  /** The output of the emulators and the functions; deleted by `stop`. */
  logPath: string;
  /** Ends every process and server, and deletes all data. */
  stop(): Promise<void>;
}

/** Starts the emulators, the SMTP catcher and the object store. Rejects with a StartupError where the cause is known. */
export async function startBackend({
  ports: portChoice,
  shouldWatch = false,
}: BackendOptions): Promise<Backend> {
  assertBackendPrerequisites();
  const ports = portChoice === 'free' ? await findFreePorts() : DEFAULT_PORTS;
  await assertPortsFree(ports);
  const addresses = { host: LOOPBACK_HOST, ports };

  const cleanups: (() => Promise<void>)[] = [];
  async function runCleanups(): Promise<void> {
    for (const runCleanup of cleanups.reverse()) {
      await runCleanup();
    }
  }
  let pendingStop: Promise<void> | undefined;
  const stop = (): Promise<void> => (pendingStop ??= runCleanups());

  try {
    const project = await createEmulatorProject(addresses, shouldWatch);
    cleanups.push(project.dispose);
    cleanups.push((await startMailCatcher(ports)).stop);
    cleanups.push((await startObjectStoreServer(ports.objectStore)).stop);
    const emulators = await startEmulators(project.directory, addresses);
    cleanups.push(emulators.stop);
    return { addresses, logPath: emulators.logPath, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
