// A clock that follows real time until a test moves or freezes it.

import type { Clock } from '../src/ports';

export class TestClock implements Clock {
  private offsetMs = 0;
  private frozenTime: number | null = null;

  now() {
    return new Date((this.frozenTime ?? Date.now()) + this.offsetMs);
  }

  /** Jumps to `instant` and keeps running. */
  setTime(instant: string) {
    this.frozenTime = null;
    this.offsetMs = Date.parse(instant) - Date.now();
  }

  freezeAt(instant: string) {
    this.frozenTime = Date.parse(instant);
    this.offsetMs = 0;
  }

  advanceBy(durationMs: number) {
    this.offsetMs += durationMs;
  }

  reset() {
    this.frozenTime = null;
    this.offsetMs = 0;
  }
}
