import { fireEvent, screen } from '@testing-library/react-native';

import { buildDefect, buildPhoto } from '../../../tests/builders/inspectionBuilders';
import { queryEditorHeading, renderDetail } from '../../../tests/support/defectEditorSteps';
import { changeAppState, findDialog, flushUpdates } from '../../../tests/support/renderApp';

async function openNewDefect(overrides = {}) {
  const app = await renderDetail(overrides);
  await app.press('Add defect');
  return app;
}

async function openSavedDefect(defectOverrides = {}, overrides = {}) {
  const app = await renderDetail({ defects: [buildDefect(defectOverrides)], ...overrides });
  await app.press(/^Chip on rim,/);
  return app;
}

async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

describe('severity', () => {
  it('stays unselected when a suggestion was major before', async () => {
    const { press } = await openNewDefect({ defects: [buildDefect({ severity: 'major' })] });

    await press('Chip on rim');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('is explained in a sheet', async () => {
    const { press } = await openNewDefect();

    await press('About severity');

    expect(screen.getByText('Could hurt someone or break the law.')).toBeOnTheScreen();
  });

  it('shows the smaller sample when the chosen class has one', async () => {
    const { press } = await openNewDefect({ lotSize: 60 });

    await press('Minor', 'radio');

    expect(screen.getByText('Count minor defects on the first 13')).toBeOnTheScreen();
  });
});

describe('description', () => {
  it('is required', async () => {
    const { press, readStoredDefects } = await openNewDefect();

    await press('Save');

    expect(screen.getByText('Describe the defect')).toBeOnTheScreen();
    expect(await readStoredDefects()).toEqual([]);
  });

  it('narrows the chips as it is typed', async () => {
    await openNewDefect();

    await fillField('Description', 'pinh');

    expect(screen.getByRole('button', { name: 'Pinholes in glaze' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Chip on rim' })).toBeNull();
  });

  it('is replaced when a second chip is pressed', async () => {
    const { press } = await openNewDefect();

    await press('Chip on rim');
    await press('Crack in body');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Crack in body');
  });

  it('can be chosen by product type', async () => {
    const { press } = await openNewDefect();

    await press('Browse common defects');
    await press('Packaging');
    await press('Carton crushed');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Carton crushed');
    expect(screen.queryByText('Common defects')).toBeNull();
  });
});

describe('quantity', () => {
  it('steps from a typed number', async () => {
    const { press } = await openNewDefect();

    await fillField('Quantity', '１２');
    await press('Increase quantity');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('13');
  });

  it.each([
    ['Decrease quantity', 1],
    ['Increase quantity', 999],
  ])('disables %s at %d', async (name, quantity) => {
    await openSavedDefect({ quantity });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('names the cause at once when it has a decimal point', async () => {
    await openNewDefect();

    await fillField('Quantity', '1.5');

    expect(screen.getByText('Enter a whole number, without a decimal point')).toBeOnTheScreen();
  });

  it('warns but saves when it exceeds the sample', async () => {
    const { press, readStoredDefects } = await openSavedDefect();

    await fillField('Quantity', '81');
    expect(screen.getByText(/81 major in a sample of 80/)).toBeOnTheScreen();
    await press('Save');

    expect(await readStoredDefects()).toMatchObject([{ quantity: 81 }]);
  });
});

describe('a duplicate', () => {
  async function saveDuplicate(savedOverrides = {}) {
    const app = await openNewDefect({ defects: [buildDefect({ quantity: 3, ...savedOverrides })] });
    await app.press('Camera');
    await app.press('Major', 'radio');
    await app.press('Chip on rim');
    await app.press('Save');
    return app;
  }

  it('is offered with the resulting quantity', async () => {
    await saveDuplicate();

    expect((await findDialog()).getByText(/makes 4 and keeps your photo/)).toBeOnTheScreen();
  });

  it('joins the saved defect on Add to it', async () => {
    const { pressInDialog, readStoredDefects } = await saveDuplicate();

    await pressInDialog('Add to it');

    expect(await readStoredDefects()).toMatchObject([{ quantity: 4, photos: [{}] }]);
    expect(queryEditorHeading()).toBeNull();
  });

  it('becomes its own row on Keep separate', async () => {
    const { pressInDialog, readStoredDefects } = await saveDuplicate();

    await pressInDialog('Keep separate');

    expect(await readStoredDefects()).toMatchObject([{ quantity: 3 }, { quantity: 1 }]);
  });

  it('stays in the form on Cancel', async () => {
    const { pressInDialog, readStoredDefects } = await saveDuplicate();

    await pressInDialog('Cancel');

    expect(await readStoredDefects()).toMatchObject([{ quantity: 3 }]);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Chip on rim');
  });

  it('cannot be added when the saved defect has 10 photos', async () => {
    await saveDuplicate({ photos: Array.from({ length: 10 }, () => buildPhoto()) });

    const dialog = await findDialog();
    expect(dialog.getByText(/would have more than 10 photos/)).toBeOnTheScreen();
    expect(dialog.queryByRole('button', { name: 'Add to it' })).toBeNull();
  });
});

describe('leaving', () => {
  it('asks nothing when the form is unchanged', async () => {
    const { press } = await openSavedDefect({ photos: [buildPhoto()] });

    await press('Cancel');

    expect(queryEditorHeading()).toBeNull();
  });

  it('keeps the text on Keep editing', async () => {
    const { press, pressInDialog } = await openNewDefect();
    await fillField('Notes', 'Carton 17');

    await press('Cancel');
    await pressInDialog('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Carton 17');
  });

  it('keeps the form and says why when the inspection has 300 defects', async () => {
    const defects = Array.from({ length: 300 }, () => buildDefect());
    const { press, pressInDialog } = await openNewDefect({ defects });
    await fillField('Description', 'Dent');

    await press('Save');
    expect((await findDialog()).getByText(/holds up to 300 defects/)).toBeOnTheScreen();
    await pressInDialog('OK');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Dent');
  });

  it('returns to the form with a notice after a kill', async () => {
    const { relaunch } = await openNewDefect();
    await fillField('Description', 'Dent');
    await changeAppState('background');

    await relaunch();

    expect(screen.getByText('Your unsaved work is back')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Dent');
  });
});

describe('Delete defect', () => {
  it('is absent for a new defect', async () => {
    await openNewDefect();

    expect(screen.queryByRole('button', { name: 'Delete defect' })).toBeNull();
  });

  it.each([
    ['Delete this defect?', 0],
    ['Delete this defect and its photo?', 1],
    ['Delete this defect and its 3 photos?', 3],
  ])('asks "%s" with %d photos', async (expectedTitle, length) => {
    const { press } = await openSavedDefect({ photos: Array.from({ length }, () => buildPhoto()) });

    await press('Delete defect');

    expect((await findDialog()).getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('leaves without a second question when the form has changes', async () => {
    const { press, pressInDialog, readStoredDefects } = await openSavedDefect();
    await fillField('Notes', 'Carton 17');

    await press('Delete defect');
    await pressInDialog('Delete');

    expect(await readStoredDefects()).toEqual([]);
    expect(queryEditorHeading()).toBeNull();
  });
});

describe('a defect of a completed inspection', () => {
  it('shows its notes without an input or Save', async () => {
    await openSavedDefect({ notes: 'Carton 17' }, { status: 'completed' });

    expect(screen.getByText('Carton 17')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Description')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('is not reopened after a kill', async () => {
    const { relaunch } = await openSavedDefect({}, { status: 'completed' });
    await changeAppState('background');

    await relaunch();

    expect(screen.getByRole('button', { name: 'New inspection' })).toBeOnTheScreen();
  });
});
