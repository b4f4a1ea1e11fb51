import { createProgressTracker } from './progressTracker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports the fraction only after the yield interval', async () => {
  const onProgress = jest.fn();
  const progress = createProgressTracker({ onProgress });
  progress.setTotal(8);

  await progress.advance(1);
  jest.advanceTimersByTime(50);
  await Promise.all([progress.advance(1), jest.runAllTimersAsync()]);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

it('rejects when the signal is aborted while it yields', async () => {
  const controller = new AbortController();
  const progress = createProgressTracker({ signal: controller.signal });
  jest.advanceTimersByTime(50);
  setTimeout(() => controller.abort(), 0);

  await expect(Promise.all([progress.advance(1), jest.runAllTimersAsync()])).rejects.toThrow(
    'Aborted',
  );
});
