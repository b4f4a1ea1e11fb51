import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ExportFailure } from '../../store/actions/reportActions';

const FAILURE_TEXTS: Record<ExportFailure, { title: string; message: string }> = {
  cancelled: { title: 'Export cancelled', message: 'Tap Retry when you want the PDF.' },
  timeout: {
    title: 'Creating the PDF took too long',
    message: 'Nothing is lost. Try again, and if it happens again, restart Lotmark.',
  },
  storageFull: {
    title: 'Not enough storage',
    message: 'The PDF could not be saved. Free up some space on the phone, then try again.',
  },
  failed: { title: 'Could not create the PDF', message: 'Nothing is lost. Try again.' },
};

/** Fills the screen when there is no PDF to show. */
export function ExportFailureState({ failure }: { failure: ExportFailure }): ReactElement {
  const isCancelled = failure === 'cancelled';
  useAnnouncement(FAILURE_TEXTS[failure].title);
  return (
    <EmptyState
      icon={isCancelled ? 'document-text-outline' : 'alert-circle-outline'}
      tone={isCancelled ? 'neutral' : 'critical'}
      {...FAILURE_TEXTS[failure]}
    />
  );
}

interface RegenerateFailureNoticeProps {
  failure: ExportFailure;
  onRetry: () => void;
}

/** Stands above the earlier file, which is still current after a failed Regenerate. */
export function RegenerateFailureNotice({
  failure,
  onRetry,
}: RegenerateFailureNoticeProps): ReactElement {
  return (
    <Notice
      isAlert
      tone="critical"
      title={FAILURE_TEXTS[failure].title}
      message="The PDF below is still up to date."
      actions={[{ label: 'Retry', onPress: onRetry }]}
    />
  );
}
