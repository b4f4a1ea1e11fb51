import dayjs from 'dayjs';

import type { Check } from '../checks/check';
import { getCodeLetter } from '../sampling/samplingPlan';
import type { SignOff } from '../signOff/signOff';
import type { EarlierInspection, Inspection, InspectionHeader } from './inspection';
import type { Refusal } from './refusal';

interface NewInspection {
  id: string;
  header: InspectionHeader;
  checks: Check[];
  earlierInspection: EarlierInspection | null;
}

export function getReportNumber(inspectionId: string, createdAt: string): string {
  return `LM-${dayjs(createdAt).format('YYMMDD')}-${inspectionId.slice(-4).toUpperCase()}`;
}

export function createInspection(
  { id, header, checks, earlierInspection }: NewInspection,
  now: string,
): Inspection {
  return {
    id,
    reportNumber: getReportNumber(id, now),
    ...header,
    codeLetter: getCodeLetter(header.lotSize, header.level),
    status: 'draft',
    completedAt: null,
    createdAt: now,
    updatedAt: now,
    defects: [],
    checks,
    cartonSample: null,
    generalPhotos: [],
    remarks: '',
    signOff: null,
    earlierInspection,
    restoredFrom: null,
    exports: [],
  };
}

export function setHeader(inspection: Inspection, header: InspectionHeader): Inspection {
  return { ...inspection, ...header, codeLetter: getCodeLetter(header.lotSize, header.level) };
}

export function completeInspection(
  inspection: Inspection,
  signOff: SignOff | null,
  now: string,
): Inspection | Refusal {
  if (inspection.defects.some(({ severity }) => severity === null)) return 'unclassifiedDefects';
  return { ...inspection, status: 'completed', completedAt: now, signOff };
}

/** Removes the sign-off, which attests to findings that can now change. */
export function reopenInspection(inspection: Inspection, now: string): Inspection {
  return { ...inspection, status: 'draft', completedAt: null, signOff: null, updatedAt: now };
}
