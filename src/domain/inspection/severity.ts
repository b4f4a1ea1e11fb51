/** Ordered from the most serious. */
export const SEVERITIES = ['critical', 'major', 'minor'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const SEVERITY_LABELS: Record<Severity, string> = {
  critical: 'Critical',
  major: 'Major',
  minor: 'Minor',
};

export function formatSeverity(severity: Severity | null): string {
  return severity ? SEVERITY_LABELS[severity] : 'Unclassified';
}
