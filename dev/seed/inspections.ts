import {
  CAPTURE_INTERVAL_M,
  captureMetadataSchema,
  CAPTURES_PER_CHUNK,
  encodePolyline,
  getChunkCount,
  simplifyLine,
  type CaptureChunk,
  type CaptureMetadata,
  type Inspection,
} from '@kerbline/contract';
import sharp from 'sharp';
import { v5 as uuidV5 } from 'uuid';
import { gradeInspection } from '../../functions/src/analysis/grading/gradeInspection';
import { writeGrades } from '../../functions/src/analysis/queue/writeGrades';
import { buildPreviewKey } from '../../functions/src/media/objectKeys';
import { computeSha256 } from '../../functions/src/storage/checksum';
import { renderFrame } from '../world/frames/renderFrame';
import { findRoute } from '../world/town';
import {
  buildFixtureCaptures,
  INSPECTION_FIXTURES,
  type FixtureCapture,
  type InspectionFixture,
} from './inspectionFixtures';
import type { SeedContext } from './seedContext';

const PREVIEW_WIDTH = 960;
const DARK_BRIGHTNESS = 0.12;
/** 30 km/h. */
const CAPTURE_PERIOD_MS = 480;
const TRACK_TOLERANCE_M = 1;
const DAY_MS = 86_400_000;
const UPLOAD_DELAY_MS = 3_600_000;

const previewCache = new Map<string, Promise<Buffer>>();

function renderPreview({ cameraM, findings }: FixtureCapture): Promise<Buffer> {
  const brightness = findings?.quality === 'dark' ? DARK_BRIGHTNESS : 1;
  const cacheKey = `${cameraM}/${brightness}`;
  const preview =
    previewCache.get(cacheKey) ??
    renderFrame(cameraM).then(frame =>
      sharp(frame)
        .resize(PREVIEW_WIDTH)
        .linear(brightness)
        .jpeg({ quality: 68 })
        .toBuffer(),
    );
  previewCache.set(cacheKey, preview);
  return preview;
}

async function seedInspection(
  { firestore, objectStore, organisation, nowMs }: SeedContext,
  { slug, name, member, ageDays, waypoints, conditions }: InspectionFixture,
): Promise<void> {
  const { orgId, userId } = organisation.members[member];
  const id = uuidV5(slug, orgId);
  const startedAt = new Date(nowMs - ageDays * DAY_MS).setHours(9, 10);
  const captures = buildFixtureCaptures(findRoute(waypoints), conditions);

  const metadata: CaptureMetadata[] = [];
  for (const capture of captures) {
    const preview = await renderPreview(capture);
    await objectStore.putObject(
      buildPreviewKey({ orgId, id }, capture.seq),
      preview,
      'image/jpeg',
    );
    metadata.push(
      captureMetadataSchema.parse({
        ...capture,
        takenAt: startedAt + capture.seq * CAPTURE_PERIOD_MS,
        accuracyM: 3,
        sha256: computeSha256(preview),
        byteCount: preview.length,
      }),
    );
  }
  for (let index = 0; index < getChunkCount(captures.length); index++) {
    const firstSeq = index * CAPTURES_PER_CHUNK;
    const chunk: CaptureChunk = {
      orgId,
      index,
      captures: metadata.slice(firstSeq, firstSeq + CAPTURES_PER_CHUNK),
    };
    await firestore.doc(`inspections/${id}/captureChunks/${index}`).set(chunk);
  }

  const graded = gradeInspection({ orgId, inspectionId: id, captures });
  await writeGrades(firestore, id, graded);
  const endedAt = startedAt + captures.length * CAPTURE_PERIOD_MS;
  const inspection: Inspection = {
    id,
    orgId,
    userId,
    name,
    startedAt,
    endedAt,
    distanceM: captures.length * CAPTURE_INTERVAL_M,
    imageCount: captures.length,
    uploadedCount: captures.length,
    skippedCount: 0,
    status: 'analyzed',
    errorMsg: null,
    trackPolylines: [encodePolyline(simplifyLine(captures, TRACK_TOLERANCE_M))],
    uploadedAt: endedAt + UPLOAD_DELAY_MS,
    lostCount: 0,
    summary: graded.summary,
  };
  await firestore.doc(`inspections/${id}`).set(inspection);
}

/** Writes analyzed inspections: generated previews, graded by the production code. */
export async function seedInspections(context: SeedContext): Promise<void> {
  await Promise.all(
    INSPECTION_FIXTURES.map(fixture => seedInspection(context, fixture)),
  );
}
