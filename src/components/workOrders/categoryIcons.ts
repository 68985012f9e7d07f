import type { WorkOrderCategory } from '@kerbline/contract';
import type { IconName } from '../common';

export const CATEGORY_ICONS: Record<WorkOrderCategory, IconName> = {
  pothole: 'road-circle-exclamation',
  crack: 'bolt',
  marking: 'grip-lines-vertical',
  sign: 'signs-post',
  drain: 'water',
  vegetation: 'tree',
  guardrail: 'road-barrier',
  other: 'screwdriver-wrench',
};
