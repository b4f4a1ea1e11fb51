import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import type { InspectionForm } from '../../domain/inspection/inspectionForm';

/** Says what a prefilled form was filled from. */
export function OriginNotice({ form }: { form: InspectionForm }): ReactElement | null {
  if (form.origin === 'reinspection' && form.earlierInspection) {
    return (
      <Notice
        tone="primary"
        icon="repeat"
        message={`Follows ${form.earlierInspection.reportNumber}, which stays as it is. Its findings are listed for you to look for again.`}
      />
    );
  }
  if (form.origin === 'duplicate') {
    return (
      <Notice
        tone="primary"
        icon="copy-outline"
        message="The header, plan and checks are copied, without findings. Check the PO and lot size."
      />
    );
  }
  if (form.origin === 'calculator') {
    return (
      <Notice
        tone="primary"
        icon="calculator-outline"
        message="The calculator’s AQL is set for major defects. Check critical and minor below."
      />
    );
  }
  return null;
}
