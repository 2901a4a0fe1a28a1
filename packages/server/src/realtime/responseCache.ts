// Responses that are the same for every passenger, serialized and compressed
// once per change instead of once per request.

import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Clock } from '../ports';
import type { Change } from '../services/changes';
import type { ChangeFeed } from './changeFeed';

const compress = promisify(gzip);

export interface EncodedResponse {
  json: Buffer;
  gzippedJson: Buffer;
  etag: string;
  /** Epoch milliseconds at which the passage of time alone makes it stale. */
  expiresAt: number;
}

interface ResponseSource {
  invalidatedBy: readonly Change['kind'][];
  load(): Promise<{ body: unknown; expiresAt: number }>;
}

export class ResponseCache {
  // Holding the promise makes concurrent requests share one load.
  private entry: Promise<EncodedResponse> | null = null;

  constructor(
    private readonly changeFeed: ChangeFeed,
    private readonly clock: Clock,
    private readonly source: ResponseSource
  ) {
    changeFeed.on('disconnected', () => this.invalidate());
    changeFeed.on('change', ({ kind }) => {
      if (source.invalidatedBy.includes(kind)) this.invalidate();
    });
  }

  async getResponse(): Promise<EncodedResponse> {
    if (!this.changeFeed.isConnected) return this.loadResponse();

    const requestTime = this.clock.now().getTime();
    const entry = this.getEntry();
    const response = await entry;
    if (requestTime < response.expiresAt) return response;

    if (this.entry === entry) this.invalidate();
    return this.getEntry();
  }

  private invalidate(): void {
    this.entry = null;
  }

  private getEntry(): Promise<EncodedResponse> {
    this.entry ??= this.loadResponse().catch((error: unknown) => {
      this.invalidate();
      throw error;
    });
    return this.entry;
  }

  private async loadResponse(): Promise<EncodedResponse> {
    const { body, expiresAt } = await this.source.load();
    const json = Buffer.from(JSON.stringify(body));
    const gzippedJson = await compress(json);
    const etag = `W/"${hash('sha1', gzippedJson, 'base64url')}"`;
    return { json, gzippedJson, etag, expiresAt };
  }
}
