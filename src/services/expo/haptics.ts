import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticEffect, Haptics } from '../types';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  playEffect(effect) {
    // The screen shows the same event, so a failed vibration is not an error.
    EFFECT_PLAYERS[effect]().catch(() => undefined);
  },
};
