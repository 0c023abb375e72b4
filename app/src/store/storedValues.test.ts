import { z } from 'zod';
import { createCachedArraySchema, readValue, writeValue } from './storedValues';

test('a value of over 2 MB in UTF-8 is refused and the previous one stays', async () => {
  await writeValue('key', z.string(), 'previous');

  await expect(writeValue('key', z.string(), 'я'.repeat(1_000_000))).rejects.toThrow('byteCount');

  expect(await readValue('key', z.string())).toBe('previous');
});

test('a cache that is not an array is unreadable', async () => {
  await writeValue('key', z.string(), 'text');

  expect(await readValue('key', createCachedArraySchema())).toBeNull();
});
