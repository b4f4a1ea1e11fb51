import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker() {
  const callbacks = { onSelect: jest.fn(), onCancel: jest.fn() };
  const view = render(<AndroidDatePicker value="2026-03-01" {...callbacks} />);
  return { ...callbacks, view, dialog: jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0] };
}

beforeEach(() => jest.clearAllMocks());

describe('AndroidDatePicker', () => {
  it('opens the date dialog at value in local time', () => {
    expect(renderPicker().dialog).toMatchObject({ mode: 'date', value: new Date(2026, 2, 1) });
  });

  it('selects the local calendar date when the dialog is confirmed', () => {
    const { dialog, onSelect } = renderPicker();

    dialog.onValueChange!({} as never, new Date(2026, 2, 9, 23, 59));

    expect(onSelect).toHaveBeenCalledWith('2026-03-09');
  });

  it('cancels when the dialog is dismissed', () => {
    const { dialog, onCancel } = renderPicker();

    dialog.onDismiss!();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('cancels when the dialog cannot open', () => {
    const { dialog, onCancel } = renderPicker();

    dialog.onError!(new Error('E_NO_ACTIVITY'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('keeps the open dialog and calls the new callback when its parent renders again', () => {
    const { view, dialog } = renderPicker();
    const onSelect = jest.fn();

    view.rerender(
      <AndroidDatePicker value="2026-03-01" onSelect={onSelect} onCancel={jest.fn()} />,
    );
    dialog.onValueChange!({} as never, new Date(2026, 2, 9));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onSelect).toHaveBeenCalledWith('2026-03-09');
  });

  it('closes the dialog when it is unmounted', () => {
    renderPicker().view.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
