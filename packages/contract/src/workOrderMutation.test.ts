import {
  ADMIN,
  buildWorkOrder,
  COLLEAGUE,
} from '../../../dev/workOrders/fixtures';
import { diffFields, MAX_RECENT_MUTATION_COUNT } from './workOrder';
import { applyEdit, applyMutation } from './workOrderMutation';

test('keeps only the newest mutation ids', () => {
  const recentMutationIds = Array.from(
    { length: MAX_RECENT_MUTATION_COUNT },
    (_, index) => `old-${index}`,
  );
  const mutation = {
    mutationId: 'new',
    workOrderId: 'order',
    baseVersion: 1,
    editedAt: 1,
    changes: {},
  };

  const { workOrder } = applyMutation(
    buildWorkOrder({ recentMutationIds }),
    mutation,
    ADMIN,
  );

  expect(workOrder.recentMutationIds).toEqual([
    ...recentMutationIds.slice(1),
    'new',
  ]);
});

test('editing a done order does not change who finished it', () => {
  const order = buildWorkOrder({
    status: 'done',
    completedBy: COLLEAGUE.userId,
  });

  const edited = applyEdit(
    order,
    { changes: { title: 'Renamed' }, editedAt: 1 },
    ADMIN.userId,
  );

  expect(edited.completedBy).toBe(COLLEAGUE.userId);
});

test('the key order of a nested value is no difference', () => {
  const before = { captureRef: { inspectionId: 'inspection', seq: 1 } };
  const after = { captureRef: { seq: 1, inspectionId: 'inspection' } };

  expect(diffFields(before, after)).toEqual({});
});
