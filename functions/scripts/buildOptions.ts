import type { BuildOptions } from 'esbuild';
import manifest from '../package.json';

/** Bundles the sources and the contract; the packages in functions/package.json stay external. */
export function getBuildOptions(
  entryPath: string,
  outputPath: string,
): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: Object.keys(manifest.dependencies),
  };
}
