import fc from 'fast-check';
import {
  ADMIN,
  buildWorkOrder,
  COLLEAGUE,
  OWNER,
} from '../../../dev/workOrders/fixtures';
import { MemoryWorkOrderServer } from '../../../dev/workOrders/MemoryWorkOrderServer';
import { WorkOrderDevice } from '../../../dev/workOrders/WorkOrderDevice';
import { isActionAllowed } from '../workOrders/workOrderActions';

/** A value that a user saved and has not withdrawn. Each value is unique in a run. */
interface SavedEdit {
  device: WorkOrderDevice;
  orderId: string;
  field: 'title' | 'description' | 'completionNote' | 'photoKeys';
  value: string;
  /** The newest version that the user saw when saving or when choosing "keep mine". */
  seenVersion: number;
}

/** Three devices on one server, and a record of what their users expect. */
class Simulation {
  server = new MemoryWorkOrderServer([
    buildWorkOrder({ id: 'assigned', assigneeId: COLLEAGUE.userId }),
    buildWorkOrder({ id: 'unassigned' }),
  ]);
  devices = [OWNER, COLLEAGUE, ADMIN].map(
    profile => new WorkOrderDevice(this.server, profile),
  );
  savedEdits: SavedEdit[] = [];
  choiceCount = 0;
  private valueCount = 0;

  createValue() {
    return `value ${this.valueCount++}`;
  }

  listEdits(device: WorkOrderDevice, orderId: string) {
    return this.savedEdits.filter(
      edit => edit.device === device && edit.orderId === orderId,
    );
  }

  /** The first server version that holds the edit's value. */
  findArrival({ orderId, field, value }: SavedEdit) {
    return this.server.history.find(
      order => order.id === orderId && String(order[field]) === value,
    );
  }

