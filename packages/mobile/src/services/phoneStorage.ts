// The phone's key-value storage, loaded into memory at start-up so that the
// first frame can read it synchronously. Writes go through to the phone.

import type { z } from 'zod';
import type { KeyValueStorage } from '../ports/storage';

/** The entries whose keys start with one prefix. */
export class StorageArea {
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly entries: Map<string, string>,
    private readonly prefix: string
  ) {}

  openArea(name: string): StorageArea {
    return new StorageArea(
      this.storage,
      this.entries,
      `${this.prefix}${name}/`
    );
  }

  listKeys(): string[] {
    return [...this.entries.keys()]
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length));
  }

  /** Returns undefined for a missing or corrupt entry. */
  readValue<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const json = this.entries.get(this.prefix + key);
    if (json === undefined) return undefined;
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      return undefined;
    }
  }

  /** Resolves to false when the value is only in memory, as on a full disk. */
  async writeValue(key: string, value: unknown): Promise<boolean> {
    if (this.isClosed) return false;
    const json = JSON.stringify(value);
    this.entries.set(this.prefix + key, json);
    try {
      await this.storage.setItem(this.prefix + key, json);
      return true;
    } catch {
      return false;
    }
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    const fullKeys = keys.map(key => this.prefix + key);
    for (const key of fullKeys) this.entries.delete(key);
    await Promise.allSettled(fullKeys.map(key => this.storage.removeItem(key)));
  }

  /** Ignores later writes, so that work still in flight leaves nothing behind. */
  close(): void {
    this.isClosed = true;
  }
}

/** An entry that cannot be read is listed, and reads as corrupt. */
export async function loadPhoneStorage(
  storage: KeyValueStorage
): Promise<StorageArea> {
  const keys = await storage.getAllKeys().catch(() => []);
  const entries = await Promise.all(
    keys.map(async key => {
      const json = await storage.getItem(key).catch(() => null);
      return [key, json ?? ''] as const;
    })
  );
  return new StorageArea(storage, new Map(entries), 'vaivem/');
}
