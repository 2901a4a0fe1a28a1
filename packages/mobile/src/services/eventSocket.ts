// The socket that carries live events. A weak signal can leave a connection
// open but silent, so missed heartbeats count as a disconnection.

import {
  getBackoffMs,
  HEARTBEAT_INTERVAL_MS,
  SECOND_MS,
  serverEventSchema,
  UNAUTHORIZED_CLOSE_CODE,
  type ServerEvent,
} from '@vaivem/shared';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../ports/subscription';
import { REQUEST_TIMEOUT_MS } from './apiClient';

const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + SECOND_MS;

export type SocketState =
  | { status: 'connecting' | 'offline' }
  /** `connectedAt` is on the phone's clock. */
  | { status: 'live'; connectedAt: number };

interface SocketAuthentication {
  getToken(): string;
  onRefused(): void;
}

/** Skips unknown events, which a newer server may send. */
function parseFrame(frame: unknown): ServerEvent[] {
  try {
    const events = JSON.parse(String(frame)) as unknown[];
    return events.flatMap(
      event => serverEventSchema.safeParse(event).data ?? []
    );
  } catch {
    return [];
  }
}

export class EventSocket {
  readonly state = createStore<SocketState>(() => ({ status: 'connecting' }));
  private readonly listeners = new Set<(events: ServerEvent[]) => void>();
  private socket: WebSocket | null = null;
  /** The connection timeout, silence timeout or backoff, whichever applies. */
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(
    private readonly apiUrl: string,
    private readonly authentication: SocketAuthentication
  ) {}

  /** `listener` gets the events of one frame together. */
  subscribe(listener: (events: ServerEvent[]) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Opens a new connection, replacing any current one. */
  connect(): void {
    this.disconnect();
    const token = this.authentication.getToken();
    const socket = new WebSocket(`${this.apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token }));
    socket.onmessage = message => this.handleFrame(message.data);
    socket.onclose = ({ code }) => {
      this.scheduleReconnection();
      if (code === UNAUTHORIZED_CLOSE_CODE) this.authentication.onRefused();
    };
    this.socket = socket;
    this.timer = setTimeout(
      () => this.scheduleReconnection(),
      REQUEST_TIMEOUT_MS
    );
  }

  disconnect(): void {
    this.closeConnection();
    if (this.state.getState().status === 'live') {
      this.state.setState({ status: 'connecting' }, true);
    }
  }

  scheduleReconnection(): void {
    this.closeConnection();
    this.state.setState({ status: 'offline' }, true);
    this.timer = setTimeout(
      () => this.connect(),
      getBackoffMs(this.failureCount)
    );
    this.failureCount += 1;
  }

  private closeConnection(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private handleFrame(frame: unknown): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(
      () => this.scheduleReconnection(),
      SILENCE_TIMEOUT_MS
    );

    const events = parseFrame(frame);
    if (events.some(event => event.type === 'ready')) {
      this.failureCount = 0;
      this.state.setState({ status: 'live', connectedAt: Date.now() }, true);
    }
    for (const listener of this.listeners) listener(events);
  }
}
