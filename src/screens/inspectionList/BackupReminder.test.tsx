import { screen } from '@testing-library/react-native';

import { buildInspection } from '../../../tests/builders/inspectionBuilders';
import { flushUpdates, renderApp } from '../../../tests/support/renderApp';

const REMINDER_PATTERN = /not in a full backup/;

function renderList(inspectionCount) {
  const createdAt = '2027-01-10T00:00:00.000Z';
  const inspections = Array.from({ length: inspectionCount }, () => buildInspection({ createdAt }));
  return renderApp({ inspections });
}

it('stays hidden at 9 inspections', async () => {
  await renderList(9);

  expect(screen.queryByText(REMINDER_PATTERN)).toBeNull();
});

it('leads to a backup at 10 inspections, and goes once it is saved', async () => {
  const { press } = await renderList(10);
  expect(await screen.findByText('10 inspections are not in a full backup.')).toBeOnTheScreen();

  await press('Back up');
  await press('Create backup');
  await press('Save or share');
  await press('Yes, it is saved');

  await screen.findByRole('button', { name: 'New inspection' });
  expect(screen.queryByText(REMINDER_PATTERN)).toBeNull();
});

it('stays dismissed after a relaunch', async () => {
  const { press, relaunch } = await renderList(10);

  await press('Not now');
  await flushUpdates();
  await relaunch();

  expect(screen.queryByText(REMINDER_PATTERN)).toBeNull();
});
