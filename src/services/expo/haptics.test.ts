import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics');

beforeEach(() => {
  jest.mocked(selectionAsync).mockReset().mockResolvedValue();
  jest.mocked(notificationAsync).mockReset().mockResolvedValue();
});

describe('haptics.playEffect', () => {
  it('plays the selection feedback for selection', () => {
    haptics.playEffect('selection');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it.each(['success', 'warning'] as const)('plays the %s notification', (effect) => {
    haptics.playEffect(effect);

    expect(notificationAsync).toHaveBeenCalledWith(effect);
  });

  it('handles the rejection when the device cannot vibrate', () => {
    const rejection = Promise.reject(new Error('Haptics are unavailable'));
    const catchSpy = jest.spyOn(rejection, 'catch');
    jest.mocked(selectionAsync).mockReturnValue(rejection);

    haptics.playEffect('selection');

    expect(catchSpy).toHaveBeenCalledTimes(1);
  });
});
