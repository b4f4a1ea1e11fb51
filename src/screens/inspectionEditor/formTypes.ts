import type { UseFormReturn } from 'react-hook-form';

import type { InspectionHeader } from '../../domain/inspection/inspection';
import type { InspectionFormValues } from '../../domain/inspection/inspectionForm';

export type InspectionFormApi = UseFormReturn<InspectionFormValues, unknown, InspectionHeader>;
