import { context } from 'esbuild';
import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import releaseConfig from '../../firebase.json';
import functionsManifest from '../../functions/package.json';
import { getBuildOptions } from '../../functions/scripts/buildOptions';
import { MODEL_DIRECTORY } from '../analysis/modelDirectory';
import type { BackendAddresses } from './addresses';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

export interface EmulatorProject {
  directory: string;
  dispose(): Promise<void>;
}

async function writeJsonFile(filePath: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value));
}

function buildFirebaseConfig({ host, ports }: BackendAddresses): object {
  return {
    firestore: {
      rules: path.join(REPOSITORY_DIRECTORY, releaseConfig.firestore.rules),
    },
    functions: {
      source: 'functions',
      runtime: releaseConfig.functions.runtime,
    },
    emulators: {
      singleProjectMode: false,
      ui: { enabled: false },
      auth: { host, port: ports.auth },
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: { host, port: ports.functions },
      tasks: { host, port: ports.tasks },
      eventarc: { host, port: ports.eventarc },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
    },
  };
}

/** Creates a temporary Firebase project with the real rules and the functions of `dev/functions/index.ts`. */
export async function createEmulatorProject(
  addresses: BackendAddresses,
  shouldWatch: boolean,
): Promise<EmulatorProject> {
  const directory = await mkdtemp(path.join(tmpdir(), 'kerbline-'));
  const functionsDirectory = path.join(directory, 'functions');
  await writeJsonFile(
    path.join(directory, 'firebase.json'),
    buildFirebaseConfig(addresses),
  );
  // A recent fetch time is the only way to stop the CLI's request for its message of the day.
  await writeJsonFile(path.join(directory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
  await writeJsonFile(
    path.join(functionsDirectory, 'package.json'),
    functionsManifest,
  );
  await writeJsonFile(path.join(functionsDirectory, 'settings.json'), {
    addresses,
    modelDirectory: MODEL_DIRECTORY,
  });
  await symlink(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
  );

  const builder = await context(
    getBuildOptions(
      path.join(REPOSITORY_DIRECTORY, 'dev/functions/index.ts'),
      path.join(functionsDirectory, functionsManifest.main),
    ),
  );
  async function dispose(): Promise<void> {
    await builder.dispose();
    await rm(directory, { recursive: true, force: true });
  }
  try {
    await builder.rebuild();
  } catch (error) {
    await dispose();
    throw error;
  }
  if (shouldWatch) {
    await builder.watch();
  }
  return { directory, dispose };
}
