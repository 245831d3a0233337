import type { GeoPlace, SqlDatabase, SqlValue } from '@lutrin/lexicon';
import type { ComponentType } from 'react';
import type { SyncClient } from '../api';

export type Unsubscribe = () => void;

export interface WritableDatabase extends SqlDatabase {
  /** Runs one statement. */
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs several statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface UserDatabaseFile {
  open(): Promise<WritableDatabase>;
  /** Renames the closed file and its journal, so that the next `open` starts an empty one. */
  quarantine(): Promise<void>;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Resolves to false only when the device is known to be offline. */
  checkIsOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface MapViewProps {
  place: GeoPlace;
  title: string;
  mapType: 'standard' | 'satellite';
  onLoad(): void;
  onError(): void;
}

export interface WebViewProps {
  url: string;
  /** Called before each top-level navigation; returning false cancels it. */
  onNavigationRequest(url: string): boolean;
  onLoad(): void;
  onError(): void;
}

/** Everything that the app needs from the device. The entry point builds it. */
export interface AppServices {
  /** Calls `onInstallStart` when the content must be copied first. */
  openContentDatabase(onInstallStart: () => void): Promise<SqlDatabase>;
  userDatabaseFile: UserDatabaseFile;
  /** Null when the build has no usable server address. */
  syncClient: SyncClient | null;
  tokenStore: TokenStore;
  networkMonitor: NetworkMonitor;
  createUuid(): string;
  /** Resolves when the share sheet closes, whether or not the text was shared. */
  shareText(text: string): Promise<void>;
  /** Rejects when the device has no French voice. */
  speakText(text: string): Promise<void>;
  playHaptic(kind: 'light' | 'success' | 'error'): void;
  openExternalUrl(url: string): Promise<void>;
  /** `handler` replaces the default action of Android's back button until it is unsubscribed. */
  interceptBackButton(handler: () => void): Unsubscribe;
  /** Reports the link that launched the app, if any, then each link opened while it runs. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  hideSplashScreen(): void;
  /** Null when the build cannot show a map, as on Android without an API key. */
  MapView: ComponentType<MapViewProps> | null;
  WebView: ComponentType<WebViewProps>;
}
