import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '../theme';
import { getForegroundColor, type ForegroundTone } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ForegroundTone;
}

/** Decorative: the text or control beside it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps): ReactElement {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(theme, tone)} />;
}
