import { z } from 'zod';
import { idSchema, sha256Schema } from './identifiers';
import {
  captureMetadataSchema,
  captureRefSchema,
  MAX_IMAGES_PER_INSPECTION,
  seqSchema,
  type CaptureRef,
  type InspectionStatus,
} from './inspection';

/** `attachments/{orgId}/{uploader's userId}/{id}.{extension}`: a work order's photo or voice note. */
export const attachmentKeySchema = z
  .string()
  .regex(/^attachments(\/[A-Za-z0-9_-]{1,64}){3}\.(jpg|wav)$/);

export function buildAttachmentKey(
  orgId: string,
  userId: string,
  fileName: string,
): string {
  return `attachments/${orgId}/${userId}/${fileName}`;
}

/** Names a survey image, whose object keys only the server derives, or an attachment. */
const mediaKeySchema = z.union([captureRefSchema, attachmentKeySchema]);
export type MediaKey = CaptureRef | string;

const fileFields = {
  sha256: sha256Schema,
  byteCount: captureMetadataSchema.shape.byteCount,
};

export const createUploadRequestSchema = captureRefSchema.extend(fileFields);
export const createAttachmentUploadRequestSchema = z.object({
  key: attachmentKeySchema,
  ...fileFields,
});
export const completeUploadRequestSchema = z.object({
  inspectionId: idSchema,
  lostSeqs: z.array(seqSchema).max(MAX_IMAGES_PER_INSPECTION),
});
export const mediaRequestSchema = z.object({ key: mediaKeySchema });
export const retryAnalysisRequestSchema = z.object({ inspectionId: idSchema });

/** A PUT that answers 412 means that the object is already stored. */
export interface SignedUpload {
  url: string;
  headers: Record<string, string>;
}

export interface MediaCallables {
  createUpload: {
    request: z.input<typeof createUploadRequestSchema>;
    response: SignedUpload;
  };
  createAttachmentUpload: {
    request: z.input<typeof createAttachmentUploadRequestSchema>;
    response: SignedUpload;
  };
  completeUpload: {
    request: z.input<typeof completeUploadRequestSchema>;
    /** The upload is confirmed when `missingSeqs` is empty. */
    response: { status: InspectionStatus; missingSeqs: number[] };
  };
  getPreviewUrl: {
    request: z.input<typeof mediaRequestSchema>;
    /** `url` is null when no preview exists: not yet anonymized, unreadable or withdrawn. */
    response: { url: string | null };
  };
  /** Withdraws a survey image's preview for everyone, or deletes the caller's unreferenced attachment. */
  removeMedia: { request: z.input<typeof mediaRequestSchema>; response: null };
  retryAnalysis: {
    request: z.input<typeof retryAnalysisRequestSchema>;
    response: { status: InspectionStatus };
  };
}
