import { buildDefect } from '../builders/inspectionBuilders';
import { getStoredDefects, openMugs } from '../support/inspectorSteps';
import { flushUpdates } from '../support/renderApp';

/** The shutter, then the system camera's confirmation. */
const TAPS_PER_CAPTURE = 2;

const REFERENCE_DEFECTS = [
  { description: 'Chip on rim', severity: 'Major', repeatCount: 3 },
  { description: 'Crack in body', severity: 'Major', repeatCount: 1 },
  { description: 'Pinholes in glaze', severity: 'Minor', repeatCount: 4 },
  { description: 'Dark spots', severity: 'Minor', repeatCount: 2 },
  { description: 'Glaze run', severity: 'Minor', repeatCount: 1 },
  { description: 'Rough base', severity: 'Minor', repeatCount: 1 },
  { description: 'Handle crooked', severity: 'Major', repeatCount: 0 },
  { description: 'Leaks', severity: 'Critical', repeatCount: 0 },
];

/** Starts on the detail screen. Counts each press, and each use of the system camera. */
async function renderTapCounter(overrides = {}) {
  const app = await openMugs(overrides);
  let pressCount = 0;
  return {
    app,
    getTapCount: () => pressCount + app.device.pickerRequests.length * TAPS_PER_CAPTURE,
    async tap(name, role = 'button') {
      pressCount += 1;
      await app.press(name, role);
      await flushUpdates();
    },
  };
}

describe('tap counts', () => {
  it('logs a repeat defect in 1 tap', async () => {
    const { tap, getTapCount, app } = await renderTapCounter({
      defects: [buildDefect()],
    });

    await tap('Add one to Chip on rim');

    expect(getStoredDefects(app)).toMatchObject([{ quantity: 2 }]);
    expect(getTapCount()).toBe(1);
  });

  it('logs a new defect with a photo in 6 taps', async () => {
    const { tap, getTapCount, app } = await renderTapCounter();

    await tap('Add defect with photo');
    await tap('Major', 'radio');
    await tap('Chip on rim');
    await tap('Save');

    expect(getStoredDefects(app)).toMatchObject([
      { description: 'Chip on rim', severity: 'major', photos: [{ source: 'camera' }] },
    ]);
    expect(getTapCount()).toBe(6);
  });

  it('logs 8 kinds of defect with 2 photos each and 12 repeats in 84 taps', async () => {
    const { tap, getTapCount, app } = await renderTapCounter();

    for (const { description, severity, repeatCount } of REFERENCE_DEFECTS) {
      await tap('Add defect with photo');
      await tap('Camera');
      await tap(severity, 'radio');
      await tap(description);
      await tap('Save');
      for (let index = 0; index < repeatCount; index += 1) await tap(`Add one to ${description}`);
    }

    expect(getStoredDefects(app)).toMatchObject(
      REFERENCE_DEFECTS.map(({ description, severity, repeatCount }) => ({
        description,
        severity: severity.toLowerCase(),
        quantity: 1 + repeatCount,
        photos: [{}, {}],
      })),
    );
    expect(getTapCount()).toBe(84);
  });
});
