import { listInspections, type Inspections } from '../inspections/inspections';
import type { SurveyContext } from '../surveyContext';
import {
  openSavedRecording,
  restoreTrack,
  summarizeRecording,
} from './savedRecording';

async function recoverRecording(
  context: SurveyContext,
  inspections: Inspections,
  inspectionId: string,
): Promise<void> {
  const { clock, files } = context.platform;
  const saved = openSavedRecording(context, inspectionId);
  const { captureLog, imageCount } = saved;
  inspections.updateInspection(inspectionId, summarizeRecording(saved));

  // Images are saved one at a time, so a kill leaves at most one without a record.
  // A second one means that records were lost, and then every file is preserved.
  if (await files.getByteCount(captureLog.getImagePath(imageCount + 1))) {
    context.reportStorageProblem(`captures.${inspectionId}`, 'unreadable');
    await restoreTrack(saved, clock);
    inspections.updateInspection(inspectionId, {
      trackPolylines: saved.track.encodeLines(),
      status: 'failed',
      uploadFailure: 'damaged',
    });
  } else if (imageCount === 0) {
    await inspections.discardEmptyInspection(inspectionId);
  } else {
    await files.remove(captureLog.getImagePath(imageCount));
  }
}

/**
 * Restores the counts of the recordings that a kill interrupted, and removes their orphan files.
 * A step that fails is repeated at the next launch.
 */
export async function recoverRecordings(
  context: SurveyContext,
  inspections: Inspections,
): Promise<void> {
  await Promise.allSettled(
    listInspections(inspections.store.getState())
      .filter(inspection => inspection.status === 'recording')
      .map(({ id }) => recoverRecording(context, inspections, id)),
  );
}
