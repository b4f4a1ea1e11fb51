import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetHandle, type SheetProps } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A list of actions. It closes before it runs one. */
export function MenuSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: readonly MenuAction[] }): ReactElement {
  const sheetRef = useRef<SheetHandle>(null);
  return (
    <Sheet {...sheetProps} ref={sheetRef}>
      <View style={styles.list}>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            accessibilityLabel={label}
            icon={icon}
            tone={isDestructive ? 'critical' : 'default'}
            hasChevron={false}
            onPress={() => sheetRef.current?.slideDown(onPress)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
});
