import { createAdminClient, type AdminClient } from '../../backend/adminClient';
import { startBackend, type BackendOptions } from '../../backend/startBackend';
import { seedBackend } from '../../seed/seedOrganisation';
import { renderCaptureFrames } from '../../world/frames/renderFrame';
import type { AddCleanup } from './runWithCleanup';
import {
  startPreviewServer,
  type PreviewServerOptions,
} from './startPreviewServer';

export interface SeededPreview {
  admin: AdminClient;
  logPath: string;
  previewUrl: string;
}

/** Starts and seeds a backend, and serves the preview on it. */
export async function startSeededPreview(
  addCleanup: AddCleanup,
  backendOptions: BackendOptions,
  previewOptions: Omit<PreviewServerOptions, 'admin'>,
): Promise<SeededPreview> {
  const pendingBackend = startBackend(backendOptions);
  // Added before the start completes, so that an early Ctrl-C also stops it. A failed start cleans up by itself.
  addCleanup(() =>
    pendingBackend.then(
      backend => backend.stop(),
      () => {},
    ),
  );
  const [{ addresses, logPath }] = await Promise.all([
    pendingBackend,
    renderCaptureFrames(),
  ]);
  const admin = createAdminClient(addresses);
  addCleanup(admin.close);
  const preview = await startPreviewServer({ ...previewOptions, admin });
  addCleanup(preview.stop);
  await seedBackend(admin);
  return { admin, logPath, previewUrl: preview.url };
}
