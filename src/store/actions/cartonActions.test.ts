import { buildInspection } from '../../../tests/builders/inspectionBuilders';
import { launchSeededStore } from '../../../tests/store/storeHarness';

describe('drawCartons', () => {
  it('stores the same numbers across a repeated draw and a relaunch', async () => {
    const inspection = buildInspection({ lotSize: 100_000 });
    const { actions, getState, relaunch } = await launchSeededStore([inspection]);
    await actions.drawCartons(inspection.id, 10_000);
    const { cartonSample } = getState().inspections[0];

    await actions.drawCartons(inspection.id, 10_000);
    const relaunched = await relaunch();

    expect(cartonSample.cartons).toHaveLength(100);
    expect(relaunched.getState().inspections[0].cartonSample).toEqual(cartonSample);
  });

  it('refuses a completed inspection', async () => {
    const inspection = buildInspection({ status: 'completed' });
    const { actions } = await launchSeededStore([inspection]);

    expect(await actions.drawCartons(inspection.id, 100)).toBe('readOnly');
  });
});
