import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

const COLUMN_COUNT = 4;
const UNIT_INDEXES = Array.from({ length: 12 }, (_, index) => index);
const SAMPLED_INDEXES = [1, 7, 8];
const UNIT_PITCH = 47;

/** A lot of twelve units, of which three are sampled. */
export function SampleIllustration(): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Svg aria-hidden width={181} height={134}>
      {UNIT_INDEXES.map((index) => {
        const isSampled = SAMPLED_INDEXES.includes(index);
        const x = (index % COLUMN_COUNT) * UNIT_PITCH;
        const y = Math.floor(index / COLUMN_COUNT) * UNIT_PITCH;
        return (
          <G key={index} transform={`translate(${x} ${y})`}>
            <Rect
              width={40}
              height={40}
              rx={10}
              fill={tones.primary.color}
              fillOpacity={isSampled ? 1 : 0.16}
            />
            {isSampled && (
              <Path
                d="M11 20.5l6.5 6.5L29 13.5"
                fill="none"
                stroke={colors.onTone}
                strokeWidth={3.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            )}
          </G>
        );
      })}
    </Svg>
  );
}
