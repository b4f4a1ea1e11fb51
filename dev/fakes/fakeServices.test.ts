import { PDFDocument } from '@cantoo/pdf-lib';

import { createFakeImage, decodeFakeImage } from './fakeImage';
import { createFakeServices } from './fakeServices';

const FILE_URI = 'file:///container/Documents/file.bin';
const BYTES = new Uint8Array([1, 2, 3, 4]);

describe('createFakeServices', () => {
  it('rejects getItems as a whole when one value exceeds 2 MiB', async () => {
    const { keyValueStorage } = createFakeServices();
    await keyValueStorage.setItem('small', 'x');
    await keyValueStorage.setItem('large', 'x'.repeat(2 * 1024 * 1024 + 1));

    await expect(keyValueStorage.getItems(['small', 'large'])).rejects.toThrow('Row too big');
  });

  it('returns the value of a failed write only until a relaunch', async () => {
    const services = createFakeServices();
    services.device.availableByteCount = 0;

    await expect(services.keyValueStorage.setItem('key', 'value')).rejects.toThrow();

    expect(await services.keyValueStorage.getItems(['key'])).toEqual(['value']);
    expect(await services.relaunch().keyValueStorage.getItems(['key'])).toEqual([null]);
  });

  it('leaves half a file when the process is killed during a write', async () => {
    const services = createFakeServices();
    services.device.beforeCall = ({ method }) => {
      if (method === 'finishWrite') services.kill();
    };

    await Promise.race([services.fileSystem.writeBytes(FILE_URI, BYTES), services.killed]);

    expect(await services.relaunch().fileSystem.readBytes(FILE_URI)).toEqual(
      new Uint8Array([1, 2]),
    );
  });

  it('leaves the device unchanged when a deferred call resumes after a kill', async () => {
    const services = createFakeServices();
    const resumeCalls = services.device.deferCalls(({ method }) => method === 'setItem');
    void services.keyValueStorage.setItem('key', 'value');

    services.kill();
    resumeCalls();
    await new Promise(setImmediate);

    expect(services.device.storedValues.size).toBe(0);
  });

  it('keeps files under the new path when the document directory moves', async () => {
    const services = createFakeServices();
    await services.fileSystem.writeBytes(FILE_URI, BYTES);

    services.device.moveDocumentDirectory();
    const { fileSystem } = services.relaunch();

    expect(await fileSystem.hasFile(FILE_URI)).toBe(false);
    expect(await fileSystem.listFileNames(fileSystem.documentDirectoryUri)).toEqual(['file.bin']);
  });

  it('returns an upright image when the source has a rotated orientation', async () => {
    const { device, imageProcessor } = createFakeServices();
    device.writeFile(FILE_URI, createFakeImage({ label: 'rim', orientation: 6 }));

    const { uri } = await imageProcessor.resizeImage({
      uri: FILE_URI,
      maxLongEdge: 2000,
      format: 'jpeg',
      quality: 0.8,
    });

    expect(decodeFakeImage(device.readFile(uri))).toEqual({
      label: 'rim',
      width: 1500,
      height: 2000,
      orientation: 1,
    });
  });

  it('prints a readable PDF with printedPageCount pages', async () => {
    const { device, printer } = createFakeServices();
    device.printedPageCount = 3;
    const margins = { top: 0, right: 0, bottom: 0, left: 0 };

    const uri = await printer.printToFile({ html: '', pageWidth: 595, pageHeight: 842, margins });

    expect((await PDFDocument.load(device.readFile(uri))).getPageCount()).toBe(3);
  });
});
