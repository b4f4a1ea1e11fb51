import { launchSeededStore } from '../../../tests/store/storeHarness';

describe('retryFailedWrites', () => {
  it.each([
    [true, 199_000_000],
    [false, 201_000_000],
  ])('sets isLowOnSpace to %s when %d bytes are free', async (expected, availableByteCount) => {
    const { actions, device, getState } = await launchSeededStore();
    device.availableByteCount = availableByteCount;

    await actions.retryFailedWrites();

    expect(getState().isLowOnSpace).toBe(expected);
  });
});
