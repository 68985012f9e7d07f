import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './geodesy';
import { epochMsSchema, idSchema } from './identifiers';
import { captureRefSchema } from './inspection';
import { attachmentKeySchema } from './media';
import { createTextSchema } from './text';
import { MAX_VOICE_NOTE_DURATION_MS } from './transcription';
import { WORK_ORDER_CATEGORIES } from './workOrderCategory';

export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_COMPLETION_NOTE_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 5;
export const MAX_RECENT_MUTATION_COUNT = 10;

/** In ascending order of urgency. */
export const WORK_ORDER_PRIORITIES = [
  'low',
  'medium',
  'high',
  'urgent',
] as const;
export type WorkOrderPriority = (typeof WORK_ORDER_PRIORITIES)[number];

export const WORK_ORDER_STATUSES = ['open', 'in_progress', 'done'] as const;
export type WorkOrderStatus = (typeof WORK_ORDER_STATUSES)[number];

const photoKeySchema = attachmentKeySchema.endsWith('.jpg');
/** The upper bound is the latest time that a Date can hold, so that every value can be formatted. */
export const phoneTimeSchema = epochMsSchema.max(8.64e15);

export const voiceNoteSchema = z.object({
  key: attachmentKeySchema.endsWith('.wav'),
  /** A BCP 47 tag. */
  language: z.string().regex(/^[A-Za-z0-9-]{2,35}$/),
  durationMs: z.number().int().min(0).max(MAX_VOICE_NOTE_DURATION_MS),
  /** `automatic`: the server's transcript was appended to the description. `none`: it gave no text. */
  transcription: z.enum(['pending', 'automatic', 'none']),
});
export type VoiceNote = z.infer<typeof voiceNoteSchema>;

/** The fields of the editor. The owner, the assignee and an admin may change them. */
export const workOrderContentSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).trim().min(1),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  category: z.enum(WORK_ORDER_CATEGORIES),
  priority: z.enum(WORK_ORDER_PRIORITIES),
  lat: latitudeSchema,
  lng: longitudeSchema,
  /** The order was created without a GPS fix; `lat` and `lng` are not its position. */
  needsPlacement: z.boolean(),
  photoKeys: z.array(photoKeySchema).max(MAX_PHOTO_COUNT),
  voiceNote: voiceNoteSchema.nullable(),
  /** The survey image that shows the damage; only its anonymized preview is ever displayed. */
  captureRef: captureRefSchema.nullable(),
  /** The detected damage that the order was created from. */
  defectId: createTextSchema(128).nullable(),
});
export type WorkOrderContent = z.infer<typeof workOrderContentSchema>;

/** The fields of the Mark Done form. */
export const workOrderCompletionSchema = z.object({
  completionNote: createTextSchema(MAX_COMPLETION_NOTE_LENGTH).nullable(),
  completionPhotoKey: photoKeySchema.nullable(),
});
export type WorkOrderCompletion = z.infer<typeof workOrderCompletionSchema>;

/** Every member may change these. The completion fields are null unless `status` is `done`. */
export const workOrderProgressSchema = workOrderCompletionSchema.extend({
  status: z.enum(WORK_ORDER_STATUSES),
  completedAt: phoneTimeSchema.nullable(),
});

/** Only an admin may change these, through `updateWorkOrder`. */
export const workOrderAdminFieldsSchema = z.object({
  assigneeId: idSchema.nullable(),
  /** Non-null in a tombstone. Documents are never removed, so that pulls see deletions. */
  deletedAt: phoneTimeSchema.nullable(),
});

export const workOrderFieldsSchema = z.object({
  ...workOrderContentSchema.shape,
  ...workOrderProgressSchema.shape,
  ...workOrderAdminFieldsSchema.shape,
});
export type WorkOrderFields = z.infer<typeof workOrderFieldsSchema>;
export type WorkOrderField = keyof WorkOrderFields;
const WORK_ORDER_FIELDS = workOrderFieldsSchema.keyof().options;

