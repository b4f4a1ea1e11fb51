import { createCheck, type Check } from '../checks/check';
import { getCheckSummary, isOnHold } from '../checks/checkSummary';
import type { EarlierInspection, Inspection } from './inspection';
import type { InspectionForm, InspectionFormValues } from './inspectionForm';
import { getVerdict } from './verdict';

function getFormValues(inspection: Inspection): InspectionFormValues {
  return {
    title: inspection.title,
    supplier: inspection.supplier,
    reference: inspection.reference,
    buyer: inspection.buyer,
    factoryLocation: inspection.factoryLocation,
    inspectionDate: inspection.inspectionDate,
    lotSize: String(inspection.lotSize),
    inspectionType: inspection.inspectionType,
    level: inspection.level,
    aqlCritical: inspection.aqlCritical,
    aqlMajor: inspection.aqlMajor,
    aqlMinor: inspection.aqlMinor,
  };
}

/** Keeps the name and the measurement's nominal value and tolerances. */
function copyCheckWithoutFindings({ id, name, measurement }: Check): Check {
  return { ...createCheck(id, name), measurement: measurement && { ...measurement, readings: [] } };
}

/** Returns null unless the inspection is rejected or held for the buyer. */
export function getReinspectionOutcome(
  inspection: Inspection,
): EarlierInspection['outcome'] | null {
  const { outcome } = getVerdict(inspection);
  if (outcome === 'reject') return 'reject';
  return isOnHold(outcome, inspection.checks) ? 'hold' : null;
}

/** Holds all that a new inspection starts with, in case the record never reached storage. */
export function createHeaderForm(inspection: Inspection): InspectionForm {
  return {
    ...createDuplicateForm(inspection, inspection.inspectionDate),
    origin: 'existing',
    earlierInspection: inspection.earlierInspection,
  };
}

export function createDuplicateForm(
  inspection: Inspection,
  inspectionDate: string,
): InspectionForm {
  return {
    kind: 'inspection',
    origin: 'duplicate',
    values: { ...getFormValues(inspection), inspectionDate },
    checks: inspection.checks.map(copyCheckWithoutFindings),
    earlierInspection: null,
  };
}

/** Returns null unless the inspection is rejected or held for the buyer. */
export function createReinspectionForm(
  inspection: Inspection,
  inspectionDate: string,
): InspectionForm | null {
  const outcome = getReinspectionOutcome(inspection);
  if (!outcome) return null;
  return {
    ...createDuplicateForm(inspection, inspectionDate),
    origin: 'reinspection',
    earlierInspection: {
      inspectionId: inspection.id,
      reportNumber: inspection.reportNumber,
      inspectionDate: inspection.inspectionDate,
      outcome,
      defects: inspection.defects.map(({ description, severity, quantity }) => ({
        description,
        severity,
        quantity,
      })),
      failedCheckNames: getCheckSummary(inspection.checks).failedNames,
    },
  };
}
