import { screen } from '@testing-library/react-native';

import {
  enterText,
  getStoredInspections,
  openMugsSection,
  pressInDialog,
} from '../../../../tests/support/inspectorSteps';
import { flushUpdates } from '../../../../tests/support/renderApp';

function buildSample(cartonCount, numbers, openedCount = 0) {
  const cartons = numbers.map((number, index) => ({
    number,
    isOpened: index < openedCount,
    replacedNumber: null,
  }));
  return { cartonCount, cartons };
}

function openCartons(overrides = {}) {
  return openMugsSection(/^Checks/, { cartonSample: buildSample(9, [2, 5, 7]), ...overrides });
}

const getStoredSample = (app) => getStoredInspections(app)[0].cartonSample;
const getStoredNumbers = (app) => getStoredSample(app).cartons.map(({ number }) => number);

async function drawCartons({ press }, text) {
  await press('Draw cartons');
  await enterText('Cartons in the lot', text);
  await press('Draw at random');
  await flushUpdates();
}

describe('drawing', () => {
  it('lists the cartons with the units to take', async () => {
    const app = await openCartons({ cartonSample: null });

    await drawCartons(app, '50');

    expect(screen.getByText('Open 8 of 50 cartons')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { name: /^Carton \d+, 10 units$/ })).toHaveLength(8);
  });

  it.each([
    ['0', /^Enter a whole number from 1 to 100,000/],
    ['1,001', /^The lot has only 1,000 units/],
  ])('refuses a count of %s', async (text, expectedError) => {
    const app = await openCartons({ cartonSample: null });

    await drawCartons(app, text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('removes the cartons after a confirmation', async () => {
    const app = await openCartons();

    await app.press('Change cartons');
    await app.press('Remove the cartons');
    await pressInDialog(app, 'Remove');

    expect(getStoredSample(app)).toBeNull();
  });
});

describe('ticking', () => {
  it('counts a carton as opened', async () => {
    const { press } = await openCartons();

    await press(/^Carton 5,/, 'checkbox');

    expect(screen.getByText('Take 26 or 27 units from each · 1 opened')).toBeOnTheScreen();
  });

  it('is not offered on a completed inspection', async () => {
    await openCartons({ status: 'completed' });

    expect(screen.getByLabelText('Carton 2, 26 units, not opened')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Change cartons' })).toBeNull();
  });
});

describe('replacing', () => {
  it('replaces the carton that was long-pressed, and says so', async () => {
    const app = await openCartons();

    await app.user.longPress(screen.getByRole('checkbox', { name: /^Carton 2,/ }));
    await enterText('Carton to open instead', '9');
    await app.press('Replace');

    expect(await screen.findByText('Chosen by hand: 9 instead of 2')).toBeOnTheScreen();
    expect(getStoredNumbers(app)).toEqual([5, 7, 9]);
  });

  it('refuses a carton that was not drawn and a replacement that was', async () => {
    const { press } = await openCartons();

    await press('Change cartons');
    await press('Replace a carton');
    await enterText('Carton you cannot reach', '3');
    await enterText('Carton to open instead', '5');
    await press('Replace');

    expect(await screen.findByText('Carton 3 is not one of the cartons to open')).toBeOnTheScreen();
    expect(screen.getByText(/^Carton 5 is already on the list/)).toBeOnTheScreen();
  });
});

describe('after a header edit', () => {
  const shortfall = { lotSize: 27, level: 'III' };

  it('gives no unit counts while the cartons cannot hold the sample', async () => {
    await openCartons(shortfall);

    expect(screen.getByText('These cartons may not hold 20 units.')).toBeOnTheScreen();
    expect(screen.queryByText(/^Take|×/)).toBeNull();
  });

  it('adds the missing cartons to the stored ones', async () => {
    const app = await openCartons(shortfall);

    await app.press('Draw 4 more');

    expect(screen.getByText('Open 7 of 9 cartons')).toBeOnTheScreen();
    expect(getStoredNumbers(app)).toEqual(expect.arrayContaining([2, 5, 7]));
  });

  it('asks for a new count when cartons outnumber units', async () => {
    await openCartons({ lotSize: 8 });

    expect(screen.getByRole('button', { name: 'Change count' })).toBeOnTheScreen();
  });
});

describe('a draw of 2,000 cartons', () => {
  const numbers = Array.from({ length: 2000 }, (_, index) => index + 1);
  const cartonSample = buildSample(2000, numbers, 1000);

  it('renders only the page of the first unopened carton', async () => {
    await openCartons({ lotSize: 2000, cartonSample });

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(80);
    expect(screen.getByRole('checkbox', { name: /^Carton 1001,/ })).not.toBeChecked();
  });

  it('shows unopened cartons on the next page', async () => {
    const { press } = await openCartons({ lotSize: 2000, cartonSample });

    await press('Next cartons');

    expect(screen.queryByRole('checkbox', { name: /^Carton 1001,/ })).toBeNull();
    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });
});
