import { createTarDecoder, createTarPacker, type TarHeader } from 'modern-tar';

import type { FileSystem } from '../../services/types';
import type { ProgressTracker } from '../progressTracker';
import { InvalidArchiveError } from './backupErrors';

const CHUNK_BYTE_COUNT = 256 * 1024;

export interface TarSource {
  name: string;
  byteCount: number;
  uri: string;
}

export interface TarEntry {
  header: TarHeader;
  /** Call it once, before reading the next entry. */
  extract(targetUri: string): Promise<void>;
}

/** A fault in the tar format rejects with an `InvalidArchiveError`. */
export interface TarReader {
  /** Returns null after the end-of-archive blocks. */
  readEntry(): Promise<TarEntry | null>;
  close(): Promise<void>;
}

/** Tells a failed or cancelled read from the errors that modern-tar raises itself. */
class InputError extends Error {}

async function copyFileToStream(
  fileSystem: FileSystem,
  uri: string,
  writer: WritableStreamDefaultWriter<Uint8Array>,
  afterChunk: (byteCount: number) => Promise<void>,
): Promise<void> {
  const reader = await fileSystem.openReader(uri);
  try {
    let chunk = await reader.read(CHUNK_BYTE_COUNT);
    while (chunk.length > 0) {
      await writer.write(chunk);
      await afterChunk(chunk.length);
      chunk = await reader.read(CHUNK_BYTE_COUNT);
    }
    await writer.close();
  } finally {
    reader.close();
  }
}

/** `readChunk` returns undefined at the end. */
async function writeChunksToFile(
  fileSystem: FileSystem,
  uri: string,
  readChunk: () => Promise<Uint8Array | undefined>,
): Promise<void> {
  const file = await fileSystem.openWriter(uri);
  try {
    for (let chunk = await readChunk(); chunk; chunk = await readChunk()) await file.write(chunk);
  } finally {
    await file.close();
  }
}

export async function writeTarFile(
  fileSystem: FileSystem,
  archiveUri: string,
  { sources, modifiedAt }: { sources: readonly TarSource[]; modifiedAt: Date },
  progress: ProgressTracker,
): Promise<void> {
  const { readable, controller } = createTarPacker();
  const reader = readable.getReader();

  async function packSources(): Promise<void> {
    for (const { name, byteCount, uri } of sources) {
      const body = controller.add({ name, size: byteCount, type: 'file', mtime: modifiedAt });
      await copyFileToStream(fileSystem, uri, body.getWriter(), (count) => progress.advance(count));
    }
    controller.finalize();
  }

  // A failure on either side errors `readable`, which stops the other side. Aborting an entry's
  // stream instead would make modern-tar call AbortSignal.abort, which React Native lacks.
  const packing = packSources().catch((error: unknown) => controller.error(error));
  try {
    await writeChunksToFile(fileSystem, archiveUri, async () => (await reader.read()).value);
  } catch (error) {
    controller.error(error);
    throw error;
  } finally {
    await packing;
  }
}

async function readDecoded<Value>(
  reader: ReadableStreamDefaultReader<Value>,
): Promise<Value | undefined> {
  try {
    return (await reader.read()).value;
  } catch (error) {
    if (error instanceof InputError) throw error;
    // modern-tar's errors have no code.
    const message = String(error);
    throw new InvalidArchiveError(message.includes('truncated') ? 'truncated' : 'damaged', message);
  }
}

export function openTarFile(
  fileSystem: FileSystem,
  archiveUri: string,
  progress: ProgressTracker,
): TarReader {
  const decoder = createTarDecoder({ strict: true });
  const writer = decoder.writable.getWriter();
  const entries = decoder.readable.getReader();
  const closedError = new Error(`The tar reader is closed: archiveUri=${archiveUri}`);
  let isClosed = false;

  // After an error the decoder buffers all that it is given, so the input has to stop by itself.
  const feeding = copyFileToStream(fileSystem, archiveUri, writer, async (byteCount) => {
    if (isClosed) throw closedError;
    await progress.advance(byteCount);
  }).catch((cause: unknown) =>
    writer.abort(new InputError(`Stopped reading ${archiveUri}`, { cause })),
  );

  return {
    async readEntry() {
      const entry = await readDecoded(entries);
      if (!entry) return null;
      const body = entry.body.getReader();
      return {
        header: entry.header,
        extract: (uri) => writeChunksToFile(fileSystem, uri, () => readDecoded(body)),
      };
    },
    async close() {
      isClosed = true;
      await Promise.allSettled([entries.cancel(closedError), feeding]);
    },
  };
}
