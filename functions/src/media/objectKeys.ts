import type { Inspection } from '@kerbline/contract';

export const RAW_ROOT_PREFIX = 'raw/';
export const JPEG_CONTENT_TYPE = 'image/jpeg';

type InspectionIdentity = Pick<Inspection, 'id' | 'orgId'>;

export function buildRawPrefix({ orgId, id }: InspectionIdentity): string {
  return `${RAW_ROOT_PREFIX}${orgId}/${id}/`;
}

export function buildRawKey(
  inspection: InspectionIdentity,
  seq: number,
): string {
  return `${buildRawPrefix(inspection)}${seq}.jpg`;
}

/** Returns null for a key above the inspections, such as the directory marker that a storage console creates. */
export function getRawKeyInspectionId(rawKey: string): string | null {
  const [, , inspectionId] = rawKey.split('/');
  return inspectionId || null;
}

export function buildPreviewPrefix({ orgId, id }: InspectionIdentity): string {
  return `previews/${orgId}/${id}/`;
}

export function buildPreviewKey(
  inspection: InspectionIdentity,
  seq: number,
): string {
  return `${buildPreviewPrefix(inspection)}${seq}.jpg`;
}

/** `key` must match `attachmentKeySchema`. */
export function parseAttachmentKey(key: string): {
  orgId: string;
  userId: string;
  contentType: string;
} {
  const [, orgId, userId] = key.split('/');
  return {
    orgId,
    userId,
    contentType: key.endsWith('.wav') ? 'audio/wav' : JPEG_CONTENT_TYPE,
  };
}
