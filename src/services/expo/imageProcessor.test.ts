import { ImageManipulator } from 'expo-image-manipulator';

import type { ResizeRequest } from '../types';
import { imageProcessor } from './imageProcessor';

const request: ResizeRequest = {
  uri: 'file:///picked.heic',
  maxLongEdge: 2000,
  format: 'jpeg',
  quality: 0.8,
};

function createImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///saved.jpg', width, height });
  return { width, height, saveAsync, release: jest.fn() };
}

function mockContext(...renderedImages: ReturnType<typeof createImage>[]) {
  const context = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };
  renderedImages.forEach((image) => context.renderAsync.mockResolvedValueOnce(image));
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context as never);
  return context;
}

describe('imageProcessor.resizeImage', () => {
  it('sets only the width when the decoded image is landscape', async () => {
    const context = mockContext(createImage(4000, 3000), createImage(2000, 1500));

    const file = await imageProcessor.resizeImage(request);

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///picked.heic');
    expect(context.resize).toHaveBeenCalledWith({ width: 2000 });
    expect(file).toEqual({ uri: 'file:///saved.jpg', width: 2000, height: 1500 });
  });

  it('sets only the height when the decoded image is portrait', async () => {
    const context = mockContext(createImage(3000, 4000), createImage(1500, 2000));

    await imageProcessor.resizeImage(request);

    expect(context.resize).toHaveBeenCalledWith({ height: 2000 });
  });

  it.each([
    [800, 600],
    [1500, 2000],
  ])('encodes again without resizing when the image is %i x %i', async (width, height) => {
    const context = mockContext(createImage(width, height));

    const file = await imageProcessor.resizeImage(request);

    expect(context.resize).not.toHaveBeenCalled();
    expect(file).toEqual({ uri: 'file:///saved.jpg', width, height });
  });

  it.each(['jpeg', 'png'] as const)('saves as %s at the requested quality', async (format) => {
    const image = createImage(800, 600);
    mockContext(image);

    await imageProcessor.resizeImage({ ...request, format });

    expect(image.saveAsync).toHaveBeenCalledWith({ format, compress: 0.8 });
  });

  it('releases the context and both bitmaps after saving', async () => {
    const images = [createImage(4000, 3000), createImage(2000, 1500)];
    const context = mockContext(...images);

    await imageProcessor.resizeImage(request);

    [context, ...images].forEach(({ release }) => expect(release).toHaveBeenCalledTimes(1));
  });

  it('rejects and releases the context when decoding fails', async () => {
    const context = mockContext();
    context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

    await expect(imageProcessor.resizeImage(request)).rejects.toThrow('Loading bitmap failed');

    expect(context.release).toHaveBeenCalledTimes(1);
  });

  it('rejects and releases the context and both bitmaps when saving fails', async () => {
    const images = [createImage(4000, 3000), createImage(2000, 1500)];
    const context = mockContext(...images);
    images[1]!.saveAsync.mockRejectedValue(new Error('Writing image data failed'));

    await expect(imageProcessor.resizeImage(request)).rejects.toThrow('Writing image data failed');

    [context, ...images].forEach(({ release }) => expect(release).toHaveBeenCalledTimes(1));
  });
});
