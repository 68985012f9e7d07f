/** A problem that the developer can fix. Scripts print its one-line message without a stack. */
export class StartupError extends Error {}

/** Reports a script's failure and sets exit code 1. */
export function reportScriptError(error: unknown): void {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
