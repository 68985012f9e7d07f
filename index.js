import './src/entry/polyfills';
import { registerApp } from './src/entry/registerApp';
import { releaseBackend } from './src/entry/releaseBackend';

registerApp(releaseBackend);
