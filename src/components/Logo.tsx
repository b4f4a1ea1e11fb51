import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { fixedColors } from '../theme';

export function Logo({ size = 30 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Rect width={32} height={32} rx={8} fill={fixedColors.logoBackground} />
      <Rect x={7} y={7} width={8} height={8} rx={2} fill={fixedColors.logoSquare} />
      <Rect x={7} y={17} width={8} height={8} rx={2} fill={fixedColors.logoSquare} />
      <Rect x={17} y={17} width={8} height={8} rx={2} fill={fixedColors.logoSquare} />
      <Path
        d="M17.8 11l2.6 2.6 5-6"
        fill="none"
        stroke={fixedColors.logoTick}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
