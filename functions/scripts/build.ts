import { buildSync } from 'esbuild';
import path from 'node:path';
import { getBuildOptions } from './buildOptions';
import { writeLockfile } from './writeLockfile';

buildSync(
  getBuildOptions(
    path.join(__dirname, '../src/index.ts'),
    path.join(__dirname, '../lib/index.js'),
  ),
);
writeLockfile(path.join(__dirname, '..'));
