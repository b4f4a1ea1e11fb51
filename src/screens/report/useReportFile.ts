import { useRef } from 'react';

import { SHARE_PROBLEM_TEXTS, type ProblemText } from '../../components/problemTexts';
import type { ReportExport } from '../../domain/inspection/reportExport';
import { useActions } from '../../providers/AppStoreProvider';
import { useDialog } from '../../providers/DialogProvider';

interface ReportFileControl {
  share: (reportExport: ReportExport) => void;
  showPages: (reportExport: ReportExport) => void;
}

const FILE_MISSING = {
  title: 'This PDF is no longer on the phone',
  message: 'Only the latest revision can be created again, with Regenerate.',
};

const SHARE_PROBLEMS = { ...SHARE_PROBLEM_TEXTS, fileMissing: FILE_MISSING };

const PREVIEW_PROBLEMS = {
  previewClosed: null,
  fileMissing: FILE_MISSING,
  failed: {
    title: 'Could not show the pages',
    message: 'Share the PDF to a viewer or to your files to read it there.',
  },
};

/** Opens one system sheet at a time, and says why if it could not be opened. */
export function useReportFile(): ReportFileControl {
  const actions = useActions();
  const { showMessage } = useDialog();
  const isOpeningRef = useRef(false);

  async function openSheet(open: () => Promise<ProblemText | null>): Promise<void> {
    if (isOpeningRef.current) return;
    isOpeningRef.current = true;
    try {
      const problem = await open();
      if (problem) void showMessage(problem);
    } finally {
      isOpeningRef.current = false;
    }
  }

  return {
    share: (reportExport) =>
      void openSheet(async () => SHARE_PROBLEMS[await actions.shareReport(reportExport)]),
    showPages: (reportExport) =>
      void openSheet(async () => PREVIEW_PROBLEMS[await actions.showReportPages(reportExport)]),
  };
}
