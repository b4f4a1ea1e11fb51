import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { buildInspection, buildPhoto } from '../../../tests/builders/inspectionBuilders';
import { flushUpdates } from '../../../tests/support/renderApp';
import { seedDevice } from '../../../tests/support/seedDevice';
import { AppStoreProvider } from '../../providers/AppStoreProvider';
import { ServicesProvider } from '../../providers/ServicesProvider';
import { PhotoThumbnail } from './PhotoThumbnail';

const [FIRST_PHOTO, SECOND_PHOTO] = [buildPhoto(), buildPhoto()];

async function renderThumbnail(photo) {
  const services = createFakeServices();
  const inspection = buildInspection({ generalPhotos: [FIRST_PHOTO, SECOND_PHOTO] });
  await seedDevice(services, { inspections: [inspection] });
  const wrapper = ({ children }) => (
    <ServicesProvider value={services}>
      <AppStoreProvider>{children}</AppStoreProvider>
    </ServicesProvider>
  );
  render(<PhotoThumbnail photo={photo} />, { wrapper });
  await flushUpdates();
  return services.device;
}

describe('PhotoThumbnail', () => {
  it('shows the rendition without a disk cache', async () => {
    await renderThumbnail(FIRST_PHOTO);

    expect(screen.getByTestId('photo-image').props).toMatchObject({
      source: { uri: `file:///container/Caches/renditions/standard-${FIRST_PHOTO.id}.jpg` },
      cachePolicy: 'memory',
    });
  });

  it('hides the previous photo while a recycled cell loads the next', async () => {
    const device = await renderThumbnail(FIRST_PHOTO);
    device.deferCalls(({ method }) => method === 'resizeImage');

    screen.rerender(<PhotoThumbnail photo={SECOND_PHOTO} />);
    await flushUpdates();

    expect(screen.queryByTestId('photo-image')).toBeNull();
  });

  it('shows a placeholder when the file is missing', async () => {
    await renderThumbnail(buildPhoto());

    expect(screen.getByText('Missing')).toBeOnTheScreen();
  });

  it('shows a placeholder when the file cannot be decoded', async () => {
    await renderThumbnail(FIRST_PHOTO);

    fireEvent(screen.getByTestId('photo-image'), 'error');

    expect(screen.getByText('Missing')).toBeOnTheScreen();
  });
});
