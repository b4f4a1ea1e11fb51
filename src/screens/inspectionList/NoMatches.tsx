import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { InspectionFilter } from '../../domain/inspection/inspectionFilter';

const TITLE = 'No matching inspections';

const FILTER_SUBJECTS: Record<InspectionFilter, string> = {
  all: 'inspection',
  draft: 'draft',
  accept: 'accepted lot',
  reject: 'rejected lot',
};

interface NoMatchesProps {
  query: string;
  filter: InspectionFilter;
  onClear: () => void;
}

export function NoMatches({ query, filter, onClear }: NoMatchesProps): ReactElement {
  useAnnouncement(TITLE);
  const subject = FILTER_SUBJECTS[filter];
  const message = query.trim()
    ? `No ${subject} has “${query.trim()}” in its title, supplier or PO.`
    : `There are no ${subject}s on this phone.`;
  return (
    <EmptyState icon="search-outline" title={TITLE} message={message}>
      <Button label="Show all inspections" variant="link" onPress={onClear} />
    </EmptyState>
  );
}
