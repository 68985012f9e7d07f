export const WORK_ORDER_CATEGORIES = [
  'pothole',
  'crack',
  'marking',
  'sign',
  'drain',
  'vegetation',
  'guardrail',
  'other',
] as const;
export type WorkOrderCategory = (typeof WORK_ORDER_CATEGORIES)[number];