  /** The user's own later action replaces those of their edits that have not arrived. */
  withdrawEdits(
    device: WorkOrderDevice,
    orderId: string,
    field?: SavedEdit['field'],
  ) {
    const withdrawnEdits = this.listEdits(device, orderId).filter(
      edit => (!field || edit.field === field) && !this.findArrival(edit),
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
  ) {
    this.withdrawEdits(device, orderId, field);
    this.savedEdits.push({
      device,
      orderId,
      field,
      value,
      seenVersion: device.getEntry(orderId).order.version,
    });
  }

  resolveConflicts(device: WorkOrderDevice, keepsMine: boolean) {
    for (const { order } of device.workOrders
      .getEntries()
      .filter(entry => entry.syncState === 'conflict')) {
      this.choiceCount += 1;
      if (keepsMine) {
        const unsentEdits = this.listEdits(device, order.id).filter(
          edit => !this.findArrival(edit),
        );
        const orderId = device.workOrders.keepLocalEdit(order.id);
        unsentEdits.forEach(edit =>
          Object.assign(edit, { orderId, seenVersion: order.version }),
        );
      } else {
        this.withdrawEdits(device, order.id);
        device.workOrders.discardLocalEdit(order.id);
      }
    }
  }

  /** Ends every fault and answers each remaining conflict with "keep mine". */
  async finishSync() {
    for (const device of this.devices) {
      device.app.backend.lostReplyCount = 0;
      device.setConnection('wifi');
    }
    await this.server.runUntilIdle();
    for (const device of this.devices) {
      this.resolveConflicts(device, true);
      await this.server.runUntilIdle();
    }
  }
}

interface StepContext {
  simulation: Simulation;
  device: WorkOrderDevice;
  /** A random integer from 0 to 299. */
  parameter: number;
}

/** Builds a step that runs on a random order for which the user interface offers `action`. */
function buildOrderStep(
  action,
  run: (context: StepContext, id: string) => unknown,
) {
  return (context: StepContext) => {
    const { device, parameter } = context;
    const entries = device.workOrders
      .getEntries()
      .filter(entry => isActionAllowed(entry, action, device.profile));
    return (
      entries.length > 0 &&
      run(context, entries[parameter % entries.length].order.id)
    );
  };
}

function buildTextEdit(field: 'title' | 'description') {
  return buildOrderStep('edit', ({ simulation, device }, id) => {
    const value = simulation.createValue();
    device.workOrders.editWorkOrder(id, { [field]: value });
    simulation.recordEdit(device, id, field, value);
  });
}

const STEPS: Record<string, (context: StepContext) => unknown> = {
  create({ simulation, device }) {
    const title = simulation.createValue();
    simulation.recordEdit(
      device,
      device.workOrders.createWorkOrder({ title, category: 'sign' }),
      'title',
      title,
    );
  },
  editTitle: buildTextEdit('title'),
  editDescription: buildTextEdit('description'),
  replacePhoto: buildOrderStep('edit', async ({ simulation, device }, id) => {
    const key = await device.importPhoto();
    device.workOrders.editWorkOrder(id, { photoKeys: [key] });
    simulation.recordEdit(device, id, 'photoKeys', key);
  }),
  start: buildOrderStep('start', ({ device }, id) =>
    device.workOrders.startWork(id),
  ),
  markDone: buildOrderStep('markDone', ({ simulation, device }, id) => {
    const completionNote = simulation.createValue();
    device.workOrders.markDone(id, {
      completionNote,
      completionPhotoKey: null,
    });
    simulation.recordEdit(device, id, 'completionNote', completionNote);
  }),
  reopen: buildOrderStep('reopen', ({ simulation, device }, id) => {
    device.workOrders.reopenWorkOrder(id);
    simulation.withdrawEdits(device, id, 'completionNote');
  }),
  delete: buildOrderStep('delete', ({ simulation, device }, id) => {
    device.workOrders.deleteWorkOrder(id);
    simulation.withdrawEdits(device, id);
  }),
  keepMine: ({ simulation, device }) =>
    simulation.resolveConflicts(device, true),
  keepServer: ({ simulation, device }) =>
    simulation.resolveConflicts(device, false),
  changeConnection: ({ device, parameter }) =>
    device.setConnection(
      (['none', 'cellular', 'wifi'] as const)[parameter % 3],
    ),
  sendNow({ device }) {
    void device.workOrders.syncNow();
  },
  loseReply({ device }) {
    device.app.backend.lostReplyCount += 1;
  },
  restart: ({ device }) => device.restartApp(),
  async killDuringSync({ simulation, device, parameter }) {
    device.platform.process.killAtWrite(1 + (parameter % 4));
    void device.workOrders.syncNow();
    await simulation.server.clock.advanceBy(500);
    device.restartApp();
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  deviceIndex: fc.nat(2),
  parameter: fc.nat(299),
  // About one round trip, so that steps fall inside other devices' requests.
  delayMs: fc.nat(120),
});

function expectConvergence({ server, devices }: Simulation) {
  const indexById = orders =>
    Object.fromEntries(orders.map(order => [order.id, order]));
  const expectedOrders = indexById(
    server.orders.filter(order => order.deletedAt === null),
  );
  for (const { workOrders } of devices) {
    expect(
      indexById(workOrders.getEntries().map(entry => entry.order)),
    ).toEqual(expectedOrders);
    expect(workOrders.getUnsentEntries()).toEqual([]);
  }
}

function expectNoLostEdit(simulation: Simulation) {
  const { server } = simulation;
  for (const edit of simulation.savedEdits) {
    const arrival = simulation.findArrival(edit);
    expect(arrival).toBeDefined();

    const unseenVersions = server.history.filter(
      ({ id, version, updatedBy }) =>
        id === edit.orderId &&
        version > edit.seenVersion &&
        version < arrival.version &&
        updatedBy !== edit.device.profile.userId,
    );
    expect(unseenVersions).toEqual([]);

    const { photoKeys, deletedAt } = server.getOrder(edit.orderId);
    if (deletedAt === null && photoKeys.includes(edit.value)) {
      expect(server.attachmentKeys).toContain(edit.value);
    }
  }
}

test('three devices converge, and no saved edit disappears without its user’s choice', async () => {
  const RUN_COUNT = 150;
  let choiceCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
      async steps => {
        const simulation = new Simulation();
        await simulation.server.runUntilIdle();
        for (const { name, deviceIndex, parameter, delayMs } of steps) {
          await STEPS[name]({
            simulation,
            device: simulation.devices[deviceIndex],
            parameter,
          });
          await simulation.server.clock.advanceBy(delayMs);
        }
        await simulation.finishSync();

        expectConvergence(simulation);
        expectNoLostEdit(simulation);
        choiceCount += simulation.choiceCount;
      },
    ),
    { seed: 20270109, numRuns: RUN_COUNT },
  );

  // The runs prove little unless they produce conflicts.
  expect(choiceCount).toBeGreaterThan(RUN_COUNT);
});
