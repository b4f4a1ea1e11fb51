import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildDefect, buildPhoto } from '../../../tests/builders/inspectionBuilders';
import { MUGS_CARD, openMugs, pressInDialog } from '../../../tests/support/inspectorSteps';
import { findDialog, flushUpdates } from '../../../tests/support/renderApp';
import { createCheck } from '../../domain/checks/check';

const INCREMENT_LABEL = 'Add one to Chip on rim';

const getVerdictBand = () => within(screen.getByTestId('verdict'));

describe('summary', () => {
  it('shows each count against its Re', async () => {
    await openMugs({ defects: [buildDefect({ quantity: 3 })] });

    expect(screen.getByLabelText('Major: 3 found. Reject at 6')).toBeOnTheScreen();
  });

  it('says how many to pull and where a smaller sample ends', async () => {
    await openMugs({ lotSize: 60 });

    expect(screen.getByText('Pull 20 of 60')).toBeOnTheScreen();
    expect(screen.getByText('Count minor defects on the first 13')).toBeOnTheScreen();
  });

  it('marks a critical defect as not counted when critical is not inspected', async () => {
    await openMugs({ aqlCritical: 'none', defects: [buildDefect({ severity: 'critical' })] });

    expect(screen.getByText('Not counted')).toBeOnTheScreen();
    expect(screen.getByText(/1 critical defect was found but not counted/)).toBeOnTheScreen();
  });

  it('warns when more units are counted than the sample has', async () => {
    await openMugs({ defects: [buildDefect({ quantity: 81 })] });

    expect(screen.getByText(/81 units are counted as major.*only 80/)).toBeOnTheScreen();
  });

  it('shows Hold for buyer beside Accept when a check failed', async () => {
    const checks = [{ ...createCheck('packing', 'Packing'), result: 'fail' }];

    await openMugs({ status: 'completed', checks });

    expect(getVerdictBand().getByText('Accept')).toBeOnTheScreen();
    expect(screen.getByText('Hold for buyer')).toBeOnTheScreen();
    expect(screen.getByText('Packing failed.')).toBeOnTheScreen();
  });
});

describe('+1', () => {
  it('counts each of five taps in one frame and stores them', async () => {
    const app = await openMugs({ defects: [buildDefect({ severity: 'minor' })] });
    const button = screen.getByRole('button', { name: INCREMENT_LABEL });

    for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) fireEvent.press(button);
    await flushUpdates();
    await app.relaunch();
    await app.press(MUGS_CARD);

    expect(screen.getByText('× 6')).toBeOnTheScreen();
  });

  it('restores the quantity on Undo', async () => {
    const { press } = await openMugs({ defects: [buildDefect({ quantity: 2 })] });

    await press(INCREMENT_LABEL);
    await press('Undo');

    expect(screen.getByText('× 2')).toBeOnTheScreen();
  });

  it('stops at 999', async () => {
    const { press } = await openMugs({ defects: [buildDefect({ quantity: 999 })] });

    await press(INCREMENT_LABEL);

    expect(screen.getByText('× 999')).toBeOnTheScreen();
    expect(screen.getByText('A defect’s quantity stops at 999')).toBeOnTheScreen();
  });

  it('keeps the order of the rows', async () => {
    const defects = [buildDefect({ description: 'Scratch' }), buildDefect()];
    const { press } = await openMugs({ defects });

    await press(INCREMENT_LABEL);

    const [first, second] = screen.getAllByRole('button', { name: /^Add one to/ });
    expect(first).toHaveAccessibleName('Add one to Scratch');
    expect(second).toHaveAccessibleName(INCREMENT_LABEL);
  });

  it('repeats the counting note of a smaller sample', async () => {
    const defects = [buildDefect({ severity: 'minor' })];
    const { press } = await openMugs({ lotSize: 60, aqlMinor: '6.5', defects });

    await press(INCREMENT_LABEL);

    expect(
      screen.getByText('Chip on rim: now 2. Count minor defects on the first 13'),
    ).toBeOnTheScreen();
  });

  it('speaks the verdict and plays a warning when the lot becomes rejected', async () => {
    const { press, device } = await openMugs({ defects: [buildDefect({ quantity: 5 })] });

    await press(INCREMENT_LABEL);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Verdict: Reject. 6 major found; the limit is 5',
    );
    expect(device.hapticEffects).toEqual(['selection', 'warning']);
  });
});

