import type { ReactElement, ReactNode } from 'react';

import { REFUSAL_MESSAGES } from '../domain/inspection/refusal';
import { Notice } from './Notice';
import { ScreenHeader } from './ScreenHeader';
import { ScrollScreen } from './ScrollScreen';

interface ReadOnlyScreenProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** Shows one part of a completed inspection, and says why it cannot be edited. */
export function ReadOnlyScreen({ title, subtitle, children }: ReadOnlyScreenProps): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title={title} subtitle={subtitle} />}>
      {children}
      <Notice tone="neutral" icon="lock-closed-outline" message={REFUSAL_MESSAGES.readOnly} />
    </ScrollScreen>
  );
}
