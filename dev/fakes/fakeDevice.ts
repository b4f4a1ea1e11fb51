import type { PhotoSource } from '../../src/domain/photo/photo';
import type {
  FileSystem,
  HapticEffect,
  KeyValueStorage,
  PrintRequest,
  ResizeRequest,
  SharedMimeType,
} from '../../src/services/types';

export interface DeviceCall {
  /** `finishWrite` is the second half of `writeBytes` and `copyFile`; `read` and `write` are streams. */
  method:
    keyof KeyValueStorage | keyof FileSystem | 'finishWrite' | 'read' | 'write' | 'resizeImage';
  /** The key, the comma-separated keys, or the URI that the call reads or changes. */
  target: string;
}

/** `{ pending }` never resolves: `getPendingImages` returns its images after a relaunch. */
type PickerResult = Uint8Array[] | Error | 'cancel' | { pending: Uint8Array[] };

/** The state that outlives a process. Tests read and assign these fields directly. */
export class FakeDevice {
  now = new Date('2027-01-11T02:00:00.000Z');
  /** Runs before each storage, file and resize call. It can throw, defer the call or kill the process. */
  beforeCall: (call: DeviceCall) => void | Promise<void> = () => undefined;

  readonly storedValues = new Map<string, string>();
  /** Keyed by URI. */
  readonly files = new Map<string, Uint8Array>();
  documentDirectoryUri = 'file:///container/Documents/';
  readonly cacheDirectoryUri = 'file:///container/Caches/';
  /** Falls with each write and rises with each deletion. At 0 the disk is full. */
  availableByteCount = 8_000_000_000;
  reportsAvailableByteCount = true;
  /** Makes `setItem` and `removeItem` reject although the disk has space. */
  rejectsStorageWrites = false;

  readonly permissions: Record<PhotoSource, boolean> = { camera: true, gallery: true };
  /** A queue. When it is empty, the picker returns one new image. */
  readonly pickerResults: PickerResult[] = [];
  readonly pickerRequests: { source: PhotoSource; selectionLimit: number }[] = [];
  pendingImageUris: string[] = [];
  readonly resizeRequests: ResizeRequest[] = [];
  /** Makes `resizeImage` resolve with a truncated file, as it also does on a full disk. */
  truncatesImages = false;

  printResult: 'resolve' | 'reject' | 'hang' = 'resolve';
  printedPageCount = 2;
  readonly printRequests: PrintRequest[] = [];
  readonly printPreviewUris: string[] = [];

  isSharingAvailable = true;
  readonly sharedFiles: {
    uri: string;
    fileName: string;
    mimeType: SharedMimeType;
    bytes: Uint8Array;
  }[] = [];
  /** A queue. When it is empty, the document picker is cancelled. */
  readonly documentPickerResults: (Uint8Array | Error)[] = [];

  appSettingsOpenCount = 0;
  readonly hapticEffects: HapticEffect[] = [];
  private temporaryFileCount = 0;

  /** Makes the calls that match `predicate` reject, until the returned function is called. */
  failCalls(predicate: (call: DeviceCall) => boolean): () => void {
    return this.addHook((call) => {
      if (predicate(call)) throw new Error(`Injected failure in ${call.method}(${call.target})`);
    });
  }

  /** Suspends the calls that match `predicate`, until the returned function is called. */
  deferCalls(predicate: (call: DeviceCall) => boolean): () => void {
    const resolvers: (() => void)[] = [];
    const removeHook = this.addHook((call) =>
      predicate(call) ? new Promise((resolve) => resolvers.push(resolve)) : undefined,
    );
    return () => {
      removeHook();
      resolvers.forEach((resolve) => resolve());
    };
  }

  /** Changes the container path as an iOS app update does. Relaunch afterwards. */
  moveDocumentDirectory(): void {
    const previousUri = this.documentDirectoryUri;
    this.documentDirectoryUri = previousUri.replace('/Documents/', '-updated/Documents/');
    for (const path of this.listFilePaths(previousUri)) {
      this.files.set(this.documentDirectoryUri + path, this.readFile(previousUri + path));
      this.files.delete(previousUri + path);
    }
  }

  /** Returns the sorted, relative paths of all files below `directoryUri`. */
  listFilePaths(directoryUri = this.documentDirectoryUri): string[] {
    return [...this.files.keys()]
      .filter((uri) => uri.startsWith(directoryUri))
      .map((uri) => uri.slice(directoryUri.length))
      .sort();
  }

  readFile(uri: string): Uint8Array {
    const bytes = this.files.get(uri);
    if (!bytes) throw new Error(`No file exists at ${uri}`);
    return bytes;
  }

  /** Stores as much of `bytes` as fits on the disk, and returns whether all of it did. */
  writeFile(uri: string, bytes: Uint8Array): boolean {
    this.deleteFile(uri);
    const storedBytes = new Uint8Array(bytes.subarray(0, this.availableByteCount));
    this.files.set(uri, storedBytes);
    this.availableByteCount -= storedBytes.length;
    return storedBytes.length === bytes.length;
  }

  writeFileOrThrow(uri: string, bytes: Uint8Array): void {
    if (!this.writeFile(uri, bytes)) throw new Error(`Failed to write ${uri}`);
  }

  deleteFile(uri: string): void {
    this.availableByteCount += this.files.get(uri)?.length ?? 0;
    this.files.delete(uri);
  }

  createTemporaryUri(directoryName: string, extension: string): string {
    this.temporaryFileCount += 1;
    return `${this.cacheDirectoryUri}${directoryName}/${this.temporaryFileCount}.${extension}`;
  }

  private addHook(hook: FakeDevice['beforeCall']): () => void {
    const previousHook = this.beforeCall;
    let isActive = true;
    this.beforeCall = async (call) => {
      await previousHook(call);
      if (isActive) await hook(call);
    };
    return () => {
      isActive = false;
    };
  }
}
