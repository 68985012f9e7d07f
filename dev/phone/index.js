// The entry point of debug builds: the native adapters with the backend of `npm run dev`.
import '../../src/entry/polyfills';
import { registerApp } from '../../src/entry/registerApp';
import { emulatorBackend } from './emulatorBackend';

registerApp(emulatorBackend);
