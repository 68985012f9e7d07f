import type { LatLng, MediaKey, WorkOrderContent } from '@kerbline/contract';

/** The screens that can open the camera. It returns its result as their `capturedPhotoKey`. */
export type PhotoFormRoute = 'WorkOrderEditor' | 'MarkDone';

export interface WorkOrderEditorParams {
  /** An order to edit, or a new order's draft to continue. */
  workOrderId?: string;
  /** Initial values of a new order. Without `lat` and `lng`, it takes the GPS position. */
  prefill?: Partial<WorkOrderContent>;
  /** The Bluetooth button opened the editor: a voice note starts, and the next press saves the order. */
  isHandsFree?: boolean;
  capturedPhotoKey?: string;
  /** The location picker's result. */
  pickedPosition?: LatLng;
}

export type WorkOrderRoutes = {
  WorkOrderDetail: { workOrderId: string };
  WorkOrderEditor: WorkOrderEditorParams | undefined;
  MarkDone: { workOrderId: string; capturedPhotoKey?: string };
  LocationPicker: Pick<WorkOrderContent, 'category' | 'priority'> & {
    position: LatLng | null;
  };
  WorkOrderCamera: { returnTo: PhotoFormRoute };
  PhotoViewer: { mediaKeys: MediaKey[]; initialIndex: number };
};
