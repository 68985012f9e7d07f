import { listAttachmentKeys, workOrderSchema } from '@kerbline/contract';
import type {
  CollectionReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import type { FunctionDependencies } from '../dependencies';
import { DAY_MS } from '../limits';
import { computeSha256 } from '../storage/checksum';

/** "Keep mine" on a phone that was offline can refer to an orphaned attachment again. */
const ORPHAN_RETENTION_MS = 90 * DAY_MS;
const MAX_ORPHAN_COUNT_PER_RUN = 1000;

function getOrphansRef(firestore: Firestore): CollectionReference {
  return firestore.collection('orphanedAttachments');
}

/** `key` holds its organisation's id, so the queries need no `orgId` filter and no composite index. */
export async function readAttachmentUsage(
  firestore: Firestore,
  key: string,
): Promise<'activeOrder' | 'deletedOrder' | 'none'> {
  const workOrders = firestore.collection('workOrders').select('deletedAt');
  const snapshots = await Promise.all([
    workOrders.where('photoKeys', 'array-contains', key).get(),
    workOrders.where('completionPhotoKey', '==', key).get(),
    workOrders.where('voiceNote.key', '==', key).get(),
  ]);
  const orders = snapshots.flatMap(snapshot => snapshot.docs);
  if (orders.length === 0) {
    return 'none';
  }
  return orders.every(order => typeof order.get('deletedAt') === 'number')
    ? 'deletedOrder'
    : 'activeOrder';
}

/** Starts the retention period of `key`, or starts it again. */
export async function recordOrphanedAttachment(
  { firestore, getNowMs }: FunctionDependencies,
  key: string,
): Promise<void> {
  await getOrphansRef(firestore)
    .doc(computeSha256(key))
    .set({ key, orphanedAt: getNowMs() });
}

function listActiveKeys(snapshot: DocumentSnapshot): string[] {
  const order = workOrderSchema.safeParse(snapshot.data()).data;
  return order?.deletedAt === null ? listAttachmentKeys(order) : [];
}

/** Records the attachments that a work order lost in one write: by deletion, an edit or Reopen. */
export async function recordDroppedAttachments(
  dependencies: FunctionDependencies,
  { before, after }: Change<DocumentSnapshot>,
): Promise<void> {
  const remainingKeys = listActiveKeys(after);
  await Promise.all(
    listActiveKeys(before)
      .filter(key => !remainingKeys.includes(key))
      .map(key => recordOrphanedAttachment(dependencies, key)),
  );
}

/** Deletes each attachment whose retention period has ended, unless an order refers to it again. */
export async function deleteOrphanedAttachments(
  dependencies: FunctionDependencies,
): Promise<void> {
  const { firestore, getNowMs } = dependencies;
  const objectStore = await dependencies.objectStore.load();
  const { docs: orphans } = await getOrphansRef(firestore)
    .where('orphanedAt', '<=', getNowMs() - ORPHAN_RETENTION_MS)
    .limit(MAX_ORPHAN_COUNT_PER_RUN)
    .get();
  let deletedCount = 0;
  for (const orphan of orphans) {
    const key: string = orphan.get('key');
    if ((await readAttachmentUsage(firestore, key)) !== 'activeOrder') {
      await objectStore.deleteObjects([key]);
      deletedCount++;
    }
    // The precondition keeps a record whose retention period has started again meanwhile.
    await orphan.ref.delete({ lastUpdateTime: orphan.updateTime });
  }
  logger.info('orphaned attachments deleted', { deletedCount });
}
