import type { Control } from 'react-hook-form';

import type { DefectFields, DefectFormValues } from '../../domain/inspection/defectForm';

export type DefectControl = Control<DefectFormValues, unknown, DefectFields>;
