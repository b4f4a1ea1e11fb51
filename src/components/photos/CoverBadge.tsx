import type { ReactElement } from 'react';

import { Badge } from '../Badge';

export function CoverBadge(): ReactElement {
  return <Badge label="Cover" tone="primary" icon="star" isSolid />;
}
