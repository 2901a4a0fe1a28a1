// The outside systems that an entry point passes to the server.

export interface Clock {
  now(): Date;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
  attachments?: { filename: string; contentType: string; content: string }[];
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
  close(): void;
}

export interface GoogleIdentity {
  subject: string;
  email: string;
  /** True when Google is authoritative for the address. */
  isEmailTrusted: boolean;
  name: string | null;
}

export interface GoogleVerifier {
  /** Resolves to null for an invalid token; rejects when keys are unreachable. */
  verifyIdToken(idToken: string): Promise<GoogleIdentity | null>;
}

export interface PushNotification {
  token: string;
  platform: string;
  announcementId: string;
  title: string;
  body: string;
}

export interface PushSender {
  /** A rejection is retried; an `unregistered` token is deleted. */
  send(notification: PushNotification): Promise<'accepted' | 'unregistered'>;
}
