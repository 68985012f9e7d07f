import type { CaptureLog } from '../inspections/captureLog';
import type { LocalInspection } from '../inspections/localInspection';
import type { SurveyContext } from '../surveyContext';
import type { RetryOptions } from './retry';
import type { TransferSlots } from './transferSlots';
import type { UploadCursor } from './uploadCursor';

/** The upload of one inspection, from the gate's opening until it closes. */
export interface UploadRun extends RetryOptions {
  context: SurveyContext;
  inspection: LocalInspection;
  captureLog: CaptureLog;
  cursor: UploadCursor;
  slots: TransferSlots;
  /** Called after `cursor` has recorded a capture. */
  onProgress(): void;
}
