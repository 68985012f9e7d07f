import type { WorkOrder } from '@kerbline/contract';
import { isDeletionRefused } from '../../src/services/workOrders/workOrderRecord';
import { ADMIN, buildWorkOrder, COLLEAGUE, OWNER } from './fixtures';
import { MemoryWorkOrderServer } from './MemoryWorkOrderServer';
import { WorkOrderDevice } from './WorkOrderDevice';

/** A value that a user saved and has not withdrawn. Each value is unique in a run. */
interface SavedEdit {
  device: WorkOrderDevice;
  orderId: string;
  field: 'title' | 'description' | 'completionNote' | 'photoKeys';
  value: string;
  /** The newest version that the user saw when saving or when choosing "keep mine". */
  seenVersion: number;
}

/** A deletion that its user has not withdrawn with "keep server" or "keep order". */
interface Deletion {
  device: WorkOrderDevice;
  orderId: string;
  deletedAtMs: number;
}

/** Three devices on one server, and a record of what their users expect. */
export class SyncSimulation {
  readonly server = new MemoryWorkOrderServer([
    buildWorkOrder({ id: 'assigned', assigneeId: COLLEAGUE.userId }),
    buildWorkOrder({ id: 'unassigned' }),
  ]);
  readonly devices = [OWNER, COLLEAGUE, ADMIN].map(
    profile => new WorkOrderDevice(this.server, profile),
  );
  savedEdits: SavedEdit[] = [];
  deletions: Deletion[] = [];
  conflictCount = 0;
  refusedDeletionCount = 0;

  private valueCount = 0;

  createValue(): string {
    return `value ${this.valueCount++}`;
  }

  /** The first server version that holds the edit's value. */
  findCommittedVersion({
    orderId,
    field,
    value,
  }: SavedEdit): WorkOrder | undefined {
    return this.server.history.find(
      order => order.id === orderId && String(order[field]) === value,
    );
  }

  /** The user's own later action replaces those of their edits that have not arrived. */
  withdrawEdits(
    device: WorkOrderDevice,
    orderId: string,
    field?: SavedEdit['field'],
  ): void {
    const withdrawnEdits = this.listUnsentEdits(device, orderId).filter(
      edit => !field || edit.field === field,
    );
    this.savedEdits = this.savedEdits.filter(
      edit => !withdrawnEdits.includes(edit),
    );
  }

  recordEdit(
    device: WorkOrderDevice,
    orderId: string,
    field: SavedEdit['field'],
    value: string,
  ): void {
    this.withdrawEdits(device, orderId, field);
    this.savedEdits.push({
      device,
      orderId,
      field,
      value,
      seenVersion: device.getEntry(orderId).order.version,
    });
  }

  deleteOrder(device: WorkOrderDevice, orderId: string): void {
    device.workOrders.deleteWorkOrder(orderId);
    this.withdrawEdits(device, orderId);
    this.deletions.push({
      device,
      orderId,
      deletedAtMs: this.server.clock.now(),
    });
  }

  resolveConflicts(
    device: WorkOrderDevice,
    choice: 'keepMine' | 'keepServer',
  ): void {
    for (const { order } of device.workOrders
      .getEntries()
      .filter(entry => entry.syncState === 'conflict')) {
      this.conflictCount += 1;
      if (choice === 'keepMine') {
        const unsentEdits = this.listUnsentEdits(device, order.id);
        const orderId = device.workOrders.keepLocalEdit(order.id);
        unsentEdits.forEach(edit =>
          Object.assign(edit, { orderId, seenVersion: order.version }),
        );
      } else {
        this.withdrawEdits(device, order.id);
        this.discardLocalEdit(device, order.id);
      }
    }
  }

  /** Answers each refused deletion with "keep order". */
  resolveRefusedDeletions(device: WorkOrderDevice): void {
    for (const { order } of device.workOrders
      .getEntries()
      .filter(entry => isDeletionRefused(entry.record))) {
      this.refusedDeletionCount += 1;
      this.discardLocalEdit(device, order.id);
    }
  }

  /** Ends every fault and lets every device sync. */
  async restoreConnections(): Promise<void> {
    for (const device of this.devices) {
      device.app.backend.lostRequestCount = 0;
      device.app.backend.lostReplyCount = 0;
      device.setConnection('wifi');
    }
    await this.server.runUntilIdle();
  }

  /** Answers each remaining prompt with "keep mine" or "keep order". */
  async resolveAllPrompts(): Promise<void> {
    for (const device of this.devices) {
      this.resolveConflicts(device, 'keepMine');
      await this.server.runUntilIdle();
      this.resolveRefusedDeletions(device);
      await this.server.runUntilIdle();
    }
  }

  private listUnsentEdits(
    device: WorkOrderDevice,
    orderId: string,
  ): SavedEdit[] {
    return this.savedEdits.filter(
      edit =>
        edit.device === device &&
        edit.orderId === orderId &&
        !this.findCommittedVersion(edit),
    );
  }

  private discardLocalEdit(device: WorkOrderDevice, orderId: string): void {
    device.workOrders.discardLocalEdit(orderId);
    this.deletions = this.deletions.filter(
      deletion => deletion.device !== device || deletion.orderId !== orderId,
    );
  }
}
