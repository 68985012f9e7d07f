import type { WorkOrderEvent, WorkOrderStatus } from '@kerbline/contract';
import type { TFunction } from 'i18next';
import type { ToneName } from '../../../theme';
import type { IconName } from '../../common';
import { listFieldGroups, type FieldGroup } from '../fieldGroups';

export interface EventLine {
  icon: IconName;
  tone: ToneName;
  text: string;
}

const STATUS_EVENTS = {
  open: { icon: 'rotate-left', tone: 'warning', textKey: 'history.reopened' },
  in_progress: {
    icon: 'person-digging',
    tone: 'info',
    textKey: 'history.started',
  },
  done: { icon: 'check', tone: 'success', textKey: 'history.done' },
} as const satisfies Record<WorkOrderStatus, unknown>;

const GROUPS_WITH_OWN_LINE: FieldGroup[] = ['status', 'assignee', 'priority'];
const GROUPS_IMPLIED_BY_STATUS: FieldGroup[] = [
  'completionNote',
  'completionPhoto',
];

/** One line for each thing that `event` changed, most important first. `assignmentText` describes its new assignee. */
export function describeEvent(
  { kind, before, after }: WorkOrderEvent,
  assignmentText: string,
  t: TFunction<'workOrders'>,
): EventLine[] {
  const lines: EventLine[] = [];
  if (kind === 'created') {
    lines.push({ icon: 'plus', tone: 'neutral', text: t('history.created') });
  }
  if (after.deletedAt) {
    lines.push({ icon: 'trash', tone: 'error', text: t('history.deleted') });
  }
  if (after.status) {
    const { icon, tone, textKey } = STATUS_EVENTS[after.status];
    lines.push({ icon, tone, text: t(textKey) });
  }
  if (after.assigneeId !== undefined) {
    lines.push({ icon: 'user', tone: 'neutral', text: assignmentText });
  }
  if (before.priority && after.priority) {
    const text = t('history.priority', {
      before: t(`priorities.${before.priority}`),
      after: t(`priorities.${after.priority}`),
    });
    lines.push({ icon: 'flag', tone: 'neutral', text });
  }
  const describedGroups = [
    ...GROUPS_WITH_OWN_LINE,
    ...(after.status ? GROUPS_IMPLIED_BY_STATUS : []),
  ];
  const otherGroups = listFieldGroups(after).filter(
    group => !describedGroups.includes(group),
  );
  if (otherGroups.length > 0) {
    const fields = otherGroups.map(group => t(`fields.${group}`)).join(', ');
    lines.push({
      icon: 'pen',
      tone: 'neutral',
      text: t('history.edited', { fields }),
    });
  }
  return lines.length > 0
    ? lines
    : [{ icon: 'pen', tone: 'neutral', text: t('history.saved') }];
}
