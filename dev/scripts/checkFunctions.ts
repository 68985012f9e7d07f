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

/** Returns NAME@VERSION of each package that the lockfile of `directory` installs. */
function listLockedPackages(directory: string): string[] {
  const lockfile: { packages: Record<string, { version: string }> } =
    JSON.parse(readFileSync(path.join(directory, 'package-lock.json'), 'utf8'));
  return Object.entries(lockfile.packages)
    .filter(([packagePath]) => packagePath.includes('node_modules/'))
    .map(
      ([packagePath, { version }]) =>
        `${packagePath.split('node_modules/').at(-1)}@${version}`,
    );
}

function assertTestedVersions(directory: string): void {
  const testedPackages = new Set(listLockedPackages(REPOSITORY_DIRECTORY));
  const deployedPackages = listLockedPackages(directory);
  const untestedPackages = deployedPackages.filter(
    name => !testedPackages.has(name),
  );
  if (untestedPackages.length > 0) {
    throw new Error(
      `the repository's package-lock.json lacks the deployed packages ${untestedPackages.join(', ')}`,
    );
  }
  console.log(
    `All ${deployedPackages.length} locked packages have the repository's versions.`,
  );
}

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
  assertTestedVersions(directory);
  runCommand('npm', [
    'ci',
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
