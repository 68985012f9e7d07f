import {
  buildAttachmentKey,
  type WorkOrder,
  type WorkOrderChanges,
} from '@kerbline/contract';
import { editWorkOrderAsWebSystem, writeWorkOrder } from '../seed/workOrders';
import { buildWorkOrder } from '../workOrders/fixtures';
import { renderPhoto } from '../world/frames/renderPhoto';
import { getStreetPosition } from '../world/town';
import type { ScenarioContext } from './scenario';

/** Opens the tab and waits for the first sync. */
export async function openWorkOrders({
  tap,
  waitForText,
}: ScenarioContext): Promise<void> {
  await tap('Work Orders');
  await waitForText('Synced just now');
}

/** Stores one order and opens it. Resolves to a function that edits it as the web system. */
export async function openOrder(
  context: ScenarioContext,
  overrides: Partial<WorkOrder> = {},
): Promise<(changes: WorkOrderChanges) => Promise<void>> {
  const { firestore, objectStore } = context.admin;
  const { id: orgId, members } = context.organisation;
  const photoKey = buildAttachmentKey(
    orgId,
    members.worker.userId,
    'photo.jpg',
  );
  const order = buildWorkOrder({
    id: `${orgId}-order`,
    orgId,
    createdBy: members.worker.userId,
    title: 'Pothole at bus stop',
    description: 'Deep hole in the bus bay, about half a metre wide.',
    photoKeys: [photoKey],
    ...getStreetPosition('High Street', 0.165),
    ...overrides,
  });
  const editRemotely = (changes: WorkOrderChanges): Promise<void> =>
    editWorkOrderAsWebSystem(
      firestore,
      order.id,
      members.admin.userId,
      changes,
    );
  await objectStore.putObject(
    photoKey,
    await renderPhoto('pothole'),
    'image/jpeg',
  );
  await writeWorkOrder(firestore, order);
  await editRemotely({ assigneeId: members.driver.userId, priority: 'high' });
  await openWorkOrders(context);
  await context.tap(order.title);
  return editRemotely;
}
