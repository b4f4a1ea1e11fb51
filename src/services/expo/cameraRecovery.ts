import * as v from 'valibot';

import { fileSystem } from './fileSystem';

/** Android's camera app writes its photo to a new, empty file that expo-image-picker creates here. */
const PICKER_DIRECTORY_URI = `${fileSystem.cacheDirectoryUri}ImagePicker/`;
/** Exists while the camera is open, and lists the files that the directory held before. */
const BASELINE_URI = `${fileSystem.cacheDirectoryUri}camera-baseline.json`;

const baselineSchema = v.pipe(v.string(), v.parseJson(), v.array(v.string()));

async function writeBaseline(): Promise<void> {
  const fileNames = await fileSystem.listFileNames(PICKER_DIRECTORY_URI);
  await fileSystem.writeBytes(BASELINE_URI, new TextEncoder().encode(JSON.stringify(fileNames)));
}

async function consumeBaseline(): Promise<string[]> {
  const bytes = await fileSystem.readBytes(BASELINE_URI);
  await fileSystem.deleteFile(BASELINE_URI);
  return v.parse(baselineSchema, new TextDecoder().decode(bytes));
}

/** Lets `recoverCameraImage` find the photo if the process is killed during `launchCamera`. */
export async function runWithCameraRecovery<Result>(
  launchCamera: () => Promise<Result>,
): Promise<Result> {
  // A file error must neither keep the camera closed nor discard its result.
  await writeBaseline().catch(() => undefined);
  try {
    return await launchCamera();
  } finally {
    await fileSystem.deleteFile(BASELINE_URI).catch(() => undefined);
  }
}

/**
 * Returns, once, the photo of a camera that outlived the process. `getPendingResultAsync` does not:
 * Expo saves the open request only in `onDestroy`, which Android skips when it kills a process.
 */
export async function recoverCameraImage(): Promise<string | null> {
  if (!(await fileSystem.hasFile(BASELINE_URI))) return null;
  const earlierFileNames = new Set(await consumeBaseline());
  let largestUri: string | null = null;
  let largestByteCount = 0;
  for (const fileName of await fileSystem.listFileNames(PICKER_DIRECTORY_URI)) {
    if (earlierFileNames.has(fileName)) continue;
    const uri = fileSystem.getFileUri(PICKER_DIRECTORY_URI, fileName);
    const byteCount = await fileSystem.getFileSize(uri);
    // A cancelled camera leaves an empty file, and a kill during the library's copy a partial one.
    if (byteCount > largestByteCount) {
      largestUri = uri;
      largestByteCount = byteCount;
    }
  }
  return largestUri;
}
