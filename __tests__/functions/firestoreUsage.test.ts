import { randomUUID } from 'node:crypto';
import { createAdminClient } from '../../dev/backend/adminClient';
import { trackFirestoreUsage } from '../../dev/backend/firestoreUsage';

const { firestore, close } = createAdminClient();
const usage = trackFirestoreUsage(firestore);
const collection = firestore.collection(randomUUID());

beforeAll(() => Promise.all([0, 1, 2].map(index => collection.add({ index }))));
beforeEach(() => {
  Object.assign(usage, { readCount: 0, writeCount: 0 });
});
afterAll(close);

test.each([
  ['a missing document', 1, () => collection.doc('missing').get()],
  ['a query with 3 results', 3, () => collection.get()],
  [
    'a query without results',
    1,
    () => collection.where('index', '==', 9).get(),
  ],
  ['a count', 1, () => collection.count().get()],
])('%s has a readCount of %d', async (_, readCount, sendRequest) => {
  await sendRequest();
  expect(usage).toEqual({ readCount, writeCount: 0 });
});

test('counts each write of a BulkWriter', async () => {
  const writer = firestore.bulkWriter();
  const writes = ['a', 'b'].map(id => writer.delete(collection.doc(id)));
  await Promise.all([...writes, writer.close()]);
  expect(usage).toEqual({ readCount: 0, writeCount: 2 });
});
