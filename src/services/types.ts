import type { ComponentType } from 'react';

import type { PhotoSource } from '../domain/photo/photo';

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  /** Returns the values in the order of `keys`. Rejects as a whole if one key cannot be read. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface FileReader {
  /** Returns up to `byteCount` bytes, and an empty array at the end of the file. */
  read(byteCount: number): Promise<Uint8Array>;
  close(): void;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Directory URIs end in a slash. Operations that create a file also create its parent directories
 * and replace an existing file. Writes are not atomic.
 */
export interface FileSystem {
  readonly documentDirectoryUri: string;
  readonly cacheDirectoryUri: string;
  /** Percent-encodes `fileName` as the platform requires. */
  getFileUri(directoryUri: string, fileName: string): string;
  /** Returns a URI from which an image component can load the file. */
  getDisplayUri(uri: string): Promise<string>;
  hasFile(uri: string): Promise<boolean>;
  /** Includes subdirectory names. Returns an empty array if the directory does not exist. */
  listFileNames(directoryUri: string): Promise<string[]>;
  getFileSize(uri: string): Promise<number>;
  /** Returns 0 if the directory does not exist. */
  getDirectorySize(directoryUri: string): Promise<number>;
  /** Returns null if the platform does not report free space. */
  getAvailableByteCount(): Promise<number | null>;
  /** Returns the lowercase hexadecimal digest. */
  getMd5(uri: string): Promise<string>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  openReader(uri: string): Promise<FileReader>;
  openWriter(uri: string): Promise<FileWriter>;
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Resolves if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively. Resolves if the directory does not exist. */
  deleteDirectory(directoryUri: string): Promise<void>;
}

export interface ImagePicker {
  /** Prompts if the system still allows it. Limited library access counts as granted. */
  requestPermission(source: PhotoSource): Promise<boolean>;
  hasPermission(source: PhotoSource): Promise<boolean>;
  /** Returns the URIs of unprocessed copies in the cache, and an empty array on cancel. */
  pickImages(source: PhotoSource, selectionLimit: number): Promise<string[]>;
  /** Returns, once, the result of a picker that was open when Android killed the app. */
  getPendingImages(): Promise<string[]>;
}

export interface ResizeRequest {
  uri: string;
  /** In pixels. A smaller image is not enlarged. */
  maxLongEdge: number;
  format: 'jpeg' | 'png';
  /** From 0 to 1. */
  quality: number;
}

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface ImageProcessor {
  /** Writes an upright copy without metadata to the cache. A full disk can truncate it. */
  resizeImage(request: ResizeRequest): Promise<ImageFile>;
}

/** All lengths are in points. */
export interface PrintRequest {
  html: string;
  pageWidth: number;
  pageHeight: number;
  /** Applied on iOS only; other engines read the same values from the HTML's `@page` rule. */
  margins: { top: number; right: number; bottom: number; left: number };
}

export interface Printer {
  /** Returns the URI of a PDF in the cache. It has no timeout, and concurrent calls can hang. */
  printToFile(request: PrintRequest): Promise<string>;
  /** Opens the system's print preview. Resolves if the user dismisses it. */
  showPrintPreview(pdfUri: string): Promise<void>;
}

export type SharedMimeType = 'application/pdf' | 'application/x-tar' | 'image/jpeg' | 'text/csv';

export interface Sharing {
  isAvailable(): Promise<boolean>;
  /** Shares the file under its name on disk. Resolves the same way on cancel. */
  shareFile(uri: string, mimeType: SharedMimeType): Promise<void>;
}

export interface DocumentPicker {
  /** Returns the URI of a copy in the cache, and null on cancel. */
  pickFile(): Promise<string | null>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

export type HapticEffect = 'selection' | 'success' | 'warning';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface Clock {
  getNow(): Date;
}

export interface SplashScreen {
  hide(): void;
}

/** Rendered only while it is open. It presents itself as a dialog and calls one callback. */
export interface DatePickerProps {
  /** A calendar date, YYYY-MM-DD. */
  value: string;
  onSelect: (value: string) => void;
  onCancel: () => void;
}

/** Fills its parent with static HTML: no JavaScript, navigation, scrolling or interaction. */
export interface HtmlViewProps {
  html: string;
  /** The width in CSS pixels at which `html` is laid out before it is scaled to fit. */
  contentWidth: number;
  accessibilityLabel: string;
}

export interface Services {
  appVersion: string;
  keyValueStorage: KeyValueStorage;
  fileSystem: FileSystem;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  printer: Printer;
  sharing: Sharing;
  documentPicker: DocumentPicker;
  systemSettings: SystemSettings;
  haptics: Haptics;
  clock: Clock;
  splashScreen: SplashScreen;
  DatePicker: ComponentType<DatePickerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
}
