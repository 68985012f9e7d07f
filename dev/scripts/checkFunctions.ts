import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import releaseConfig from '../../firebase.json';
import { getBuildOptions } from '../../functions/scripts/buildOptions';
import { PROJECT_ID } from '../backend/addresses';
import { REPOSITORY_DIRECTORY } from '../backend/emulatorProject';

/** The part of the deployment manifest that every function must set. */
const manifestSchema = z.object({
  endpoints: z.record(
    z.string(),
    z.object({
      region: z.string(),
      availableMemoryMb: z.number(),
      concurrency: z.number(),
      maxInstances: z.number(),
      timeoutSeconds: z.number(),
    }),
  ),
});

/** Installs what `firebase deploy` would upload, outside the repository, and loads it there. */
function checkFunctions(directory: string): void {
  function runCommand(
    command: string,
    commandArguments: string[],
    environment: Record<string, string> = {},
  ): void {
    execFileSync(command, commandArguments, {
      cwd: directory,
      stdio: 'inherit',
      env: {
        ...process.env,
        GCLOUD_PROJECT: PROJECT_ID,
        METADATA_SERVER_DETECTION: 'none',
        ...environment,
      },
    });
  }

  const { source, ignore } = releaseConfig.functions;
  cpSync(path.join(REPOSITORY_DIRECTORY, source), directory, {
    recursive: true,
    filter: sourcePath => !ignore.includes(path.basename(sourcePath)),
  });
  runCommand('npm', [
    'install',
    '--omit=dev',
    '--prefer-offline',
    '--no-audit',
    '--no-fund',
  ]);

  const manifestPath = path.join(directory, 'manifest.json');
  runCommand('node_modules/.bin/firebase-functions', [directory], {
    FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
  });
  console.table(
    manifestSchema.parse(JSON.parse(readFileSync(manifestPath, 'utf8')))
      .endpoints,
  );

  const probePath = path.join(directory, 'lib/probe.js');
  buildSync(
    getBuildOptions(
      path.join(REPOSITORY_DIRECTORY, 'dev/functions/probeInstallation.ts'),
      probePath,
    ),
  );
  runCommand(process.execPath, [probePath]);
}

const installDirectory = mkdtempSync(
  path.join(tmpdir(), 'kerbline-functions-'),
);
try {
  checkFunctions(installDirectory);
} finally {
  rmSync(installDirectory, { recursive: true, force: true });
}
