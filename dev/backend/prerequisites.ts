import { spawnSync } from 'node:child_process';
import { StartupError } from './startupError';

function isCommandSuccessful(command: string): boolean {
  return spawnSync(command, { shell: true, stdio: 'ignore' }).status === 0;
}

export function assertBackendPrerequisites(): void {
  // macOS has a `java` on PATH even when no JDK is installed, so the command has to run.
  if (!isCommandSuccessful('java -version')) {
    throw new StartupError(
      'Java is not on PATH: install a JDK, version 21 or later, for the Firestore emulator.',
    );
  }
  if (!isCommandSuccessful('command -v firebase')) {
    throw new StartupError(
      'The Firebase CLI is not on PATH: install it with `npm install --global firebase-tools`.',
    );
  }
}
