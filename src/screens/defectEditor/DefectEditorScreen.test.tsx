import { screen } from '@testing-library/react-native';

import { buildDefect, buildPhoto } from '../../../tests/builders/inspectionBuilders';
import {
  addPhoto,
  CHIP_ROW,
  enterText,
  getStoredDefects,
  openMugs,
  pressInDialog,
  saveForm,
} from '../../../tests/support/inspectorSteps';
import { changeAppState, findDialog, flushUpdates } from '../../../tests/support/renderApp';

async function openNewDefect(overrides = {}) {
  const app = await openMugs(overrides);
  await app.press('Add defect');
  return app;
}

async function openSavedDefect(defectOverrides = {}, overrides = {}) {
  const app = await openMugs({ defects: [buildDefect(defectOverrides)], ...overrides });
  await app.press(CHIP_ROW);
  await flushUpdates();
  return app;
}

function queryEditorHeading() {
  return screen.queryByRole('heading', { name: /^(Add|Edit) defect$/ });
}

describe('severity', () => {
  it('stays unselected when a suggestion was major before', async () => {
    const app = await openNewDefect({ defects: [buildDefect({ severity: 'major' })] });

    await app.press('Chip on rim');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('is explained in a sheet', async () => {
    const app = await openNewDefect();

    await app.press('About severity');

    expect(screen.getByText('Could hurt someone or break the law.')).toBeOnTheScreen();
  });

  it('shows the smaller sample when the chosen class has one', async () => {
    const app = await openNewDefect({ lotSize: 60 });

    await app.press('Minor', 'radio');

    expect(screen.getByText('Count minor defects on the first 13')).toBeOnTheScreen();
  });
});

describe('description', () => {
  it('is required', async () => {
    const app = await openNewDefect();

    await saveForm(app);

    expect(screen.getByText('Describe the defect')).toBeOnTheScreen();
    expect(getStoredDefects(app)).toEqual([]);
  });

  it('narrows the chips as it is typed', async () => {
    await openNewDefect();

    await enterText('Description', 'pinh');

    expect(screen.getByRole('button', { name: 'Pinholes in glaze' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Chip on rim' })).toBeNull();
  });

  it('is replaced when a second chip is pressed', async () => {
    const app = await openNewDefect();

    await app.press('Chip on rim');
    await app.press('Crack in body');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Crack in body');
  });

  it('can be chosen by product type', async () => {
    const app = await openNewDefect();

    await app.press('Browse common defects');
    await app.press('Packaging');
    await app.press('Carton crushed');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Carton crushed');
    expect(screen.queryByText('Common defects')).toBeNull();
  });
});

describe('quantity', () => {
  it('steps from a typed number', async () => {
    const app = await openNewDefect();

    await enterText('Quantity', '１２');
    await app.press('Increase quantity');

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

    await enterText('Quantity', '1.5');

    expect(screen.getByText('Enter a whole number, without a decimal point')).toBeOnTheScreen();
  });

  it('warns but saves when it exceeds the sample', async () => {
    const app = await openSavedDefect();

    await enterText('Quantity', '81');
    expect(screen.getByText(/81 major in a sample of 80/)).toBeOnTheScreen();
    await saveForm(app);

    expect(getStoredDefects(app)).toMatchObject([{ quantity: 81 }]);
  });
});

describe('a duplicate', () => {
  async function saveDuplicate(savedOverrides = {}) {
    const app = await openNewDefect({ defects: [buildDefect({ quantity: 3, ...savedOverrides })] });
    await addPhoto(app);
    await app.press('Major', 'radio');
    await app.press('Chip on rim');
    await saveForm(app);
    return app;
  }

  it('is offered with the resulting quantity', async () => {
    await saveDuplicate();

    expect((await findDialog()).getByText(/makes 4 and keeps your photo/)).toBeOnTheScreen();
  });

  it('joins the saved defect on Add to it', async () => {
    const app = await saveDuplicate();

    await pressInDialog(app, 'Add to it');

    expect(getStoredDefects(app)).toMatchObject([{ quantity: 4, photos: [{}] }]);
    expect(queryEditorHeading()).toBeNull();
  });

  it('becomes its own row on Keep separate', async () => {
    const app = await saveDuplicate();

    await pressInDialog(app, 'Keep separate');

    expect(getStoredDefects(app)).toMatchObject([{ quantity: 3 }, { quantity: 1 }]);
  });

  it('stays in the form on Cancel', async () => {
    const app = await saveDuplicate();

    await pressInDialog(app, 'Cancel');

    expect(getStoredDefects(app)).toMatchObject([{ quantity: 3 }]);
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
    const app = await openSavedDefect({ photos: [buildPhoto()] });

    await app.press('Cancel');

    expect(queryEditorHeading()).toBeNull();
  });

  it('keeps the text on Keep editing', async () => {
    const app = await openNewDefect();
    await enterText('Notes', 'Carton 17');

    await app.press('Cancel');
    await pressInDialog(app, 'Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Carton 17');
  });

  it('keeps the form and says why when the inspection has 300 defects', async () => {
    const defects = Array.from({ length: 300 }, () => buildDefect());
    const app = await openNewDefect({ defects });
    await enterText('Description', 'Dent');

    await saveForm(app);
    expect((await findDialog()).getByText(/holds up to 300 defects/)).toBeOnTheScreen();
    await pressInDialog(app, 'OK');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Dent');
  });

  it('returns to the form with a notice after a kill', async () => {
    const app = await openNewDefect();
    await enterText('Description', 'Dent');
    await changeAppState('background');

    await app.relaunch();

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
    const app = await openSavedDefect({ photos: Array.from({ length }, () => buildPhoto()) });

    await app.press('Delete defect');

    expect((await findDialog()).getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('leaves without a second question when the form has changes', async () => {
    const app = await openSavedDefect();
    await enterText('Notes', 'Carton 17');

    await app.press('Delete defect');
    await pressInDialog(app, 'Delete');

    expect(getStoredDefects(app)).toEqual([]);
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
    const app = await openSavedDefect({}, { status: 'completed' });
    await changeAppState('background');

    await app.relaunch();

    expect(screen.getByRole('button', { name: 'New inspection' })).toBeOnTheScreen();
  });
});
