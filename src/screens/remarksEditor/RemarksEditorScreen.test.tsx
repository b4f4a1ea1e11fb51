import { screen } from '@testing-library/react-native';

import {
  enterText,
  getStoredInspections,
  openMugsSection,
  saveForm,
} from '../../../tests/support/inspectorSteps';

async function saveRemarks(text) {
  const app = await openMugsSection(/^Photos/);
  await app.press('Add remarks');
  await enterText('Remarks for the buyer', text);
  await saveForm(app);
  return app;
}

describe('remarks', () => {
  it('are stored trimmed and shown on the detail screen', async () => {
    const app = await saveRemarks(' Repack before loading.\n');

    expect(screen.getByText('Repack before loading.')).toBeOnTheScreen();
    expect(getStoredInspections(app)[0].remarks).toBe('Repack before loading.');
  });

  it('are refused above 2,000 characters', async () => {
    await saveRemarks('x'.repeat(2001));

    expect(screen.getByText('Shorten this to 2,000 characters or fewer')).toBeOnTheScreen();
  });
});
