// The server's time, as an offset from the phone's clock that survives restarts.

import { SECOND_MS } from '@vaivem/shared';
import { z } from 'zod';
import type { StorageArea } from './phoneStorage';

const OFFSET_KEY = 'clockOffsetMs';
// Longer than the request timeout, so the app was suspended in between.
const MAX_ROUND_TRIP_MS = 15 * SECOND_MS;

export class ServerClock {
  private offsetMs: number;

  constructor(private readonly storage: StorageArea) {
    this.offsetMs = storage.readValue(OFFSET_KEY, z.number()) ?? 0;
  }

  now(): number {
    return this.toServerTime(Date.now());
  }

  toServerTime(phoneTime: number): number {
    return phoneTime + this.offsetMs;
  }

  /**
   * The server read `serverTime` between `requestTime` and now. An offset that
   * fits those bounds is kept, so a slow response cannot make it less exact.
   */
  synchronize(serverTime: number, requestTime: number): void {
    if (Date.now() - requestTime > MAX_ROUND_TRIP_MS) return;

    const minOffsetMs = serverTime - Date.now();
    const maxOffsetMs = serverTime - requestTime;
    if (minOffsetMs <= this.offsetMs && this.offsetMs <= maxOffsetMs) return;

    this.offsetMs = Math.round((minOffsetMs + maxOffsetMs) / 2);
    void this.storage.writeValue(OFFSET_KEY, this.offsetMs);
  }
}
