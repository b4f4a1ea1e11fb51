import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../navigation/routes';
import { DefectEditor } from './DefectEditor';
import { ReadOnlyDefect } from './ReadOnlyDefect';

export function DefectEditorScreen({ route }: RootScreenProps<'DefectEditor'>): ReactElement {
  return route.params ? <ReadOnlyDefect {...route.params} /> : <DefectEditor />;
}
