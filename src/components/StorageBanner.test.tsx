import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { buildDefect, buildInspection } from '../../tests/builders/inspectionBuilders';
import { renderApp } from '../../tests/support/renderApp';

const LOW_SPACE_MESSAGE = /^Storage is almost full/;

async function failOneWrite() {
  const app = await renderApp({ inspections: [buildInspection({ defects: [buildDefect()] })] });
  await app.press(/^Stoneware mugs/);
  app.device.rejectsStorageWrites = true;
  await app.press('Add one to Chip on rim');
  await screen.findByText('Not enough storage');
  return app;
}

describe('StorageBanner', () => {
  it('stays on the next screen after a failed write', async () => {
    const { press } = await failOneWrite();

    await press('Back');

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  });

  it('stays and says so when Retry fails', async () => {
    const { press } = await failOneWrite();

    await press('Retry');

    expect(
      await screen.findByText('Still not saved. Free up some space, then retry.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  });

  it('disappears once Retry has stored the change', async () => {
    const { press, device, relaunch } = await failOneWrite();
    device.rejectsStorageWrites = false;

    await press('Retry');

    expect(await screen.findByText('All changes are saved')).toBeOnTheScreen();
    expect(screen.queryByText('Not enough storage')).toBeNull();
    await relaunch();
    expect(screen.getByRole('button', { name: /2 major/ })).toBeOnTheScreen();
  });

  it.each([
    [199_000_000, 1],
    [201_000_000, 0],
  ])(
    'with %d bytes free shows %d low-space warnings',
    async (availableByteCount, expectedCount) => {
      const services = createFakeServices();
      services.device.availableByteCount = availableByteCount;

      await renderApp({ services });

      expect(screen.queryAllByText(LOW_SPACE_MESSAGE)).toHaveLength(expectedCount);
    },
  );
});
