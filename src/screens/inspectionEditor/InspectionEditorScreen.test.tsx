import { fireEvent, screen } from '@testing-library/react-native';

import { buildDefect, buildInspection } from '../../../tests/builders/inspectionBuilders';
import {
  changeAppState,
  findDialog,
  flushUpdates,
  renderApp,
} from '../../../tests/support/renderApp';
import { INSPECTION_KEY_PREFIX } from '../../storage/storedValues';

async function openNewInspection(inspections = []) {
  const app = await renderApp({ inspections });
  await app.press('New inspection');
  return app;
}

async function openHeader(overrides) {
  const app = await renderApp({ inspections: [buildInspection(overrides)] });
  await app.press(/^Stoneware mugs/);
  await app.press('Edit header');
  return app;
}

async function fillFields({ user }, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await user.paste(screen.getByLabelText(label), text);
  }
}

async function selectAql({ press }, className, option) {
  await press(new RegExp(`^${className}, `));
  await press(option, 'radio');
}

function getStoredInspections({ device }) {
  return [...device.storedValues]
    .filter(([key]) => key.startsWith(INSPECTION_KEY_PREFIX))
    .map(([, value]) => JSON.parse(value).inspection);
}

describe('a new inspection', () => {
  it('stores every field and opens the detail screen', async () => {
    const app = await openNewInspection();
    await fillFields(app, {
      Title: ' Men’s <XL> ',
      Supplier: 'Société 宁波',
      'Product / PO': 'PO 1',
      'Lot size': '3 200',
      Buyer: 'Northway',
      'Factory location': 'Chaozhou',
    });
    await app.press(/^Inspection date/);
    fireEvent(screen.getByTestId('date-picker'), 'select', '2026-03-01');
    await selectAql(app, 'Minor', 'Not inspected');

    await app.press('Save');

    expect(await screen.findByRole('button', { name: 'Add defect' })).toBeOnTheScreen();
    expect(getStoredInspections(app)).toMatchObject([
      {
        title: 'Men’s <XL>',
        supplier: 'Société 宁波',
        reference: 'PO 1',
        buyer: 'Northway',
        factoryLocation: 'Chaozhou',
        inspectionDate: '2026-03-01',
        lotSize: 3200,
        codeLetter: 'K',
        inspectionType: 'normal',
        aqlCritical: 'zero',
        aqlMajor: '2.5',
        aqlMinor: 'none',
      },
    ]);
  });

  it('is stored once on a double tap of Save', async () => {
    const app = await openNewInspection();
    await fillFields(app, { Title: 'Mugs', 'Lot size': '1000' });

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(getStoredInspections(app)).toHaveLength(1);
  });

  it('shows an error beside the empty title and lot size on Save', async () => {
    const { press } = await openNewInspection();

    await press('Save');

    expect(await screen.findByText(/^Enter a title/)).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 2 to 10,000,000')).toBeOnTheScreen();
  });

  it('shows a counter only on a field that nears its limit', async () => {
    const app = await openNewInspection();

    await fillFields(app, { Title: 'x'.repeat(150), Supplier: 'x'.repeat(149) });

    expect(screen.getByText('150/200')).toBeOnTheScreen();
    expect(screen.queryByText('149/200')).toBeNull();
  });

  it('shows the counter and keeps the text when the title is too long', async () => {
    const app = await openNewInspection();
    await fillFields(app, { Title: 'x'.repeat(201), 'Lot size': '1000' });

    await app.press('Save');

    expect(await screen.findByText('Shorten this to 200 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByText('201/200')).toBeOnTheScreen();
  });

  it('returns with its text and plan after the process is killed', async () => {
    const app = await openNewInspection();
    await fillFields(app, { Title: 'Mugs' });
    await selectAql(app, 'Major', '1.5');
    await changeAppState('background');

    await app.relaunch();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Mugs');
    expect(screen.getByRole('button', { name: 'Major, AQL 1.5' })).toBeOnTheScreen();
  });

  it('asks before Cancel discards a changed level', async () => {
    const { press } = await openNewInspection();
    await press('III', 'radio');

    await press('Cancel');

    expect((await findDialog()).getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('fills the supplier from a suggestion', async () => {
    const app = await openNewInspection([buildInspection({ supplier: 'Đồng Nai Homeware' })]);
    await fillFields(app, { Supplier: 'dong' });

    await app.press('Đồng Nai Homeware');

    expect(screen.getByLabelText('Supplier')).toHaveDisplayValue('Đồng Nai Homeware');
  });
});

describe('the sampling plan', () => {
  it('shows each class’s plan, the arrow and the counting note for a lot of 60', async () => {
    await fillFields(await openNewInspection(), { 'Lot size': '60' });

    expect(screen.getAllByText(/^n \d/).map(({ props }) => props.children)).toEqual([
      'n 20 · Ac 0 · Re 1',
      'n 20 · Ac 1 · Re 2',
      'n 13 · Ac 1 · Re 2',
    ]);
    expect(screen.getByText('Pull 20 · letter E')).toBeOnTheScreen();
    expect(screen.getByText('Arrow: E to F')).toBeOnTheScreen();
    expect(screen.getByText('Count minor defects on the first 13')).toBeOnTheScreen();
  });

  it('says to inspect 100% when n reaches the lot size', async () => {
    await fillFields(await openNewInspection(), { 'Lot size': '5' });

    expect(screen.getByText('Inspect 100%')).toBeOnTheScreen();
  });

  it('explains the gap on reduced inspection', async () => {
    await openHeader({ inspectionType: 'reduced' });

    expect(screen.getByText(/^A count between Ac and Re also accepts/)).toBeOnTheScreen();
  });

  it('shows the cause and no plan as soon as the lot size is refused', async () => {
    await fillFields(await openHeader(), { 'Lot size': '1.200' });

    expect(screen.getByText('Enter a whole number, without a decimal point')).toBeOnTheScreen();
    expect(screen.queryByText(/^n \d/)).toBeNull();
  });

  it('refuses to save when no class is inspected', async () => {
    const app = await openHeader({ aqlMajor: 'none', aqlMinor: 'none' });
    await selectAql(app, 'Critical', 'Not inspected');

    await app.press('Save');

    expect(screen.getByText(/^Inspect at least one class/)).toBeOnTheScreen();
    expect(getStoredInspections(app)).toMatchObject([{ aqlCritical: 'zero' }]);
  });

  it('clears the refusal when a class gets an AQL', async () => {
    const app = await openHeader({ aqlMajor: 'none', aqlMinor: 'none' });
    await selectAql(app, 'Critical', 'Not inspected');
    await screen.findByText(/^Inspect at least one class/);

    await selectAql(app, 'Major', '2.5');

    expect(screen.queryByText(/^Inspect at least one class/)).toBeNull();
  });
});

describe('Edit header', () => {
  async function saveRejectingLotSize() {
    const app = await openHeader({ defects: [buildDefect({ quantity: 5 })] });
    await fillFields(app, { 'Lot size': '100' });
    await app.press('Save');
    return app;
  }

  it('updates the same record without a dialog when the verdict stays', async () => {
    const app = await openHeader({ defects: [buildDefect()] });
    await fillFields(app, { 'Lot size': '3200' });

    await app.press('Save');

    expect(await screen.findByRole('button', { name: 'Add defect' })).toBeOnTheScreen();
    expect(getStoredInspections(app)).toMatchObject([
      { codeLetter: 'K', defects: [{ quantity: 1 }] },
    ]);
  });

  it('shows the verdict before and after when it would change', async () => {
    await saveRejectingLotSize();

    const dialog = await findDialog();
    expect(dialog.getByText('Change the verdict from Pending to Reject?')).toBeOnTheScreen();
    expect(dialog.getByText(/After: 5 major found; the limit is 1/)).toBeOnTheScreen();
  });

  it('does not show Save as busy while the confirmation is open', async () => {
    await saveRejectingLotSize();

    await findDialog();

    expect(screen.getByLabelText('Save', { includeHiddenElements: true })).not.toBeBusy();
  });

  it.each([
    ['Change plan', 100],
    ['Keep editing', 1000],
  ])('after %p stores lot size %p', async (buttonName, lotSize) => {
    const app = await saveRejectingLotSize();

    await app.press(buttonName);
    await flushUpdates();

    expect(getStoredInspections(app)).toMatchObject([{ lotSize }]);
  });
});

describe('switching advice', () => {
  const rejectedLots = ['Bowls', 'Plates'].map((title) =>
    buildInspection({
      title,
      status: 'completed',
      inspectionDate: '2020-01-06',
      defects: [buildDefect({ quantity: 6 })],
    }),
  );

  async function openCopy(actionName) {
    const app = await renderApp({ inspections: rejectedLots });
    await app.press(/^Bowls/);
    await app.press('More actions');
    await app.press(new RegExp(`^${actionName}`));
    return app;
  }

  it('names the rule and lists its lots without switching', async () => {
    const { press } = await openNewInspection(rejectedLots);

    await press('Hengtai Ceramics');

    expect(screen.getByText('Tightened inspection is advised')).toBeOnTheScreen();
    expect(screen.getAllByText('6 Jan 2020 · PO 4471')).toHaveLength(2);
    expect(screen.getByText(/series of lots of the same product/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Inspection type, Normal' })).toBeOnTheScreen();
  });

  it('changes the plan of a duplicate in one tap', async () => {
    const { press } = await openCopy('Duplicate');

    await press('Use tightened inspection');

    expect(screen.getByText('n 80 · Ac 3 · Re 4')).toBeOnTheScreen();
  });

  it('is not shown for a re-inspection', async () => {
    await openCopy('Re-inspect');

    expect(screen.getByText(/^Follows LM-270111/)).toBeOnTheScreen();
    expect(screen.queryByText('Tightened inspection is advised')).toBeNull();
  });
});
