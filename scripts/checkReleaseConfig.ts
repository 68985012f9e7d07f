// Gradle and Xcode run this from the project directory before a release build.
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { CONFIG_FILE_NAME, parseBackendConfig } from '../src/entry/appConfig';

const configPath = path.resolve(CONFIG_FILE_NAME);
const requireJson = createRequire(configPath);

try {
  parseBackendConfig(
    existsSync(configPath) ? requireJson(configPath) : undefined,
  );
} catch (error) {
  // Xcode lists a line that starts with "error:" in its issue navigator.
  console.error(
    `error: ${error instanceof Error ? error.message : error} See docs/phone.md.`,
  );
  process.exitCode = 1;
}
