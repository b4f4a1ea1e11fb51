import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { darkTheme, ThemeContext } from '../../theme';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker() {
  const callbacks = { onSelect: jest.fn(), onCancel: jest.fn() };
  render(
    <ThemeContext value={darkTheme}>
      <IosDatePicker value="2026-03-01" {...callbacks} />
    </ThemeContext>,
  );
  return callbacks;
}

function pickDate(date: Date) {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
}

describe('IosDatePicker', () => {
  it("shows an inline calendar at value in local time, in the app's theme", () => {
    renderPicker();

    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      mode: 'date',
      display: 'inline',
      value: new Date(2026, 2, 1),
      themeVariant: 'dark',
      accentColor: '#65b7f3',
    });
  });

  it('selects only the last picked date when Done is pressed', () => {
    const { onSelect } = renderPicker();
    pickDate(new Date(2026, 3, 1));
    pickDate(new Date(2026, 3, 9, 23, 59));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect.mock.calls).toEqual([['2026-04-09']]);
  });

  it('selects nothing when Cancel is pressed', () => {
    const { onSelect, onCancel } = renderPicker();
    pickDate(new Date(2026, 3, 9));

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onSelect).not.toHaveBeenCalled();
  });
});
