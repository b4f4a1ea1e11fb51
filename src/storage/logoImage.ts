import type { Logo } from '../domain/settings/settings';
import type { Services } from '../services/types';
import { StorageFullError } from './diskSpace';

/**
 * The logo is part of the stored settings. At this size even incompressible pixels, at the 8 bytes
 * each of a wide-gamut PNG, stay under the size limit of a stored value.
 */
const MAX_LOGO_EDGE = 320;

/** The type and checksum of the IEND chunk. */
const PNG_TRAILER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

function isCompletePng(bytes: Uint8Array): boolean {
  return PNG_TRAILER.every((byte, index) => bytes.at(index - PNG_TRAILER.length) === byte);
}

/** Returns a small copy of the image at `uri`, as a PNG so that it keeps its transparency. */
export async function createLogo(
  { fileSystem, imageProcessor }: Pick<Services, 'fileSystem' | 'imageProcessor'>,
  uri: string,
): Promise<Logo> {
  const image = await imageProcessor.resizeImage({
    uri,
    maxLongEdge: MAX_LOGO_EDGE,
    format: 'png',
    quality: 1,
  });
  try {
    // On a full disk, Android reports success and leaves a truncated file.
    if (!isCompletePng(await fileSystem.readBytes(image.uri))) {
      throw new StorageFullError(`Resized PNG is truncated: uri=${image.uri}`);
    }
    const dataUri = `data:image/png;base64,${await fileSystem.readBase64(image.uri)}`;
    return { dataUri, width: image.width, height: image.height };
  } finally {
    await fileSystem.deleteFile(image.uri);
  }
}
