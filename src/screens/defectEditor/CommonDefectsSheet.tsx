import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Sheet, type SheetHandle } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import type { Inspection } from '../../domain/inspection/inspection';
import {
  guessProductType,
  PRODUCT_TYPES,
  type ProductType,
} from '../../domain/suggestions/productTypes';
import { sizes, spacing } from '../../theme';

interface CommonDefectsSheetProps {
  inspection: Inspection;
  onSelect: (description: string) => void;
  onClose: () => void;
}

export function CommonDefectsSheet({
  inspection,
  onSelect,
  onClose,
}: CommonDefectsSheetProps): ReactElement {
  const sheetRef = useRef<SheetHandle>(null);
  const [likelyType] = useState(() => guessProductType(inspection));
  const [expandedType, setExpandedType] = useState<ProductType | null>(likelyType);
  const productTypes = [...new Set([likelyType, ...PRODUCT_TYPES])];

  return (
    <Sheet ref={sheetRef} isOpen title="Common defects" onClose={onClose}>
      <View>
        {productTypes.map((productType) => {
          const { name, descriptions } = productType;
          const isExpanded = productType === expandedType;
          return (
            <View key={name}>
              <Divider />
              <Touchable
                aria-label={name}
                aria-expanded={isExpanded}
                onPress={() => setExpandedType(isExpanded ? null : productType)}
                style={styles.header}
              >
                <AppText weight="semibold" style={styles.name}>
                  {name}
                </AppText>
                <Icon
                  name={isExpanded ? 'chevron-up' : 'chevron-down'}
                  size={18}
                  tone="secondary"
                />
              </Touchable>
              {isExpanded && (
                <View role="group" aria-label={name} style={styles.chips}>
                  {descriptions.map((description) => (
                    <Chip
                      key={description}
                      label={description}
                      numberOfLines={2}
                      onPress={() => {
                        onSelect(description);
                        sheetRef.current?.slideDown();
                      }}
                    />
                  ))}
                </View>
              )}
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.control },
  name: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: 2,
    paddingBottom: spacing.md,
  },
});
