import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output; throws with all output when the command fails. */
export function runCommand(command: string, args: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${command} ${args[0]} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

export function runReactNativeCli(args: string[]): string {
  return runCommand('node_modules/.bin/react-native', args);
}

export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => pattern.test(name))
    .map(name => path.join(directory, name));
}
