import type { ReactElement } from 'react';

import { formatSeverity, SEVERITY_LABELS, type Severity } from '../domain/inspection/severity';
import { Badge } from './Badge';

export function SeverityBadge({ severity }: { severity: Severity | null }): ReactElement {
  if (severity === null)
    return <Badge label={formatSeverity(severity)} tone="warning" icon="alert-circle" />;
  return <Badge label={SEVERITY_LABELS[severity]} tone={severity} />;
}
