import type { ComponentType } from 'react';

import type { SymbolName } from '@/src/theme/symbols';

import type { NoteInput, SynthEngine } from './SynthEngine';

/** Synchronous string storage. Every method throws when the underlying operation fails. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

/** The standalone app and every plug-in instance share all three through the App Group. */
export interface StorageService {
  /** User presets and their index. */
  presets: KeyValueStorage;
  /** A second copy of each user preset, one file per key. */
  presetBackups: KeyValueStorage;
  /** Frequently written data: settings, favorites, the draft and the analytics queue. */
  preferences: KeyValueStorage;
}

interface ClipboardService {
  /** Resolves to an empty string when the clipboard holds no text. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface ReadableFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Resolves to null when the user cancels the picker. */
  pickFile(): Promise<ReadableFile | null>;
  /** Opens a document that the system passed to the app. */
  openFile(uri: string): Promise<ReadableFile>;
  /** Writes `text` as UTF-8 and presents the system share sheet for the file. */
  shareTextFile(fileName: string, text: string): Promise<void>;
}

export type HapticKind = 'selection' | 'light' | 'medium' | 'success' | 'error';

export interface SystemService {
  appVersion: string;
  createUuid(): string;
  playHaptic(kind: HapticKind): void;
  /** Opens this app's page in the system Settings app. */
  openSettings(): void;
  setKeepAwake(isEnabled: boolean): void;
}

export interface SymbolProps {
  name: SymbolName;
  size: number;
  color: string;
}

/** Everything platform-specific. Each entry point builds one and passes it to its root component. */
export interface Services {
  mode: 'standalone' | 'plugin';
  engine: SynthEngine;
  /** The same engine, as functions that gesture worklets can call on the UI thread. */
  workletInput: NoteInput;
  storage: StorageService;
  clipboard: ClipboardService;
  files: FileService;
  system: SystemService;
  /** Draws an SF Symbol. */
  SymbolView: ComponentType<SymbolProps>;
}
