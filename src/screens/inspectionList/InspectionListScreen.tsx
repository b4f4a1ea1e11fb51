import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SampleIllustration } from './SampleIllustration';

export function InspectionListScreen(): ReactElement {
  return (
    <ScrollScreen>
      <EmptyState
        illustration={<SampleIllustration />}
        title="No inspections yet"
        message="Enter a lot size to get your sample, log what you find, and share a PDF before you leave the factory."
      />
    </ScrollScreen>
  );
}
