import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, renderApp } from '../../../tests/support/renderApp';

async function openCalculator(lotSize) {
  const app = await renderApp();
  await app.press('Calculator', 'tab');
  if (lotSize) await app.user.type(screen.getByLabelText('Lot size'), lotSize);
  return app;
}

async function selectAql({ press }, aql) {
  await press(/^AQL, /);
  await press(aql, 'radio');
}

async function selectInspectionType({ press }, label) {
  await press(/^Inspection type/);
  await press(label, 'radio');
}

function stepMarker(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('the plan', () => {
  it('asks for a lot size without an error on first use', async () => {
    await openCalculator();

    expect(screen.getByText('Enter a lot size')).toBeOnTheScreen();
    expect(screen.queryByText(/^Enter a whole number/)).toBeNull();
  });

  it('follows a change of level', async () => {
    const { press } = await openCalculator('1,000');

    await press('III', 'radio');

    expect(screen.getByText('Code letter K')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sample size (n): 125 of 1,000 units')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accept (Ac): 7 or fewer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reject (Re): 8 or more')).toBeOnTheScreen();
  });

  it('disappears when the lot size becomes invalid', async () => {
    const { user } = await openCalculator('12');

    await user.type(screen.getByLabelText('Lot size'), '.5');

    expect(screen.getByText('Enter a whole number, without a decimal point')).toBeOnTheScreen();
    expect(screen.queryByText('Sample size (n)')).toBeNull();
  });

  it.each(['1', '1,', '1,20'])('shows no error while %s is being typed', async (text) => {
    const { user } = await openCalculator();

    await user.type(screen.getByLabelText('Lot size'), text, { skipBlur: true });

    expect(screen.queryByText(/^(Enter a whole number|Group digits)/)).toBeNull();
  });

  it('refuses an unfinished lot size when the field loses the focus', async () => {
    await openCalculator('1');

    expect(screen.getByText('Enter a whole number from 2 to 10,000,000')).toBeOnTheScreen();
  });

  it('explains the arrow and the cap at 100% inspection', async () => {
    await selectAql(await openCalculator('5'), '0.10');

    expect(screen.getByText('The plan asks for 125 units, more than the lot.')).toBeOnTheScreen();
    expect(
      screen.getByText('Letter A has no plan at AQL 0.10. The table’s arrow leads to letter K.'),
    ).toBeOnTheScreen();
  });

  it('explains the gap on reduced inspection', async () => {
    await selectInspectionType(await openCalculator('1000'), 'Reduced');

    expect(screen.getByText(/^A count of 3 or 4 also accepts the lot/)).toBeOnTheScreen();
  });

  it('says to count defects when the AQL is above 10', async () => {
    await selectAql(await openCalculator('1000'), '15');

    expect(screen.getByText(/^Count every defect, not units/)).toBeOnTheScreen();
  });

  it('is the same after a relaunch', async () => {
    const app = await openCalculator('1000');
    await selectInspectionType(app, 'Tightened');
    await selectAql(app, '4.0');
    await flushUpdates();

    await app.relaunch();
    await app.press('Calculator', 'tab');

    expect(screen.getByLabelText('Lot size')).toHaveDisplayValue('1000');
    expect(screen.getByLabelText('Accept (Ac): 5 or fewer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Inspection type, Tightened' })).toBeOnTheScreen();
  });
});

describe('help', () => {
  it('shows the plan of each value in the AQL picker', async () => {
    const { press } = await openCalculator('1000');

    await press('AQL, 2.5');

    expect(screen.getByRole('radio', { name: '0.10' })).toHaveTextContent(/n 125 · 0\/1$/);
  });

  it('explains the inspection levels', async () => {
    const { press } = await openCalculator();

    await press('About inspection levels');

    expect(screen.getByText(/^The usual choice/)).toBeOnTheScreen();
  });
});

describe('risk', () => {
  it('gives the sentence and the rates that pass 95% and 10% of the time', async () => {
    await openCalculator('1000');

    expect(screen.getByText('A 5% defective lot passes 79% of the time')).toBeOnTheScreen();
    expect(screen.getByText('3.3% defective')).toBeOnTheScreen();
    expect(screen.getByText('11.3% defective')).toBeOnTheScreen();
  });

  it.each([
    ['increment', 'A 5.5% defective lot passes 72% of the time'],
    ['decrement', 'A 4.5% defective lot passes 85% of the time'],
  ])('moves the marker one step on a screen reader’s %s', async (actionName, text) => {
    await openCalculator('1000');

    stepMarker(actionName);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text });
  });

  it('stops the marker at the end of the axis when it is dragged past it', async () => {
    await openCalculator('1000');
    fireEvent(screen.getByRole('adjustable'), 'layout', {
      nativeEvent: { layout: { width: 326 } },
    });
    await flushUpdates();

    act(() =>
      fireGestureHandler(getByGestureTestId('risk-marker-drag'), [
        { x: 100 },
        { x: 120 },
        { x: 400 },
      ]),
    );

    expect(screen.getByText('A 16% defective lot passes 1% of the time')).toBeOnTheScreen();
  });

  it('has no curve at 100% inspection', async () => {
    await selectAql(await openCalculator('5'), '0.10');

    expect(screen.queryByRole('adjustable')).toBeNull();
  });
});

describe('Start inspection with this plan', () => {
  it('fills the editor and gives the AQL to the major class', async () => {
    const app = await openCalculator('1000');
    await app.press('III', 'radio');
    await selectAql(app, '1.0');
    await selectInspectionType(app, 'Tightened');

    await app.press('Start inspection with this plan');

    expect(screen.getByText(/AQL is set for major defects/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Major, AQL 1.0' })).toBeOnTheScreen();
    expect(screen.getByText('n 125 · Ac 2 · Re 3')).toBeOnTheScreen();
  });

  it('asks for the lot size when it is empty', async () => {
    const { press } = await openCalculator();

    await press('Start inspection with this plan');

    expect(screen.getByText('Enter a whole number from 2 to 10,000,000')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('leads back to the list after Save', async () => {
    const { press, user } = await openCalculator('1000');
    await press('Start inspection with this plan');
    await user.type(screen.getByLabelText('Title'), 'Mugs');
    await press('Save');

    await press('Back');

    expect(screen.getByRole('tab', { name: 'Inspections' })).toBeSelected();
    expect(screen.getByRole('button', { name: /^Mugs/ })).toBeOnTheScreen();
  });
});