describe('completing', () => {
  it('asks whether the whole sample was inspected before Accept', async () => {
    const { press } = await openMugs();

    await press('Mark complete');

    const dialog = await findDialog();
    expect(dialog.getByText('Complete as Accept?')).toBeOnTheScreen();
    expect(dialog.getByText(/Did you inspect all 80 units/)).toBeOnTheScreen();
  });

  it('stays pending when the confirmation is cancelled', async () => {
    const app = await openMugs();

    await app.press('Mark complete');
    await pressInDialog(app, 'Cancel');

    expect(getVerdictBand().getByText('Pending')).toBeOnTheScreen();
  });

  it('removes every editing control once completed', async () => {
    const app = await openMugs({ defects: [buildDefect()] });

    await app.press('Mark complete');
    await pressInDialog(app, 'Yes, complete');

    expect(getVerdictBand().getByText('Accept')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add|^Edit/ })).toBeNull();
  });

  it('returns to a draft on Reopen', async () => {
    const { press } = await openMugs({ status: 'completed' });

    await press('Reopen');

    expect(await screen.findByRole('button', { name: 'Add defect' })).toBeOnTheScreen();
  });

  it('says that Reopen removes the signatures before it does', async () => {
    const signer = { name: 'Factory manager', signature: [[{ x: 0.5, y: 0.5 }]] };
    const signedAt = '2027-01-11T02:00:00.000Z';
    const signOff = { inspector: signer, factory: signer, factoryComment: '', signedAt };
    const { press } = await openMugs({ status: 'completed', signOff });

    await press('Reopen');

    expect((await findDialog()).getByText('Reopen and remove the signatures?')).toBeOnTheScreen();
    expect(getVerdictBand().getByText('Accept')).toBeOnTheScreen();
  });
});

describe('camera first', () => {
  it('opens the editor with the photo', async () => {
    const { press } = await openMugs();

    await press('Add defect with photo');

    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  });

  it('stays on the detail screen and leaves no snapshot when the camera is cancelled', async () => {
    const { press, device, relaunch } = await openMugs();
    device.pickerResults.push('cancel');

    await press('Add defect with photo');
    await flushUpdates();
    expect(screen.getByRole('button', { name: 'Mark complete' })).toBeOnTheScreen();
    await relaunch();

    expect(screen.getByRole('button', { name: 'New inspection' })).toBeOnTheScreen();
  });

  it('opens the editor with the permission message when the camera is denied', async () => {
    const { press, device } = await openMugs();
    device.permissions.camera = false;

    await press('Add defect with photo');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });
});

describe('menu', () => {
  it('deletes the inspection with its photos and returns to the list', async () => {
    const app = await openMugs({ defects: [buildDefect({ photos: [buildPhoto()] })] });

    await app.press('More actions');
    await app.press('Delete');
    await pressInDialog(app, 'Delete');

    expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
    expect(app.device.listFilePaths()).toEqual([]);
  });

  it('does not offer Re-inspect for an accepted lot', async () => {
    const { press } = await openMugs({ status: 'completed' });

    await press('More actions');

    expect(screen.queryByRole('button', { name: 'Re-inspect' })).toBeNull();
  });

  it('lists the earlier defects on a re-inspection and links back', async () => {
    const { press } = await openMugs({
      status: 'completed',
      defects: [buildDefect({ quantity: 6 })],
    });

    await press('More actions');
    await press('Re-inspect');
    await press('Save');
    expect(await screen.findByText('Chip on rim × 6')).toBeOnTheScreen();
    await press(/Re-inspection of LM-270111/);

    expect(getVerdictBand().getByText('Reject')).toBeOnTheScreen();
  });
});
