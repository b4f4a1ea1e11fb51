import type { Control } from 'react-hook-form';

import type { DefectFields, DefectFormValues } from '../../domain/defects/defectForm';

export type DefectControl = Control<DefectFormValues, unknown, DefectFields>;
