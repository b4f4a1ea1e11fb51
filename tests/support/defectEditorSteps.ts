import { screen } from '@testing-library/react-native';

import { createRepository } from '../../src/storage/repository';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { buildInspection } from '../builders/inspectionBuilders';
import { findDialog, flushUpdates, renderApp } from './renderApp';

/** Renders the app on the detail screen of an inspection with `overrides`. */
export async function renderDetail(overrides = {}, earlierInspections = []) {
  const services = createFakeServices();
  const inspection = buildInspection(overrides);
  const app = await renderApp({ services, inspections: [inspection, ...earlierInspections] });

  async function press(name, role = 'button') {
    await app.press(name, role);
    await flushUpdates();
  }

  await press(/^Stoneware mugs/);
  return {
    ...app,
    press,
    async pressInDialog(name) {
      await app.user.press((await findDialog()).getByRole('button', { name }));
      await flushUpdates();
    },
    async readStoredDefects() {
      const repository = createRepository(services.keyValueStorage);
      const { values } = await repository.readInspections([inspection.id]);
      return values[0].inspection.defects;
    },
  };
}

export function queryEditorHeading() {
  return screen.queryByRole('heading', { name: /^(Add|Edit) defect$/ });
}
