import { fireEvent, screen } from '@testing-library/react-native';

import { buildPhoto } from '../../../tests/builders/inspectionBuilders';
import { getPhotoFilePaths } from '../../../tests/support/deviceFiles';
import {
  addPhoto,
  enterText,
  getStoredInspections,
  openMugsSection,
  pressInDialog,
  saveForm,
} from '../../../tests/support/inspectorSteps';
import { changeAppState, findDialog, flushUpdates } from '../../../tests/support/renderApp';
import { createCheck } from '../../domain/checks/check';

const measurement = {
  nominal: '95',
  lowerTolerance: '0.5',
  upperTolerance: '1',
  unit: 'mm',
  readings: ['95'],
};

async function openCheck(findings = {}, overrides = {}) {
  const check = { ...createCheck('packing', 'Packing'), ...findings };
  const app = await openMugsSection(/^Checks/, { checks: [check], ...overrides });
  await app.press(new RegExp(`^${check.name}`));
  return app;
}

const getStoredChecks = (app) => getStoredInspections(app)[0].checks;
const getRadio = (name) => screen.getByRole('radio', { name });

describe('result', () => {
  it('starts unset', async () => {
    await openCheck();

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('shows in the row with the note and photo after Save', async () => {
    const app = await openCheck();

    await app.press('Fail', 'radio');
    await enterText('Notes', ' 3 cartons crushed ');
    await addPhoto(app);
    await saveForm(app);

    expect(screen.getByRole('button', { name: /^Packing/ })).toHaveTextContent(
      /3 cartons crushed · 1 photo.*Fail/,
    );
  });

  it('clears on a second tap', async () => {
    const app = await openCheck({ result: 'pass' });

    await app.press('Pass', 'radio');
    await saveForm(app);

    expect(getStoredChecks(app)[0].result).toBeNull();
  });
});

describe('quantities', () => {
  it('stores the numbers typed and leaves the others empty', async () => {
    const app = await openCheck(createCheck('quantity', 'Quantity'));

    await enterText('Ordered', '3,200');
    await enterText('Packed', '3 000');
    await saveForm(app);

    expect(getStoredChecks(app)[0].quantities).toEqual({ ordered: 3200, made: null, packed: 3000 });
  });
});

describe('measurement', () => {
  it('stores a new specification with its readings', async () => {
    const app = await openCheck();

    await app.press('Add measurement');
    await enterText('Nominal value', '95');
    await enterText('Unit', 'mm');
    await enterText('Tolerance below', '0,5');
    await enterText('Tolerance above', '1');
    await enterText('Reading 1', '95');
    await enterText('Reading 2', '94,5');
    await saveForm(app);

    expect(getStoredChecks(app)[0].measurement).toEqual({
      ...measurement,
      readings: ['95', '94.5'],
    });
  });

  it('flags a reading outside tolerance and selects Fail as it is typed', async () => {
    await openCheck({ result: 'pass', measurement });

    await enterText('Reading 2', '96,01');

    expect(screen.getByText('High')).toBeOnTheScreen();
    expect(getRadio('Fail')).toBeChecked();
  });

  it('returns to the chosen result when the reading is corrected', async () => {
    await openCheck({ result: 'pass', measurement });

    await enterText('Reading 2', '9');
    await enterText('Reading 2', '96');

    expect(getRadio('Pass')).toBeChecked();
  });

  it('refuses Pass while a reading is outside tolerance', async () => {
    const app = await openCheck({ measurement });
    await enterText('Reading 2', '90');

    await app.press('Pass', 'radio');
    await saveForm(app);

    expect(getStoredChecks(app)[0].result).toBe('fail');
  });

  it('refuses to save an ambiguous reading, and names the cause', async () => {
    const app = await openCheck({ measurement });

    await enterText('Reading 2', '1,250');
    await saveForm(app);

    expect(screen.getByText(/^1,250 could mean 1250 or 1.250/)).toBeOnTheScreen();
    expect(getStoredChecks(app)[0].measurement.readings).toEqual(['95']);
  });

  it('saves once a refused reading is corrected', async () => {
    const app = await openCheck({ measurement });
    await enterText('Reading 2', '95,250');
    await saveForm(app);

    await enterText('Reading 2', '95.250');
    await saveForm(app);

    expect(getStoredChecks(app)[0].measurement.readings).toEqual(['95', '95.250']);
  });

  it('restores the readings when a removed measurement is added again', async () => {
    const { press } = await openCheck({ measurement });

    await press('Remove measurement');
    await press('Add measurement');

    expect(screen.getByLabelText('Reading 1')).toHaveDisplayValue('95');
  });

  it('leaves without a question when nothing changed', async () => {
    const { press } = await openCheck({ measurement });

    await press('Cancel');

    expect(await screen.findByRole('button', { name: 'Add check' })).toBeOnTheScreen();
  });
});

describe('the user’s own check', () => {
  it('needs a name', async () => {
    const app = await openMugsSection(/^Checks/);

    await app.press('Add check');
    await saveForm(app);

    expect(screen.getByText('Name the check')).toBeOnTheScreen();
  });

  it('is added once after a double tap on Save', async () => {
    const app = await openMugsSection(/^Checks/, { checks: [] });
    await app.press('Add check');
    await enterText('Name', 'Drop test');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(getStoredChecks(app).map(({ name }) => name)).toEqual(['Drop test']);
  });

  it('is deleted with its photo files', async () => {
    const app = await openCheck({ id: 'own', name: 'Drop test', photos: [buildPhoto()] });

    await app.press('Delete check');
    expect((await findDialog()).getByText('Delete this check and its photo?')).toBeOnTheScreen();
    await pressInDialog(app, 'Delete');

    expect([getStoredChecks(app), getPhotoFilePaths(app)]).toEqual([[], []]);
  });

  it('is refused before the form opens at 50 checks', async () => {
    const checks = Array.from({ length: 50 }, (_, index) => createCheck(`own${index}`, 'Weight'));
    const { press } = await openMugsSection(/^Checks/, { checks });

    await press('Add check');

    expect((await findDialog()).getByText(/holds up to 50 checks/)).toBeOnTheScreen();
  });
});

describe('a standard check', () => {
  it('cannot be renamed or deleted', async () => {
    await openCheck();

    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Delete check' })).toBeNull();
  });

  it('returns with its result, reading and photo after a kill', async () => {
    const app = await openCheck({ measurement });
    await app.press('N/A', 'radio');
    await enterText('Reading 2', '95,');
    await addPhoto(app);

    await changeAppState('background');
    await app.relaunch();

    expect(await screen.findByLabelText('Reading 2')).toHaveDisplayValue('95,');
    expect(getRadio('N/A')).toBeChecked();
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('is read-only on a completed inspection', async () => {
    const findings = { result: 'fail', measurement: { ...measurement, readings: ['94'] } };

    await openCheck(findings, { status: 'completed' });

    expect(screen.getByText('95 +1 / −0.5 mm')).toBeOnTheScreen();
    expect(screen.getByText('Low')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});
