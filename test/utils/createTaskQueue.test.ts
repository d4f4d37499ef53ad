import { createTaskQueue } from '../../src/utils/createTaskQueue';

test('runs the task after a rejected one', async () => {
  const enqueueTask = createTaskQueue();

  const firstResult = enqueueTask(() => Promise.reject(new Error('first task failed')));
  const secondResult = enqueueTask(() => 'second');

  await expect(firstResult).rejects.toThrow('first task failed');
  await expect(secondResult).resolves.toBe('second');
});
