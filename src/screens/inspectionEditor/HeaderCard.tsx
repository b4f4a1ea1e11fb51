import { useMemo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { DateField } from '../../components/DateField';
import {
  createSupplierIndex,
  getSupplierSuggestions,
} from '../../domain/suggestions/supplierSuggestions';
import { useAppState } from '../../providers/AppStoreProvider';
import { spacing } from '../../theme';
import type { InspectionFormApi } from './formTypes';
import { ShortTextField } from './ShortTextField';

function SupplierSuggestions({ form }: { form: InspectionFormApi }): ReactElement | null {
  const inspections = useAppState((state) => state.inspections);
  const supplierIndex = useMemo(() => createSupplierIndex(inspections), [inspections]);
  const supplier = useWatch({ control: form.control, name: 'supplier' });
  const suggestions = getSupplierSuggestions(supplierIndex, supplier);
  if (suggestions.length === 0) return null;
  return (
    <ChipRow label="Earlier suppliers">
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          onPress={() => form.setValue('supplier', suggestion, { shouldValidate: true })}
        />
      ))}
    </ChipRow>
  );
}

export function HeaderCard({ form }: { form: InspectionFormApi }): ReactElement {
  const { field: date } = useController({ control: form.control, name: 'inspectionDate' });
  return (
    <Card style={styles.card}>
      <ShortTextField
        form={form}
        name="title"
        label="Title"
        placeholder="Product or order"
        autoCapitalize="sentences"
        nextName="supplier"
      />
      <View style={styles.supplier}>
        <ShortTextField
          form={form}
          name="supplier"
          label="Supplier"
          placeholder="Optional"
          nextName="reference"
        />
        <SupplierSuggestions form={form} />
      </View>
      <View style={styles.row}>
        <ShortTextField
          form={form}
          name="reference"
          label="Product / PO"
          placeholder="Optional"
          nextName="lotSize"
          style={styles.reference}
        />
        <DateField
          label="Inspection date"
          value={date.value}
          onChange={date.onChange}
          style={styles.date}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  supplier: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  reference: { flexGrow: 1, flexBasis: 140 },
  date: { flexGrow: 1, minWidth: 140 },
});
