// Everything that needs a phone. An entry point builds one `Capabilities`
// object and passes it to `App`; no other module imports a native library.

import type { ComponentType } from 'react';
import type { DateTimePickerProps } from './dateTimePicker';
import type { LocationProvider } from './location';
import type { PushGateway } from './push';
import type { SlipViewerProps } from './slipViewer';
import type { StopMapProps } from './stopMap';
import type { KeyValueStorage, SecureStore } from './storage';
import type { Unsubscribe } from './subscription';

export interface Connectivity {
  /** Calls `listener` with the current state and then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Clipboard {
  writeText(text: string): Promise<void>;
}

export interface Device {
  /** The model name shown in the session list, such as "Moto G84". */
  getName(): string;
  /** The preferred BCP 47 language tag. */
  getLanguageTag(): string;
  /** A version 4 UUID from a secure random source. */
  generateUuid(): string;
  /** The colour scheme of system dialogs and the keyboard. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  /** Opens the app's page in the system settings. */
  openSettings(): void;
}

export interface GoogleSignIn {
  /** Resolves to null when the passenger dismisses the account chooser. */
  requestIdToken(): Promise<string | null>;
}

export interface CrashReporter {
  captureError(error: unknown): void;
}

export interface DeepLinks {
  /** The `vaivem://` URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Capabilities {
  /** Absolute base URL of the API, without a trailing slash. */
  apiUrl: string;
  secureStore: SecureStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  location: LocationProvider;
  clipboard: Clipboard;
  device: Device;
  deepLinks: DeepLinks;
  crashReporter: CrashReporter;
  /** Null when the build has no Google client id. */
  googleSignIn: GoogleSignIn | null;
  /** Null when the build has no push vendor. */
  push: PushGateway | null;
  /** Null when the build has no maps key. */
  StopMap: ComponentType<StopMapProps> | null;
  SlipViewer: ComponentType<SlipViewerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
