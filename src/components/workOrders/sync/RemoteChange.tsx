import type { ReactElement } from 'react';
import { useWorkOrderEvents } from '../../../hooks/useWorkOrders';
import type { WorkOrderRecord } from '../../../services/workOrders/workOrderRecord';
import { TimelineItem } from '../detail/TimelineItem';
import { listFieldGroups } from '../fieldGroups';

/** The server's latest change, if it concerns a field that the local edit does not. */
export function RemoteChange({
  record: { base, pendingEdit },
}: {
  record: WorkOrderRecord;
}): ReactElement | null {
  const event = useWorkOrderEvents(base).data?.find(
    ({ version }) => version === base.version,
  );
  const editedGroups = listFieldGroups(pendingEdit?.changes ?? {});
  if (
    !event ||
    listFieldGroups(event.after).every(group => editedGroups.includes(group))
  ) {
    return null;
  }
  return <TimelineItem isLast event={event} />;
}
