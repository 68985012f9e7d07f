import { parseArgs } from 'node:util';
import { DEFAULT_PORTS, getServiceUrl } from '../backend/addresses';
import { assertPortsFree } from '../backend/ports';
import { assertBackendPrerequisites } from '../backend/prerequisites';
import { reportScriptError, StartupError } from '../backend/startupError';
import { createPendingPromise } from '../fakes/FakeProcess';
import { openImageDirectory } from '../preview/server/frameLibrary';
import {
  runWithCleanup,
  type AddCleanup,
} from '../preview/server/runWithCleanup';
import { startMetro } from '../preview/server/startMetro';
import {
  startSeededPreview,
  type SeededPreview,
} from '../preview/server/startSeededPreview';
import { SEED_ORGANISATIONS, UNLINKED_EMAIL } from '../seed/organisations';
import { readTrace } from '../traces/readTrace';

const PORTS = { preview: 5199, Metro: 8081 };
const USAGE = 'Usage: npm run dev -- [--trace FILE.csv] [--images DIRECTORY]';

function parseOptions(): { trace?: string; images?: string } {
  try {
    return parseArgs({
      options: { trace: { type: 'string' }, images: { type: 'string' } },
    }).values;
  } catch {
    throw new StartupError(USAGE);
  }
}

function printTable(title: string, rows: string[][]): void {
  console.log(`\n${title}`);
  for (const [name, value] of rows) {
    console.log(`  ${name.padEnd(24)}${value}`);
  }
}

function printSummary(
  { admin: { addresses }, logPath, previewUrl }: SeededPreview,
  metroUrl: string,
): void {
  printTable('Addresses', [
    ['Preview', previewUrl],
    ['Inbox', getServiceUrl(addresses, 'inbox')],
    ['Metro', metroUrl],
    ['Auth', getServiceUrl(addresses, 'auth')],
    ['Firestore', getServiceUrl(addresses, 'firestore')],
    ['Functions', getServiceUrl(addresses, 'functions')],
    ['Object store', getServiceUrl(addresses, 'objectStore')],
    ['SMTP catcher', getServiceUrl(addresses, 'smtp')],
    ['Emulator log', logPath],
  ]);
  printTable('Test logins (the code appears in the inbox beside the phone)', [
    ...SEED_ORGANISATIONS.flatMap(({ members }) => Object.values(members)).map(
      ({ email, organisationName, role }) => [
        email,
        `${organisationName}, ${role}`,
      ],
    ),
    [UNLINKED_EMAIL, 'no organisation'],
  ]);
  console.log(
    `\nOpen ${previewUrl}. Ctrl-C stops everything and deletes the data.`,
  );
}

async function startDev(addCleanup: AddCleanup): Promise<void> {
  const options = parseOptions();
  const trace = options.trace ? await readTrace(options.trace) : null;
  const frames = options.images
    ? await openImageDirectory(options.images)
    : undefined;
  await assertPortsFree({ ...PORTS, ...DEFAULT_PORTS });
  assertBackendPrerequisites();

  console.log('Starting the emulators and seeding sample data…');
  const preview = await startSeededPreview(
    addCleanup,
    { ports: 'default', shouldWatch: true },
    { port: PORTS.preview, hasHotReload: true, trace, frames },
  );
  const metro = await startMetro(PORTS.Metro);
  addCleanup(metro.stop);
  printSummary(preview, metro.url);
  await createPendingPromise();
}

runWithCleanup(startDev).catch(reportScriptError);
