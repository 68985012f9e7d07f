import { setLogLevel } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import {
  SimulatedPhone,
  type SimulatedPhoneOptions,
} from '../../simulator/SimulatedPhone';
import { fetchApiBytes, type PreviewConfig } from '../previewApi';
import { displayStore } from './displayStore';
import { createFileUri } from './objectUrls';
import { Viewfinder } from './Viewfinder';

const LIBRARY_PHOTO_CATEGORIES = ['pothole', 'crack'];

/** A simulated phone with a display, camera frames and a photo library. */
export class BrowserPhone extends SimulatedPhone {
  readonly config: PreviewConfig;
  readonly display = displayStore;
  readonly viewfinder: Viewfinder;
  /** A message here replaces the app with the screen of a failed start. */
  readonly startupError = createStore<string | null>(() => null);
  /** False simulates an Android build without a Google Maps key. */
  hasMapsKey = true;

  constructor(config: PreviewConfig, options?: Partial<SimulatedPhoneOptions>) {
    const { addresses, frames, trace } = config;
    super({ addresses, trace, createFileUri, ...options });
    this.config = config;
    this.viewfinder = new Viewfinder(this.vehicle, frames);
    const { camera, network } = this.platform;
    camera.frameSource = this.viewfinder.captureFrame;
    setLogLevel('warn');
    // Firestore logs each failed request, which is the expected outcome while offline.
    network.subscribe(({ connection }) =>
      setLogLevel(connection === 'none' ? 'silent' : 'warn'),
    );
  }

  async loadImages(): Promise<void> {
    await this.viewfinder.loadCurrentFrame();
    this.platform.photos.selection = await Promise.all(
      LIBRARY_PHOTO_CATEGORIES.map(category =>
        fetchApiBytes(`photo?category=${category}`),
      ),
    );
  }
}
