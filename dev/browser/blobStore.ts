import { del, get, promisifyRequest, set, setMany, type UseStore } from 'idb-keyval';
import { v7 as createId } from 'uuid';

export const DOCUMENT_DIRECTORY_URI = 'file:///documents/';
export const CACHE_DIRECTORY_URI = 'file:///cache/';

/** A file whose content is a URL of the preview server, so that thousands need no copies. */
export interface FileLink {
  url: string;
  size: number;
}

type StoredFile = Blob | FileLink;

function getDirectoryRange(directoryUri: string): IDBKeyRange {
  return IDBKeyRange.bound(directoryUri, `${directoryUri}\uffff`);
}

export async function fetchBlob(url: string, init?: RequestInit): Promise<Blob> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
  return response.blob();
}

/** The preview's files in IndexedDB, keyed by URI. */
export class BlobStore {
  private readonly objectUrls = new Map<string, string>();

  constructor(private readonly store: UseStore) {}

  findFile(uri: string): Promise<StoredFile | undefined> {
    return get<StoredFile>(uri, this.store);
  }

  async getFile(uri: string): Promise<StoredFile> {
    const file = await this.findFile(uri);
    if (!file) throw new Error(`No file exists at ${uri}`);
    return file;
  }

  async readBlob(uri: string): Promise<Blob> {
    const file = await this.getFile(uri);
    return file instanceof Blob ? file : fetchBlob(file.url);
  }

  /** For a missing file, returns a URL that fails to load as an image. */
  async getUrl(uri: string): Promise<string> {
    const file = await this.findFile(uri);
    if (!(file instanceof Blob)) return file?.url ?? 'data:,';
    const url = this.objectUrls.get(uri) ?? URL.createObjectURL(file);
    this.objectUrls.set(uri, url);
    return url;
  }

  /** Includes the files of subdirectories, as `listFiles` does. */
  listUris(directoryUri: string): Promise<string[]> {
    return this.store('readonly', (objectStore) =>
      promisifyRequest(objectStore.getAllKeys(getDirectoryRange(directoryUri))),
    ) as Promise<string[]>;
  }

  listFiles(directoryUri: string): Promise<StoredFile[]> {
    return this.store('readonly', (objectStore) =>
      promisifyRequest<StoredFile[]>(objectStore.getAll(getDirectoryRange(directoryUri))),
    );
  }

  writeFile(uri: string, file: StoredFile): Promise<void> {
    this.objectUrls.delete(uri);
    return set(uri, file, this.store);
  }

  writeLinks(links: [uri: string, link: FileLink][]): Promise<void> {
    return setMany(links, this.store);
  }

  async writeTemporaryFile(blob: Blob, extension: string): Promise<string> {
    const uri = `${CACHE_DIRECTORY_URI}device/${createId()}.${extension}`;
    await this.writeFile(uri, blob);
    return uri;
  }

  deleteFile(uri: string): Promise<void> {
    this.objectUrls.delete(uri);
    return del(uri, this.store);
  }

  deleteDirectory(directoryUri: string): Promise<void> {
    return this.store('readwrite', (objectStore) => {
      objectStore.delete(getDirectoryRange(directoryUri));
      return promisifyRequest(objectStore.transaction);
    });
  }
}
