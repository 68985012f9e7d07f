import { readFile } from 'node:fs/promises';
import type { LocationFix } from '../../src/platform/location/location';
import { StartupError } from '../backend/startupError';
import { parseTrace } from './parseTrace';

/** Rejects with a StartupError that names the file and the cause. */
export async function readTrace(tracePath: string): Promise<LocationFix[]> {
  try {
    return parseTrace(await readFile(tracePath, 'utf8'));
  } catch (error) {
    throw new StartupError(`${tracePath}: ${(error as Error).message}`);
  }
}
