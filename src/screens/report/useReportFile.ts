import { useRef } from 'react';

import type { ReportExport } from '../../domain/inspection/reportExport';
import { useActions } from '../../providers/AppStoreProvider';
import { useDialog } from '../../providers/DialogProvider';

interface FileProblem {
  title: string;
  message: string;
}

interface ReportFileControl {
  share: (reportExport: ReportExport) => void;
  showPages: (reportExport: ReportExport) => void;
}

const FILE_MISSING = {
  title: 'This PDF is no longer on the phone',
  message: 'Only the latest revision can be created again, with Regenerate.',
};

const SHARE_PROBLEMS = {
  sheetClosed: null,
  fileMissing: FILE_MISSING,
  unavailable: {
    title: 'Sharing is not available',
    message: 'This phone offers no way to share files. The PDF is kept with the inspection.',
  },
  storageFull: {
    title: 'Not enough storage',
    message: 'The PDF is kept. Free up some space on the phone, then share it again.',
  },
  failed: { title: 'Could not share the PDF', message: 'The PDF is kept. Try again.' },
};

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

  async function openSheet(open: () => Promise<FileProblem | null>): Promise<void> {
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
