import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

/** Android writes a value of over 2 MB, but can never read it back. */
const MAX_VALUE_BYTES = 2_000_000;

/**
 * For a large cache of server records, which were validated on receipt. Validating each record
 * again blocks the JS thread at launch and on every write. Raise the store's version when `Item`
 * changes.
 */
export function createCachedArraySchema<Item>(): z.ZodType<Item[]> {
  return z.custom<Item[]>(Array.isArray);
}

function getBackupKey(key: string): string {
  return `${key}.unreadable`;
}

/** Null when `key` has no value, or one that `schema` rejects, which moves to a backup key. */
export async function readValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    await AsyncStorage.setItem(getBackupKey(key), text);
    await AsyncStorage.removeItem(key);
    return null;
  }
}

export async function writeValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
  value: Value,
): Promise<void> {
  const text = JSON.stringify(schema.encode(value));
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTES)
    throw new Error(`Value of key=${key} has byteCount=${byteCount}, over ${MAX_VALUE_BYTES}`);
  await AsyncStorage.setItem(key, text);
}

export async function removeValueAndBackup(key: string): Promise<void> {
  await AsyncStorage.multiRemove([key, getBackupKey(key)]);
}
