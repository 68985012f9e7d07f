import type { AnalysisSummary, InspectionStatus } from '@kerbline/contract';
import {
  buildPreviewPrefix,
  buildRawPrefix,
} from '../../functions/src/media/objectKeys';
import type { LocationFix } from '../../src/platform/location/location';
import {
  listInspections,
  type Inspections,
} from '../../src/services/inspections/inspections';
import type { LocalInspection } from '../../src/services/inspections/localInspection';
import type { AdminClient } from '../backend/adminClient';
import { fetchSignInCode } from '../backend/inboxClient';
import { StartupError } from '../backend/startupError';
import { createTestOrganisation } from '../backend/testOrganisation';
import { SimulatedPhone } from '../simulator/SimulatedPhone';
import { attachCamera } from './attachCamera';
import { recordTrace } from './replayTrace';

export interface InspectionInput {
  fixes: LocationFix[];
  /** JPEG files; they repeat when the drive needs more. */
  images: Uint8Array[];
  onStatusChange(inspection: LocalInspection): void;
}

export interface InspectionResult {
  status: InspectionStatus;
  imageCount: number;
  previewCount: number;
  ratingCount: number;
  rawObjectCount: number;
  metresByGrade: AnalysisSummary['metresByGrade'] | null;
}

async function signInByCode(
  phone: SimulatedPhone,
  admin: AdminClient,
): Promise<void> {
  const { email } = (await createTestOrganisation(admin.firestore)).owner;
  const { session } = phone.services;
  await session.requestCode(email, 'en');
  await session.signIn(email, await fetchSignInCode(admin.addresses, email));
}

async function recordDrive(
  phone: SimulatedPhone,
  { fixes, images }: InspectionInput,
): Promise<void> {
  const { clock, platform, user } = phone;
  phone.vehicle.accuracyM = null;
  platform.camera.frameSource = index => images[index % images.length];
  attachCamera(user.recorder, platform);
  clock.isPaused = true;
  await recordTrace(user.recorder, phone, fixes);
  clock.isPaused = false;

  const { lastOutcome } = user.recorder.store.getState();
  if (lastOutcome?.reason !== 'user' || lastOutcome.result !== 'queued') {
    throw new StartupError(
      `the recording ended with ${JSON.stringify(lastOutcome)}; the trace must move, and each image must have 1 byte to 8 MB`,
    );
  }
}

function waitForFinalStatus(
  { store }: Inspections,
  { onStatusChange }: InspectionInput,
): Promise<LocalInspection> {
  return new Promise(resolve =>
    store.subscribe((state, previousState) => {
      const [inspection] = listInspections(state);
      if (inspection.status !== listInspections(previousState)[0].status) {
        onStatusChange(inspection);
      }
      if (inspection.status === 'analyzed' || inspection.status === 'failed') {
        resolve(inspection);
      }
    }),
  );
}

async function countObjects(
  { objectStore }: AdminClient,
  prefix: string,
): Promise<number> {
  let objectCount = 0;
  for await (const page of objectStore.listObjects(prefix)) {
    objectCount += page.length;
  }
  return objectCount;
}

/** Signs in, records, uploads and awaits the analysis through the app's own services. */
export async function runInspection(
  admin: AdminClient,
  input: InspectionInput,
): Promise<InspectionResult> {
  const phone = new SimulatedPhone({ addresses: admin.addresses });
  try {
    phone.setConnection('cellular');
    phone.launchApp();
    await signInByCode(phone, admin);
    await recordDrive(phone, input);
    const finalStatus = waitForFinalStatus(phone.user.inspections, input);
    phone.setConnection('wifi');
    const inspection = await finalStatus;
    const ratings = await admin.firestore
      .collection(`inspections/${inspection.id}/damageRatings`)
      .count()
      .get();
    return {
      status: inspection.status,
      imageCount: inspection.imageCount,
      previewCount: await countObjects(admin, buildPreviewPrefix(inspection)),
      ratingCount: ratings.data().count,
      rawObjectCount: await countObjects(admin, buildRawPrefix(inspection)),
      metresByGrade: inspection.summary?.metresByGrade ?? null,
    };
  } finally {
    await phone.dispose();
  }
}
