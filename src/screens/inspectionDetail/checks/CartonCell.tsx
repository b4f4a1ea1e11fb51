import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { Carton } from '../../../domain/cartons/cartonSample';
import { formatCount } from '../../../domain/text/numbers';
import { radius, sizes, spacing, useTheme } from '../../../theme';

export interface CartonHandlers {
  onToggle: (carton: Carton) => void;
  onReplace: (carton: Carton) => void;
}

interface CartonCellProps {
  carton: Carton;
  unitCount: number | undefined;
  /** Null if the carton is read-only. */
  handlers: CartonHandlers | null;
}

export function CartonCell({ carton, unitCount, handlers }: CartonCellProps): ReactElement {
  const { color, tint } = useTheme().tones.primary;
  const { number, isOpened } = carton;
  const tone = isOpened ? 'onTone' : 'primary';
  const label = `Carton ${number}${unitCount === undefined ? '' : `, ${formatCount(unitCount, 'unit')}`}`;
  const style = [styles.cell, { backgroundColor: isOpened ? color : tint }];
  const content = (
    <>
      <AppText weight="bold" tone={tone} isTabular>
        {number}
      </AppText>
      <View style={styles.details}>
        {isOpened && <Icon name="checkmark-sharp" size={12} tone={tone} />}
        {unitCount !== undefined && (
          <AppText weight="medium" tone={tone} style={styles.unitCount}>
            {`×${unitCount}`}
          </AppText>
        )}
      </View>
    </>
  );

  if (!handlers) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${label}, ${isOpened ? 'opened' : 'not opened'}`}
        style={style}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isOpened}
      onPress={() => handlers.onToggle(carton)}
      onLongPress={() => handlers.onReplace(carton)}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
  details: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  unitCount: { fontSize: 11, lineHeight: 14 },
});
