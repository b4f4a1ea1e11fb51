import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { DialogProvider, useDialog } from './DialogProvider';

const DELETE_OPTIONS = { title: 'Delete this defect?', confirmLabel: 'Delete' };

function renderDialogApi() {
  return renderHook(useDialog, { wrapper: DialogProvider }).result.current;
}

function openDialog<Result>(open: () => Promise<Result>) {
  let result!: Promise<Result>;
  act(() => {
    result = open();
  });
  return result;
}

describe('useDialog', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('on %s closes and resolves confirm with %s', async (name, expectedResult) => {
    const { confirm } = renderDialogApi();
    const result = openDialog(() => confirm(DELETE_OPTIONS));

    fireEvent.press(screen.getByRole('button', { name }));

    await expect(result).resolves.toBe(expectedResult);
    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  it('resolves choose with the value of the pressed action', async () => {
    const { choose } = renderDialogApi();
    const actions = [
      { value: 'merge', label: 'Add to it' },
      { value: 'separate', label: 'Keep separate' },
    ];
    const result = openDialog(() => choose({ title: 'Already logged', actions }));

    fireEvent.press(screen.getByRole('button', { name: 'Keep separate' }));

    await expect(result).resolves.toBe('separate');
  });

  it('confirms only the second of two requests from a double tap', async () => {
    const { confirm } = renderDialogApi();
    const results = [
      openDialog(() => confirm(DELETE_OPTIONS)),
      openDialog(() => confirm(DELETE_OPTIONS)),
    ];

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    await expect(Promise.all(results)).resolves.toEqual([false, true]);
  });
});
