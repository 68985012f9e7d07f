import {
  idSchema,
  type Inspection,
  type InspectionStatus,
} from '@kerbline/contract';
import { z } from 'zod';

export const ANALYSIS_TASK_TIMEOUT_S = 1800;
export const PENDING_ANALYSIS_STATUSES: readonly InspectionStatus[] = [
  'uploaded',
  'processing',
];

export const analysisTaskSchema = z.object({
  inspectionId: idSchema,
  /** The inspection's `analysisRunIndex`. A task of an earlier run does nothing. */
  runIndex: z.number().int().nonnegative(),
  /** The index of a batch of images, or the final step that grades the whole inspection. */
  step: z.union([z.number().int().nonnegative(), z.literal('grading')]),
});
export type AnalysisTask = z.infer<typeof analysisTaskSchema>;

export interface AnalysisQueue {
  /** Delivers the task at least once. Enqueueing an equal task again has no effect. */
  enqueueTask(task: AnalysisTask): Promise<void>;
}

export function getRunIndex(inspection: Inspection): number {
  return inspection.analysisRunIndex ?? 0;
}

/** Batch 0 starts the other chains, so one enqueue starts the whole analysis. */
export function enqueueFirstBatch(
  queue: AnalysisQueue,
  inspection: Inspection,
): Promise<void> {
  return queue.enqueueTask({
    inspectionId: inspection.id,
    runIndex: getRunIndex(inspection),
    step: 0,
  });
}
