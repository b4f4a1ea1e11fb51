import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/renderApp';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';

async function openTable(inputs) {
  const calculatorInputs = { ...DEFAULT_SETTINGS.calculatorInputs, ...inputs };
  const app = await renderApp({ settings: { ...DEFAULT_SETTINGS, calculatorInputs } });
  await app.press('Calculator', 'tab');
  await app.press('Show in the table');
  return app;
}

function getHighlightedLabels() {
  return screen.getAllByLabelText(/\. (Your|On the)/).map(({ props }) => props['aria-label']);
}

describe('SamplingTableScreen', () => {
  it('marks one cell when it holds a plan', async () => {
    await openTable({ lotSizeText: '1000' });

    expect(getHighlightedLabels()).toEqual(['Letter J, AQL 2.5: Ac 5, Re 6. Your result']);
  });

  it('marks the cell, the path and the plan of a down arrow', async () => {
    await openTable({ lotSizeText: '1000', aql: '0.25', inspectionType: 'tightened', level: 'I' });

    expect(getHighlightedLabels()).toEqual([
      'Letter G, AQL 0.25: arrow down. Your cell',
      'Letter H, AQL 0.25: arrow down. On the arrow’s path',
      'Letter J, AQL 0.25: Ac 0, Re 1. Your result',
    ]);
  });

  it('marks the cell, the path and the plan of an up arrow', async () => {
    await openTable({ lotSizeText: '1000', aql: '40' });

    expect(getHighlightedLabels()).toEqual([
      'Letter G, AQL 40: Ac 21, Re 22. Your result',
      'Letter H, AQL 40: arrow up. On the arrow’s path',
      'Letter J, AQL 40: arrow up. Your cell',
    ]);
  });

  it('gives the printed n and the cap at 100% inspection', async () => {
    await openTable({ lotSizeText: '5', aql: '0.10' });

    expect(screen.getByText('n 125 · Ac 0 · Re 1')).toBeOnTheScreen();
    expect(screen.getByText(/The lot has 5 units, so inspect 100%/)).toBeOnTheScreen();
  });

  it('marks the code letter in the first table', async () => {
    const { press } = await openTable({ lotSizeText: '600000' });

    await press('1. Letter', 'tab');

    expect(getHighlightedLabels()).toEqual(['Lot 500,001 and over, level II: Q. Your result']);
  });
});
