// Receives the changes that any instance commits, over one LISTEN connection.
// PostgreSQL never replays a notification, so subscribers must discard what
// they cached on `disconnected` and resynchronize on `reconnected`.

import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';
import { getClientConfig } from '../database/connection';
import { CHANGE_CHANNEL, type Change } from '../services/changes';

const CHECK_INTERVAL_MS = 1000;
const QUERY_TIMEOUT_MS = 3000;

interface ChangeFeedEvents {
  change: [Change];
  disconnected: [];
  reconnected: [];
}

export class ChangeFeed extends EventEmitter<ChangeFeedEvents> {
  private client: pg.Client | null = null;
  private lastFlush: Promise<void> = Promise.resolve();
  private checkTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger
  ) {
    super();
  }

  get isConnected(): boolean {
    return this.client !== null;
  }

  async start(): Promise<void> {
    await this.connect();
    this.scheduleConnectionCheck();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.checkTimer);
    const { client } = this;
    this.client = null;
    await client?.end();
  }

  /**
   * Resolves once every change committed so far has been emitted, or the feed
   * has disconnected: PostgreSQL sends pending notifications before it ends a
   * query's response.
   */
  flush(): Promise<void> {
    this.lastFlush = this.lastFlush.then(async () => {
      const { client } = this;
      await client
        ?.query('select 1')
        .catch((error: unknown) => this.discardClient(client, error));
    });
    return this.lastFlush;
  }

  private async connect(): Promise<void> {
    const client = new pg.Client({
      ...getClientConfig(this.databaseUrl),
      application_name: 'vaivem-listener',
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', error => this.discardClient(client, error));
    client.on('notification', ({ payload = '' }) => {
      try {
        this.emit('change', JSON.parse(payload) as Change);
      } catch (error) {
        this.logger.warn({ error }, 'notification ignored');
      }
    });

    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (this.isStopped) await client.end();
    else this.client = client;
  }

  private discardClient(client: pg.Client, error: unknown): void {
    if (this.client !== client) return;
    this.client = null;
    void client.end();
    this.logger.warn({ error }, 'change feed disconnected');
    this.emit('disconnected');
  }

  private async reconnect(): Promise<void> {
    try {
      await this.connect();
    } catch (error) {
      this.logger.debug({ error }, 'change feed reconnection failed');
    }
    if (!this.isConnected) return;
    this.logger.info('change feed reconnected');
    this.emit('reconnected');
  }

  // The periodic flush detects a connection that has gone silent.
  private scheduleConnectionCheck(): void {
    if (this.isStopped) return;
    this.checkTimer = setTimeout(async () => {
      await (this.isConnected ? this.flush() : this.reconnect());
      this.scheduleConnectionCheck();
    }, CHECK_INTERVAL_MS);
  }
}
