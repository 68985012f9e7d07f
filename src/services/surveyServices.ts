import { followServerInspections } from './inspections/followServerInspections';
import { createInspections, type Inspections } from './inspections/inspections';
import { createReadiness, type Readiness } from './recording/readiness';
import { createRecorder, type Recorder } from './recording/recorder';
import type { SurveyContext } from './surveyContext';
import { createUploadGate, type UploadGate } from './upload/uploadGate';
import { createUploadQueue, type UploadQueue } from './upload/uploadQueue';

export interface SurveyServices {
  inspections: Inspections;
  readiness: Readiness;
  recorder: Recorder;
  uploadGate: UploadGate;
  uploadQueue: UploadQueue;
  dispose(): void;
}

export function createSurveyServices(context: SurveyContext): SurveyServices {
  const inspections = createInspections(context);
  const readiness = createReadiness(context.platform);
  const recorder = createRecorder(context, inspections, readiness);
  const uploadGate = createUploadGate(context);
  const uploadQueue = createUploadQueue(context, inspections, uploadGate);
  const stopFollowing = followServerInspections(context, inspections);
  return {
    inspections,
    readiness,
    recorder,
    uploadGate,
    uploadQueue,
    dispose() {
      stopFollowing();
      uploadQueue.dispose();
      uploadGate.dispose();
      recorder.dispose();
      readiness.dispose();
    },
  };
}
