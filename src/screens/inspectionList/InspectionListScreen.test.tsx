import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import {
  buildDefect,
  buildInspection,
  buildPhoto,
} from '../../../tests/builders/inspectionBuilders';
import { findDialog, flushUpdates, renderApp } from '../../../tests/support/renderApp';

const SEARCH_LABEL = 'Search title or supplier';

const mugs = buildInspection({
  title: 'Mugs',
  defects: [
    buildDefect({ quantity: 3, photos: [buildPhoto(), buildPhoto()] }),
    buildDefect({ description: 'Pinholes', severity: 'minor', quantity: 2 }),
  ],
});
const trayPhoto = buildPhoto();
const trays = buildInspection({
  title: 'Trays',
  supplier: 'Đồng Nai Homeware',
  inspectionDate: '2027-01-07',
  status: 'completed',
  defects: [buildDefect({ severity: 'critical', photos: [trayPhoto] })],
});

function getCardTitles() {
  return screen
    .queryAllByRole('button', { name: /\d minor$/ })
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

describe('inspection list', () => {
  it('opens the inspection editor from the empty state', async () => {
    const { press } = await renderApp();

    await press('New inspection');

    expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  });

  it('orders cards by inspection date, newest first', async () => {
    await renderApp({ inspections: [mugs, trays] });

    expect(getCardTitles()).toEqual(['Mugs', 'Trays']);
  });

  it('names a card by its header, verdict, status, date and counts', async () => {
    await renderApp({ inspections: [trays] });

    const name =
      'Trays, Đồng Nai Homeware · PO 4471, Reject, Completed, 7 Jan 2027, 1 critical, 0 major, 0 minor';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows Today for an inspection dated today', async () => {
    const services = createFakeServices();
    services.device.now = new Date(2027, 0, 11, 7, 30);

    await renderApp({ services, inspections: [mugs] });

    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  it('shows Hold for buyer beside Accept when a check failed', async () => {
    const checks = mugs.checks.map((check) => ({ ...check, result: 'fail' as const }));

    await renderApp({ inspections: [{ ...mugs, status: 'completed', checks }] });

    expect(screen.getByRole('button', { name: /Accept, Hold for buyer/ })).toHaveTextContent(
      /Hold for buyer/,
    );
  });

  it('narrows the cards as the user types', async () => {
    const { user } = await renderApp({ inspections: [mugs, trays] });

    await user.type(screen.getByLabelText(SEARCH_LABEL), 'dong');

    expect(getCardTitles()).toEqual(['Trays']);
  });

  it('shows only rejected lots under the Reject filter', async () => {
    const { press } = await renderApp({ inspections: [mugs, trays] });

    await press('Reject', 'radio');

    expect(getCardTitles()).toEqual(['Trays']);
  });

  it('clears both the query and the filter from the no-match state', async () => {
    const { user, press } = await renderApp({ inspections: [mugs, trays] });
    await press('Draft', 'radio');
    await user.type(screen.getByLabelText(SEARCH_LABEL), 'trays');
    expect(
      screen.getByText('No draft has “trays” in its title, supplier or PO.'),
    ).toBeOnTheScreen();

    await press('Show all inspections');

    expect(getCardTitles()).toEqual(['Mugs', 'Trays']);
  });

  it('shows progress, not the no-match state, while older inspections load', async () => {
    const oldest = buildInspection({ title: 'Kettles' });
    const newer = Array.from({ length: 10 }, () => buildInspection());
    const services = createFakeServices();
    const resumeLoading = services.device.deferCalls(
      ({ method, target }) => method === 'getItems' && target.includes(oldest.id),
    );
    const { user } = await renderApp({ services, inspections: [oldest, ...newer] });

    await user.type(screen.getByLabelText(SEARCH_LABEL), 'ket');

    expect(screen.getByText('Loading older inspections…')).toBeOnTheScreen();
    expect(screen.queryByText('No matching inspections')).toBeNull();
    resumeLoading();
    expect(await screen.findByText('Kettles')).toBeOnTheScreen();
  });

  it('updates a card only when the list is uncovered', async () => {
    const { press } = await renderApp({ inspections: [mugs] });
    await press(/^Mugs/);

    await press('Add one to Chip on rim');

    expect(screen.getByLabelText(/^Mugs.* 3 major/, { includeHiddenElements: true })).toBeTruthy();
    await press('Back');
    expect(screen.getByRole('button', { name: /^Mugs.* 4 major/ })).toBeOnTheScreen();
  });
});

describe('deleting from the list', () => {
  async function longPressMugs() {
    const app = await renderApp({ inspections: [mugs, trays] });
    await app.user.longPress(screen.getByRole('button', { name: /^Mugs/ }), { duration: 600 });
    return app;
  }

  it('names what will be deleted', async () => {
    await longPressMugs();

    const message =
      '“Mugs” will be removed from this phone, with its 2 defects and 2 photos. This cannot be undone.';
    expect((await findDialog()).getByText(message)).toBeOnTheScreen();
  });

  it('removes the inspection and only its photos after confirmation', async () => {
    const { press, device } = await longPressMugs();

    await press('Delete');
    await flushUpdates();

    expect(getCardTitles()).toEqual(['Trays']);
    expect(device.listFilePaths()).toEqual([trayPhoto.filePath]);
  });

  it('keeps the inspection on Cancel', async () => {
    const { press } = await longPressMugs();

    await press('Cancel');

    expect(getCardTitles()).toEqual(['Mugs', 'Trays']);
  });

  it('offers Delete as a screen reader action', async () => {
    await renderApp({ inspections: [mugs] });

    fireEvent(screen.getByRole('button', { name: /^Mugs/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });

    expect((await findDialog()).getByText('Delete this inspection?')).toBeOnTheScreen();
  });
});
