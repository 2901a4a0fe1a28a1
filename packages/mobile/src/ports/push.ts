// The interface that a push vendor's adapter implements.

import type { Unsubscribe } from './subscription';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  announcementId: string;
  title: string;
  body: string;
}

export interface PushGateway {
  /** Prompts if needed. Resolves to the device token, or null when denied. */
  register(): Promise<string | null>;
  /** The current permission; never prompts. */
  permission(): Promise<PushPermission>;
  /** Reports messages that arrive while the app is in the foreground. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reports notification taps. The first listener also gets the launch tap. */
  onOpen(listener: (announcementId: string) => void): Unsubscribe;
}
