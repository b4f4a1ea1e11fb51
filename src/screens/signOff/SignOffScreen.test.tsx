import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildDefect, buildInspection } from '../../../tests/builders/inspectionBuilders';
import {
  enterText,
  getStoredInspections,
  MUGS_CARD,
  openMugs,
  pressInDialog,
} from '../../../tests/support/inspectorSteps';
import {
  changeAppState,
  findDialog,
  flushUpdates,
  renderApp,
} from '../../../tests/support/renderApp';
import { createCheck } from '../../domain/checks/check';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';

const expectedSignature = [
  [
    { x: 0.1, y: 0.5 },
    { x: 0.5, y: 0.2 },
  ],
];

async function openSignOff(overrides = {}, inspectorName = 'Lead inspector') {
  const settings = { ...DEFAULT_SETTINGS, inspectorName };
  const app = await renderApp({ inspections: [buildInspection(overrides)], settings });
  await app.press(MUGS_CARD);
  await app.press('Mark complete');
  await pressInDialog(app, 'Complete with signatures');
  return app;
}

/** Before its first layout the pad measures 600 x 300. */
async function drawSignature({ press, user }, role, closeLabel = 'Done') {
  await press(`Sign as ${role}`);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-draw'), [
      { state: State.BEGAN, x: 60, y: 150 },
      { state: State.ACTIVE, x: 60, y: 150 },
      { x: 300, y: 60 },
      { state: State.END, x: 300, y: 60 },
    ]),
  );
  const pad = within(screen.getByTestId('signature-pad'));
  await user.press(pad.getByRole('button', { name: closeLabel }));
}

async function completeForm({ press }) {
  await press('Complete inspection');
  await flushUpdates();
}

describe('summary', () => {
  it('shows the verdict that completing will give, with the findings', async () => {
    const checks = [{ ...createCheck('packing', 'Packing'), result: 'fail' }];

    await openSignOff({ checks, defects: [buildDefect({ quantity: 3 })] });

    expect(screen.getByText('Accept')).toBeOnTheScreen();
    expect(screen.getByText('Hold for buyer')).toBeOnTheScreen();
    expect(screen.getByText('Chip on rim × 3')).toBeOnTheScreen();
  });

  it('lists the defects after the tenth on request', async () => {
    const { press } = await openSignOff({
      defects: Array.from({ length: 12 }, () => buildDefect()),
    });

    await press('Show all 12 defects');

    expect(screen.getAllByText('Chip on rim × 1')).toHaveLength(12);
  });
});

describe('signing', () => {
  it('completes the inspection with both names, signatures and the comment', async () => {
    const app = await openSignOff();

    await drawSignature(app, 'inspector');
    await enterText('Representative’s name', 'Factory manager');
    await enterText('Factory comment', 'We will repack.');
    await drawSignature(app, 'factory');
    await completeForm(app);

    expect(screen.getByText('Both parties signed')).toBeOnTheScreen();
    expect(getStoredInspections(app)[0]).toMatchObject({
      status: 'completed',
      signOff: {
        inspector: { name: 'Lead inspector', signature: expectedSignature },
        factory: { name: 'Factory manager', signature: expectedSignature },
        factoryComment: 'We will repack.',
      },
    });
  });

  it('needs the inspector’s name, and a name for the factory’s signature', async () => {
    const app = await openSignOff({}, '');

    await drawSignature(app, 'factory');
    await completeForm(app);

    expect(screen.getByText('Enter the inspector’s name')).toBeOnTheScreen();
    expect(screen.getByText(/^Enter the name of the person who signs/)).toBeOnTheScreen();
  });

  it('asks before completing without the factory’s signature', async () => {
    const app = await openSignOff();
    await drawSignature(app, 'inspector');

    await completeForm(app);
    expect(
      (await findDialog()).getByText('Complete without the factory’s signature?'),
    ).toBeOnTheScreen();
    await pressInDialog(app, 'Complete');

    expect(screen.getByText('One party signed')).toBeOnTheScreen();
  });

  it('keeps no stroke when the pad is cancelled', async () => {
    const app = await openSignOff();

    await drawSignature(app, 'inspector', 'Cancel');

    expect(screen.getByRole('button', { name: 'Sign as inspector' })).toBeOnTheScreen();
  });

  it('removes a signature with Clear', async () => {
    const app = await openSignOff();
    await drawSignature(app, 'inspector');

    await app.press('Inspector’s signature');
    await app.press('Clear signature');
    await app.press('Done');

    expect(screen.getByRole('button', { name: 'Sign as inspector' })).toBeOnTheScreen();
  });

  it('leaves the inspection a draft on Cancel', async () => {
    const { press } = await openSignOff();

    await press('Cancel');

    expect(await screen.findByRole('button', { name: 'Mark complete' })).toBeOnTheScreen();
  });

  it('returns with the signature after a kill', async () => {
    const app = await openSignOff();
    await drawSignature(app, 'inspector');

    await changeAppState('background');
    await app.relaunch();

    expect(await screen.findByRole('button', { name: 'Inspector’s signature' })).toBeOnTheScreen();
  });
});

describe('a completed inspection', () => {
  it('shows who signed and the factory’s comment', async () => {
    const signOff = {
      inspector: { name: 'Lead inspector', signature: expectedSignature },
      factory: { name: 'Factory manager', signature: [] },
      factoryComment: 'We disagree.',
      signedAt: '2027-01-11T02:00:00.000Z',
    };
    const { press } = await openMugs({ status: 'completed', signOff });

    await press(/^Sign-off/);

    expect(screen.getByLabelText('Inspector’s signature')).toBeOnTheScreen();
    expect(screen.getByText('Not signed')).toBeOnTheScreen();
    expect(screen.getByText('We disagree.')).toBeOnTheScreen();
  });
});
