import { defineResource } from './resource';

test('creates nothing before the first load', () => {
  const createValue = jest.fn();
  defineResource(createValue);
  expect(createValue).not.toHaveBeenCalled();
});

test('creates the value once for concurrent loads', async () => {
  const createValue = jest.fn().mockResolvedValue('model');
  const resource = defineResource(createValue);
  await Promise.all([resource.load(), resource.load()]);
  expect(createValue).toHaveBeenCalledTimes(1);
});

test('tries again after a failed load', async () => {
  const resource = defineResource(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('out of memory'))
      .mockResolvedValue('model'),
  );
  await expect(resource.load()).rejects.toThrow('out of memory');
  await expect(resource.load()).resolves.toBe('model');
});
