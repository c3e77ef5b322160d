import { expect, test, vi } from 'vitest';
import { ReplyCache } from '../../src/collections/reply-cache';

test('loads once for requests that arrive together', async () => {
  const cache = new ReplyCache();
  const reply = { key: 'list', version: 1, load: vi.fn(async () => [1]) };

  await Promise.all([cache.jsonOf(reply), cache.jsonOf(reply)]);

  expect(reply.load).toHaveBeenCalledOnce();
});

test('loads again after a load has failed', async () => {
  const cache = new ReplyCache();
  const load = vi.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue([1]);
  await Promise.allSettled([cache.jsonOf({ key: 'list', version: 1, load })]);

  const json = await cache.jsonOf({ key: 'list', version: 1, load });

  expect(json.plain.toString()).toBe('[1]');
});
