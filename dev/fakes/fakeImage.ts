const START_MARKER = Buffer.from([0xff, 0xd8]);
const END_MARKER = Buffer.from([0xff, 0xd9]);

export interface FakeImage {
  /** Identifies the picture. Resizing preserves it. */
  label: string;
  width: number;
  height: number;
  /** The EXIF orientation. From 5 to 8, the upright image has width and height swapped. */
  orientation: number;
}

let imageCount = 0;

/** Returns JSON between JPEG markers, padded to `byteCount`. The default label is unique. */
export function createFakeImage(overrides: Partial<FakeImage> = {}, byteCount = 0): Uint8Array {
  imageCount += 1;
  const defaults = { label: `image-${imageCount}`, width: 4000, height: 3000, orientation: 1 };
  const markerByteCount = START_MARKER.length + END_MARKER.length;
  const json = JSON.stringify({ ...defaults, ...overrides }).padEnd(byteCount - markerByteCount);
  return new Uint8Array(Buffer.concat([START_MARKER, Buffer.from(json), END_MARKER]));
}

/** Throws if `bytes` is truncated or is not a fake image. */
export function decodeFakeImage(bytes: Uint8Array): FakeImage {
  const buffer = Buffer.from(bytes);
  if (!START_MARKER.equals(buffer.subarray(0, 2)) || !END_MARKER.equals(buffer.subarray(-2))) {
    throw new Error(`Cannot decode an image of ${bytes.length} bytes: a JPEG marker is missing`);
  }
  return JSON.parse(buffer.subarray(2, -2).toString()) as FakeImage;
}
