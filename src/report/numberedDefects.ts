import type { Defect } from '../domain/defects/defect';
import { SEVERITIES } from '../domain/inspection/severity';
import type { ClassResult, Verdict } from '../domain/inspection/verdict';

export interface NumberedDefect extends Defect {
  number: number;
  /** Null for an unclassified defect. */
  classResult: ClassResult | null;
}

function getSeverityRank({ severity }: Defect): number {
  return severity ? SEVERITIES.indexOf(severity) : SEVERITIES.length;
}

/** Numbers the defects from the most serious and most frequent. Unclassified ones come last. */
export function getNumberedDefects(defects: readonly Defect[], verdict: Verdict): NumberedDefect[] {
  return [...defects]
    .sort(
      (first, second) =>
        getSeverityRank(first) - getSeverityRank(second) || second.quantity - first.quantity,
    )
    .map((defect, index) => ({
      ...defect,
      number: index + 1,
      classResult:
        verdict.classResults.find(({ severity }) => severity === defect.severity) ?? null,
    }));
}
