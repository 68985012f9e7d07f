import { z } from 'zod';
import { FakeStorageProvider } from '../../dev/fakes/FakeStorageProvider';
import { createPersistedStore } from './persistedStore';

function createFixture(storedText) {
  const storage = new FakeStorageProvider().openStorage('device');
  if (storedText) {
    storage.set('counter', storedText);
  }
  const reportProblem = jest.fn();
  const openStore = () =>
    createPersistedStore({
      storage,
      key: 'counter',
      schema: z.object({ count: z.number() }),
      defaultState: { count: 0 },
      reportProblem,
    });
  return { storage, reportProblem, openStore };
}

test('opens a record of format version 1', () => {
  const { openStore } = createFixture('{"version":1,"value":{"count":7}}');

  expect(openStore().getState()).toEqual({ count: 7 });
});

describe.each([
  ['truncated', '{"version":1,"val', 'unreadable'],
  ['invalid', '{"version":1,"value":{"count":"7"}}', 'unreadable'],
  ['newer', '{"version":2,"value":{"count":7}}', 'newerVersion'],
])('with a record that is %s', (_name, storedText, expectedProblem) => {
  test('reports the problem', () => {
    const { openStore, reportProblem } = createFixture(storedText);

    openStore();

    expect(reportProblem).toHaveBeenCalledWith('counter', expectedProblem);
  });

  test('preserves the record when the state changes', () => {
    const { openStore, storage } = createFixture(storedText);

    openStore().setState({ count: 1 });

    expect(storage.getString('counter')).toBe(storedText);
  });

  test('still persists later changes', () => {
    const { openStore } = createFixture(storedText);

    openStore().setState({ count: 1 });

    expect(openStore().getState()).toEqual({ count: 1 });
  });
});

test('notifies subscribers of a change that cannot be written', () => {
  const { openStore, storage } = createFixture();
  const store = openStore();
  const listener = jest.fn();
  store.subscribe(listener);
  jest.spyOn(storage, 'set').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  store.setState({ count: 1 });

  expect(listener).toHaveBeenCalledWith({ count: 1 }, { count: 0 });
});
