import { runInDisposalScope } from '../../../src/lib/graphics/disposal';

test('disposes of a tracked object after the operation has finished', async () => {
  const events = [];

  await runInDisposalScope(async (trackResource) => {
    trackResource({ dispose: () => events.push('disposed') });
    await Promise.resolve();
    events.push('finished');
  });

  expect(events).toEqual(['finished', 'disposed']);
});

test('disposes of a tracked object when the operation throws', async () => {
  const resource = { dispose: jest.fn() };

  const promise = runInDisposalScope((trackResource) => {
    trackResource(resource);
    throw new Error('Draw failed');
  });

  await expect(promise).rejects.toThrow('Draw failed');
  expect(resource.dispose).toHaveBeenCalledTimes(1);
});
