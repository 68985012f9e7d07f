import { initializeApp } from 'firebase-admin/app';
import { readFileSync } from 'node:fs';
import { createFunctions } from '../../functions/src/createFunctions';
import { ADMIN_APP_OPTIONS } from '../backend/adminClient';
import { createDevDependencies, type DevSettings } from './devDependencies';

// `createEmulatorProject` writes this file into the functions' working directory.
const settings: DevSettings = JSON.parse(readFileSync('settings.json', 'utf8'));

module.exports = createFunctions(
  createDevDependencies(initializeApp(ADMIN_APP_OPTIONS), settings),
);
