import { buildInspection, buildPhoto } from '../../tests/builders/inspectionBuilders';
import { createSeededServices } from '../../tests/store/storeHarness';
import { createManagedFiles } from './managedFiles';
import { createPhotoFiles } from './photoFiles';

const photo = buildPhoto();

async function createSeededPhotoFiles() {
  const services = await createSeededServices([buildInspection({ generalPhotos: [photo] })]);
  const { getRenditionUri } = createPhotoFiles(services, createManagedFiles(services.fileSystem));
  return { getRenditionUri, device: services.device };
}

describe('the compact rendition', () => {
  it('is built from the standard rendition when the cache holds it', async () => {
    const { getRenditionUri, device } = await createSeededPhotoFiles();
    const standardUri = await getRenditionUri(photo, 'standard');

    await getRenditionUri(photo, 'compact');

    expect(device.resizeRequests.at(-1)).toMatchObject({ uri: standardUri, maxLongEdge: 640 });
  });

  it('is built from the stored photo when the cache is empty', async () => {
    const { getRenditionUri, device } = await createSeededPhotoFiles();

    await getRenditionUri(photo, 'compact');

    expect(device.resizeRequests).toMatchObject([
      { uri: device.documentDirectoryUri + photo.filePath, maxLongEdge: 640 },
    ]);
  });
});
