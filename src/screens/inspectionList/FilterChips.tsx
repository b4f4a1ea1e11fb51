import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import {
  INSPECTION_FILTERS,
  type InspectionFilter,
} from '../../domain/inspection/inspectionFilter';
import { VERDICT_LABELS } from '../../domain/inspection/verdict';

const FILTER_LABELS: Record<InspectionFilter, string> = {
  all: 'All',
  draft: 'Draft',
  accept: VERDICT_LABELS.accept,
  reject: VERDICT_LABELS.reject,
};

interface FilterChipsProps {
  value: InspectionFilter;
  onChange: (filter: InspectionFilter) => void;
}

export function FilterChips({ value, onChange }: FilterChipsProps): ReactElement {
  return (
    <ChipRow label="Filter" isRadioGroup>
      {INSPECTION_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={FILTER_LABELS[filter]}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
