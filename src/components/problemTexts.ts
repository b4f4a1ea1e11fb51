import { formatByteCount } from '../domain/text/numbers';
import type { ShareResult } from '../storage/shareFile';

export interface ProblemText {
  title: string;
  message: string;
}

export const SHARE_PROBLEM_TEXTS: Record<ShareResult, ProblemText | null> = {
  sheetClosed: null,
  unavailable: {
    title: 'Sharing is not available',
    message: 'This phone offers no way to share files, so the file cannot leave it.',
  },
  storageFull: {
    title: 'Not enough storage',
    message: 'Free up some space on the phone, then try again.',
  },
  failed: { title: 'Could not share the file', message: 'Nothing is lost. Try again.' },
};

/** Returns the start of a sentence, such as "Free up 1.2 GB". */
export function formatSpaceRequest(missingByteCount: number | null): string {
  if (missingByteCount === null) return 'Free up some space';
  return `Free up about ${formatByteCount(Math.max(missingByteCount, 1e6))}`;
}
