import fc from 'fast-check';
import { ONE_WAY_LATENCY_MS } from '../../../dev/workOrders/FakeWorkOrderBackend';
import { SyncSimulation } from '../../../dev/workOrders/SyncSimulation';
import type { WorkOrderDevice } from '../../../dev/workOrders/WorkOrderDevice';
import { isActionAllowed } from '../workOrders/workOrderActions';
import { hasSynced } from '../workOrders/workOrderRecord';

const RUN_COUNT = 150;

interface StepContext {
  simulation: SyncSimulation;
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

function createOrder({ simulation, device }: StepContext) {
  const title = simulation.createValue();
  const id = device.workOrders.createWorkOrder({ title, category: 'sign' });
  simulation.recordEdit(device, id, 'title', title);
  return id;
}

const STEPS: Record<string, (context: StepContext) => unknown> = {
  create: createOrder,
  async deleteDuringCreation(context) {
    const { simulation, device, parameter } = context;
    const id = createOrder(context);
    void device.workOrders.syncNow();
    await simulation.server.clock.advanceBy(parameter);
    if (!hasSynced(device.getEntry(id).record)) {
      simulation.deleteOrder(device, id);
    }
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
  delete: buildOrderStep('delete', ({ simulation, device }, id) =>
    simulation.deleteOrder(device, id),
  ),
  keepMine: ({ simulation, device }) =>
    simulation.resolveConflicts(device, 'keepMine'),
  keepServer: ({ simulation, device }) =>
    simulation.resolveConflicts(device, 'keepServer'),
  keepOrder: ({ simulation, device }) =>
    simulation.resolveRefusedDeletions(device),
  changeConnection: ({ device, parameter }) =>
    device.setConnection(
      (['none', 'cellular', 'wifi'] as const)[parameter % 3],
    ),
  sendNow({ device }) {
    void device.workOrders.syncNow();
  },
  loseRequest({ device }) {
    device.app.backend.lostRequestCount += 1;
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

function expectConvergence({ server, devices }: SyncSimulation) {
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

function expectNoLostEdit(simulation: SyncSimulation) {
  const { server } = simulation;
  for (const edit of simulation.savedEdits) {
    const committedVersion = simulation.findCommittedVersion(edit);
    expect(committedVersion).toBeDefined();

    const unseenVersions = server.history.filter(
      ({ id, version, updatedBy }) =>
        id === edit.orderId &&
        version > edit.seenVersion &&
        version < committedVersion.version &&
        updatedBy !== edit.device.profile.userId,
    );
    expect(unseenVersions).toEqual([]);

    const { photoKeys, deletedAt } = server.getOrder(edit.orderId);
    if (deletedAt === null && photoKeys.includes(edit.value)) {
      expect(server.attachmentKeys).toContain(edit.value);
    }
  }
}

function expectNoSilentReturn({ deletions }: SyncSimulation) {
  for (const { device, orderId } of deletions) {
    const unexplainedEntries = device.workOrders
      .getEntries()
      .filter(
        ({ order, record }) =>
          order.id === orderId && record.blockReason === null,
      );
    expect(unexplainedEntries).toEqual([]);
  }
}

/** Only a request that was already in flight may create an order after its deletion. */
function expectNoResentCreation({ server, deletions }: SyncSimulation) {
  for (const { orderId, deletedAtMs } of deletions) {
    expect(server.creationTimeMsById.get(orderId) ?? 0).toBeLessThanOrEqual(
      deletedAtMs + ONE_WAY_LATENCY_MS,
    );
  }
}

/** Runs `RUN_COUNT` random step sequences, and calls `verify` once every device has synced after each. */
function runRandomSteps(verify: (simulation: SyncSimulation) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
      async steps => {
        const simulation = new SyncSimulation();
        await simulation.server.runUntilIdle();
        for (const { name, deviceIndex, parameter, delayMs } of steps) {
          await STEPS[name]({
            simulation,
            device: simulation.devices[deviceIndex],
            parameter,
          });
          await simulation.server.clock.advanceBy(delayMs);
        }
        await simulation.restoreConnections();
        await verify(simulation);
      },
    ),
    { seed: 20270109, numRuns: RUN_COUNT },
  );
}

test('three devices converge, and no saved edit disappears without its user’s choice', async () => {
  let conflictCount = 0;
  let refusedDeletionCount = 0;

  await runRandomSteps(async simulation => {
    await simulation.resolveAllPrompts();

    expectConvergence(simulation);
    expectNoLostEdit(simulation);
    conflictCount += simulation.conflictCount;
    refusedDeletionCount += simulation.refusedDeletionCount;
  });

  // The runs prove little unless they produce both kinds of prompt.
  expect(conflictCount).toBeGreaterThan(RUN_COUNT);
  expect(refusedDeletionCount).toBeGreaterThan(RUN_COUNT / 10);
});

test('a deleted order is not sent again, and returns only with a prompt', async () => {
  let cancelledCreationCount = 0;

  await runRandomSteps(async simulation => {
    expectNoResentCreation(simulation);
    expectNoSilentReturn(simulation);
    cancelledCreationCount += simulation.deletions.filter(
      ({ device, orderId }) =>
        device.workOrders.getEntry(orderId)?.order.version === 0,
    ).length;
  });

  // The runs prove little unless some delete an order whose request was lost.
  expect(cancelledCreationCount).toBeGreaterThan(RUN_COUNT / 10);
});
