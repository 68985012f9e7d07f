import {
  listFields,
  type WorkOrderChanges,
  type WorkOrderField,
} from '@kerbline/contract';

/** Fields as users think of them. Null marks a field that is not shown by itself. */
const GROUP_BY_FIELD = {
  title: 'title',
  description: 'description',
  category: 'category',
  priority: 'priority',
  lat: 'location',
  lng: 'location',
  needsPlacement: 'location',
  photoKeys: 'photos',
  voiceNote: 'voiceNote',
  captureRef: 'surveyImage',
  defectId: null,
  completionNote: 'completionNote',
  completionPhotoKey: 'completionPhoto',
  status: 'status',
  completedAt: null,
  assigneeId: 'assignee',
  deletedAt: null,
} as const satisfies Record<WorkOrderField, string | null>;

export type FieldGroup = NonNullable<(typeof GROUP_BY_FIELD)[WorkOrderField]>;

export function listFieldGroups(changes: WorkOrderChanges): FieldGroup[] {
  return [
    ...new Set(
      listFields(changes).flatMap(field => GROUP_BY_FIELD[field] ?? []),
    ),
  ];
}
