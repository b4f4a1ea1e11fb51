import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { UnreadableSettingsNotice } from '../../components/UnreadableSettingsNotice';
import type { ReportExport } from '../../domain/inspection/reportExport';
import { formatCount } from '../../domain/text/numbers';

/** Most mail services take 25 MB, and encoding an attachment adds a third. */
const MAX_EMAIL_BYTE_COUNT = 18_000_000;

/** What the inspector should know before sending the file. */
export function ReportNotices({ reportExport }: { reportExport: ReportExport }): ReactElement {
  const { isDraft, missingPhotoCount, byteCount } = reportExport;
  return (
    <>
      <UnreadableSettingsNotice />
      {missingPhotoCount > 0 && (
        <Notice
          message={`${formatCount(missingPhotoCount, 'photo')} could not be read. The PDF says so where a photo is missing.`}
        />
      )}
      {byteCount > MAX_EMAIL_BYTE_COUNT && (
        <Notice message="This PDF may be too large for email. Share it by chat or a cloud drive." />
      )}
      {isDraft && (
        <Notice
          tone="primary"
          message="Every page is marked as a draft. Mark the inspection complete for the final report."
        />
      )}
    </>
  );
}
