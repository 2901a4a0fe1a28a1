// Keeps the last good responses on the phone, one storage entry per response,
// because Android cannot read an entry over about 2 MB.

import { z } from 'zod';
import type { StorageArea } from './phoneStorage';

const KEY_PREFIX = 'responses/';
const MAX_RESPONSE_COUNT = 200;
// A burst of live events costs one write instead of one each.
const WRITE_DELAY_MS = 300;

export interface ArchivedResponse<Data = unknown> {
  data: Data;
  /** On the phone's clock. */
  updatedAt: number;
}

export class ResponseArchive {
  private readonly pendingWrites = new Map<string, ArchivedResponse>();

  constructor(private readonly storage: StorageArea) {}

  readResponse<Data>(
    key: string,
    dataSchema: z.ZodType<Data>
  ): ArchivedResponse<Data> | undefined {
    return this.storage.readValue(
      KEY_PREFIX + key,
      z.object({ data: dataSchema, updatedAt: z.number() })
    );
  }

  scheduleWrite(key: string, response: ArchivedResponse): void {
    if (this.pendingWrites.size === 0) {
      setTimeout(() => this.flushWrites(), WRITE_DELAY_MS);
    }
    this.pendingWrites.set(KEY_PREFIX + key, response);
  }

  flushWrites(): void {
    for (const [key, response] of this.pendingWrites) {
      void this.storage.writeValue(key, response);
    }
    this.pendingWrites.clear();
  }

  evictOldestResponses(): void {
    const keys = this.storage
      .listKeys()
      .filter(key => key.startsWith(KEY_PREFIX));
    if (keys.length <= MAX_RESPONSE_COUNT) return;

    const timestampSchema = z.object({ updatedAt: z.number() });
    const newestFirst = keys
      .map(key => ({
        key,
        updatedAt: this.storage.readValue(key, timestampSchema)?.updatedAt ?? 0,
      }))
      .sort((left, right) => right.updatedAt - left.updatedAt);
    void this.storage.removeValues(
      newestFirst.slice(MAX_RESPONSE_COUNT).map(({ key }) => key)
    );
  }
}
