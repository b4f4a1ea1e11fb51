import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ToastProvider, useToast } from './ToastProvider';

function renderToastApi() {
  return renderHook(useToast, { wrapper: ToastProvider }).result.current;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useToast', () => {
  it('announces the message to a screen reader', () => {
    const { showToast } = renderToastApi();

    act(() => showToast({ message: 'Chip on rim: now 6' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Chip on rim: now 6');
  });

  it('runs the action and closes on a press', () => {
    const { showToast } = renderToastApi();
    const onPress = jest.fn();
    act(() => showToast({ message: 'Added', action: { label: 'Undo', onPress } }));

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Added')).toBeNull();
  });

  it('gives a replacing toast its own four seconds', () => {
    const { showToast } = renderToastApi();
    act(() => showToast({ message: 'First' }));
    act(() => jest.advanceTimersByTime(3000));
    act(() => showToast({ message: 'Second' }));

    act(() => jest.advanceTimersByTime(3999));
    expect(screen.getByText('Second')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(1));
    expect(screen.queryByText('Second')).toBeNull();
  });
});
