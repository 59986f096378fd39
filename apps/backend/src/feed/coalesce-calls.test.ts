import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { coalesceCalls } from './coalesce-calls';

test('simultaneous callers share one read', async () => {
  const read = coalesceCalls(vi.fn().mockResolvedValueOnce('first').mockResolvedValue('second'));

  expect(await Promise.all([read(), read()])).toEqual(['first', 'first']);
});

test('a caller does not join a read that has already started', async () => {
  const pendingResult = new Promise(() => undefined);
  const read = coalesceCalls(
    vi.fn().mockReturnValueOnce(pendingResult).mockResolvedValue('second'),
  );
  void read();
  await setImmediate();

  expect(await read()).toBe('second');
});

test('a failed read does not affect the next one', async () => {
  const read = coalesceCalls(
    vi.fn().mockRejectedValueOnce(new Error()).mockResolvedValue('second'),
  );
  await expect(read()).rejects.toThrow();

  expect(await read()).toBe('second');
});