export const workOrderChangesSchema = workOrderFieldsSchema.partial().strict();
export type WorkOrderChanges = z.infer<typeof workOrderChangesSchema>;

/** `workOrders/{id}`. The document also has `serverUpdatedAt`, a server timestamp that orders pulls. */
export const workOrderSchema = workOrderFieldsSchema.extend({
  id: idSchema,
  orgId: idSchema,
  /** The owner. */
  createdBy: idSchema,
  createdAt: phoneTimeSchema,
  updatedBy: idSchema,
  updatedAt: phoneTimeSchema,
  completedBy: idSchema.nullable(),
  /** Rises by 1 with each write. 0 exists only on a phone, before the first write. */
  version: z.number().int().nonnegative(),
  /** Oldest first. Identifies a repeated request whose first reply was lost. */
  recentMutationIds: z.array(idSchema).max(MAX_RECENT_MUTATION_COUNT),
});
export type WorkOrder = z.infer<typeof workOrderSchema>;

export const NO_COMPLETION = {
  completionNote: null,
  completionPhotoKey: null,
  completedAt: null,
} as const;

const BLANK_WORK_ORDER_CONTENT: WorkOrderContent = {
  title: '',
  description: '',
  category: 'other',
  priority: 'medium',
  lat: 0,
  lng: 0,
  needsPlacement: true,
  photoKeys: [],
  voiceNote: null,
  captureRef: null,
  defectId: null,
};

/** Completes `values` with defaults. Without `lat` and `lng`, the content needs placement. */
export function buildWorkOrderContent(
  values: Partial<WorkOrderContent>,
): WorkOrderContent {
  const hasPosition = values.lat !== undefined && values.lng !== undefined;
  return {
    ...BLANK_WORK_ORDER_CONTENT,
    needsPlacement: !hasPosition,
    ...pickFields(values, listFields(values)),
  };
}

/** An open, unassigned order at version 0. */
export function buildNewWorkOrder(
  identity: Pick<WorkOrder, 'id' | 'orgId' | 'createdBy' | 'createdAt'>,
  content: WorkOrderContent,
): WorkOrder {
  return {
    ...identity,
    ...content,
    ...NO_COMPLETION,
    status: 'open',
    assigneeId: null,
    deletedAt: null,
    updatedBy: identity.createdBy,
    updatedAt: identity.createdAt,
    completedBy: null,
    version: 0,
    recentMutationIds: [],
  };
}

/** The fields that `changes` sets. */
export function listFields(changes: WorkOrderChanges): WorkOrderField[] {
  return WORK_ORDER_FIELDS.filter(field => changes[field] !== undefined);
}

export function pickFields(
  source: WorkOrderChanges,
  fields: readonly WorkOrderField[],
): WorkOrderChanges {
  return Object.fromEntries(fields.map(field => [field, source[field]]));
}

/** Field values are primitives, or arrays and objects of primitives in any key order. */
function isSameValue(first: unknown, second: unknown): boolean {
  if (
    first &&
    second &&
    typeof first === 'object' &&
    typeof second === 'object'
  ) {
    const secondValueByKey = new Map(Object.entries(second));
    return (
      Object.keys(first).length === secondValueByKey.size &&
      Object.entries(first).every(
        ([key, value]) => secondValueByKey.get(key) === value,
      )
    );
  }
  return first === second;
}

/** The fields that `after` sets to a value other than the one in `before`. */
export function diffFields(
  before: WorkOrderChanges,
  after: WorkOrderChanges,
): WorkOrderChanges {
  return pickFields(
    after,
    listFields(after).filter(
      field => !isSameValue(before[field], after[field]),
    ),
  );
}

export function listAttachmentKeys(fields: WorkOrderChanges): string[] {
  return [
    ...(fields.photoKeys ?? []),
    fields.completionPhotoKey,
    fields.voiceNote?.key,
  ].filter(key => typeof key === 'string');
}
