import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { listFiles, runReactNativeCli } from './commands';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

/** The generated files that the app's own Kotlin and Objective-C++ sources import. */
const EXPECTED_CODEGEN_FILES = [
  'NativeHardwareKeysSpec.java',
  'KerblineSpecs.h',
];

interface AutolinkingConfig {
  dependencies: Partial<
    Record<string, { platforms: Record<PlatformName, object | null> }>
  >;
}

function hasNativeCode(packageName: string): boolean {
  const directory = path.join('node_modules', packageName);
  return (
    existsSync(path.join(directory, 'android')) &&
    readdirSync(directory).some(name => name.endsWith('.podspec'))
  );
}

export function checkAutolinking(): string[] {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  return Object.keys(dependencies)
    .filter(hasNativeCode)
    .flatMap(name =>
      PLATFORMS.filter(
        platform => !config.dependencies[name]?.platforms[platform],
      ).map(platform => `${name} is not linked on ${platform}`),
    );
}

export function checkCodegen(outputDirectory: string): string[] {
  runReactNativeCli([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  const fileNames = listFiles(outputDirectory, /\.(java|h)$/).map(filePath =>
    path.basename(filePath),
  );
  return EXPECTED_CODEGEN_FILES.filter(name => !fileNames.includes(name)).map(
    name => `codegen did not generate ${name}`,
  );
}
